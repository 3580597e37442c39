import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode, Ref } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, type ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import {
  NestedReorderableList,
  ScrollViewContainer,
} from 'react-native-reorderable-list';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Column, Columns } from '../../components/Columns/Columns';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { MAX_STEPS_PER_TASK } from '../../constants/limits';
import type { Step, Task } from '../../domain/types';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useReorderGesture } from '../../hooks/useReorderGesture';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';
import type { StepEditor } from './useStepEditor';
import type { TaskForm } from './useTaskForm';
import { useStyles } from './TaskEditorScreen.styles';

interface StepListProps {
  ref: Ref<ScrollView>;
  form: TaskForm;
  stepEditor: StepEditor;
  header: ReactNode;
  footer: ReactNode;
}

/** The editor's scrolling body: the steps, between the fields in `header` and `footer`. On a wide screen, `header` has its own column. */
export function StepList({
  ref,
  form: { control },
  stepEditor,
  header,
  footer,
}: StepListProps): ReactNode {
  const styles = useStyles();
  const { padding } = useContentLayout();
  const panGesture = useReorderGesture();
  const [taskImageRef, category] = useWatch({
    control,
    name: ['task.image_ref', 'task.category'],
  });
  const { steps, selectedStep, canAddStep } = stepEditor;

  function getPicture(step: Step): Pick<Task, 'image_ref' | 'category'> {
    return { image_ref: step.image_ref ?? taskImageRef, category };
  }

  return (
    // Android scrolls to the focused field when the list shrinks, and iOS when its insets change.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      automaticOffset
      style={styles.body}
    >
      <ScrollViewContainer
        ref={ref}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        <Columns>
          <Column>{header}</Column>
          <Column>
            <SectionHeader title="Steps">
              <Button
                variant="text"
                icon={Plus}
                label="Add step"
                disabled={!canAddStep}
                onPress={stepEditor.addStep}
              />
            </SectionHeader>
            {steps.length === 0 && (
              <AppText color="mutedText">
                Steps are optional. Each one can have its own picture, voice and
                video.
              </AppText>
            )}
            {!canAddStep && (
              <AppText color="mutedText">
                A task can have up to {MAX_STEPS_PER_TASK} steps.
              </AppText>
            )}

            {steps.length > 0 && (
              <NestedReorderableList
                data={steps}
                keyExtractor={step => step.id}
                renderItem={({ item: step, index }) => (
                  <StepRow
                    step={step}
                    index={index}
                    picture={getPicture(step)}
                    canReorder={steps.length > 1}
                    onOpen={() => stepEditor.selectStep(step.id)}
                  />
                )}
                panGesture={panGesture}
                onReorder={({ from, to }) => stepEditor.moveStep(from, to)}
                scrollEnabled={false}
                initialNumToRender={MAX_STEPS_PER_TASK}
                keyboardShouldPersistTaps="handled"
                style={styles.stepList}
                contentContainerStyle={styles.stepListContent}
              />
            )}
            {footer}
          </Column>
        </Columns>
      </ScrollViewContainer>
      {selectedStep && (
        <StepSheet
          step={selectedStep}
          picture={getPicture(selectedStep)}
          stepEditor={stepEditor}
        />
      )}
    </KeyboardAvoidingView>
  );
}
