import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button/Button';
import { DiscardGuard } from '../../components/DiscardGuard/DiscardGuard';
import { FooterButton } from '../../components/FooterButton/FooterButton';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { showToast } from '../../components/ToastHost/showToast';
import { useMotion } from '../../context/MotionContext';
import { normalizeDraftTask, type TaskDraft } from '../../domain/taskDraft';
import { useAddToLists } from '../../hooks/useAddToLists';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { selectFailedEntries } from '../../redux/selectors/outbox';
import { selectRow } from '../../redux/selectors/rows';
import { selectCanEdit } from '../../redux/selectors/session';
import { deleteDraft } from '../../redux/slices/draftsSlice';
import { saveTask } from '../../redux/thunks/tasks';
import { DeleteTaskButton } from './DeleteTaskButton';
import { LibraryFields } from './LibraryFields';
import { PictureSheet } from './PictureSheet';
import { SaveNotice } from './SaveNotice';
import { StepList } from './StepList';
import { TaskFields } from './TaskFields';
import { useStepEditor } from './useStepEditor';
import { setTaskPicture, useTaskForm } from './useTaskForm';

export function TaskEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'TaskEditor'>): ReactNode {
  const store = useAppStore();
  const canEdit = useAppSelector(selectCanEdit);
  const addToLists = useAddToLists();
  const { form, draftKey } = useTaskForm(params);
  const stepEditor = useStepEditor(form);
  const motion = useMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isChoosingPicture, setIsChoosingPicture] = useState(false);
  const original = form.getValues('original');

  function closeEditor(): void {
    store.dispatch(deleteDraft(draftKey));
    navigation.goBack();
  }

  function saveAndClose(draft: TaskDraft): void {
    // A second tap during the closing transition must not create a second task.
    if (!navigation.isFocused()) {
      return;
    }
    const failureCount = selectFailedEntries(store.getState()).length;
    const taskId = store.dispatch(saveTask(draft, params.itemId));
    const consumer = selectRow(
      store.getState(),
      'consumers',
      params.consumerId,
    );
    if (consumer && !original) {
      addToLists([{ entryKey: taskId }], [consumer]);
    } else if (selectFailedEntries(store.getState()).length > failureCount) {
      showToast(
        "Someone else changed the same steps. Some of your changes didn't save.",
        {
          label: 'Review',
          onPress: () => navigation.navigate('FailedChanges'),
        },
      );
    } else {
      showToast(`${draft.task.title.trim()} saved`);
    }
    closeEditor();
  }

  function openTrial(draft: TaskDraft): void {
    navigation.navigate('TaskTrial', { task: normalizeDraftTask(draft) });
  }

  function showFirstError({ task: errors }: FieldErrors<TaskDraft>): void {
    if (errors?.image_ref || errors?.title || errors?.spoken_text) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: !motion.isReduced });
    } else {
      stepEditor.selectInvalidStep();
    }
  }

  function submitForm(onValid: (draft: TaskDraft) => void): void {
    void form.handleSubmit(onValid, showFirstError)();
  }

  return (
    <Screen
      scrolling="custom"
      width="wide"
      header={
        <ScreenHeader
          title={original ? 'Edit task' : 'New task'}
          onBack={navigation.goBack}
        >
          {canEdit && (
            <Button label="Save" onPress={() => submitForm(saveAndClose)} />
          )}
        </ScreenHeader>
      }
      footer={
        <FooterButton
          variant="outline"
          icon={Play}
          label="Try it"
          onPress={() => submitForm(openTrial)}
        />
      }
    >
      <StepList
        ref={scrollViewRef}
        form={form}
        stepEditor={stepEditor}
        header={
          <>
            <SaveNotice original={original} itemId={params.itemId} />
            <TaskFields
              form={form}
              onOpenPictureSheet={() => setIsChoosingPicture(true)}
            />
          </>
        }
        footer={
          <>
            <LibraryFields form={form} />
            {original && (
              <DeleteTaskButton taskId={original.id} onDeleted={closeEditor} />
            )}
          </>
        }
      />
      {isChoosingPicture && (
        <PictureSheet
          text={form.getValues('task.title')}
          onChange={ref => setTaskPicture(form, ref)}
          onClose={() => setIsChoosingPicture(false)}
        />
      )}
      <DiscardGuard draftKey={draftKey} />
    </Screen>
  );
}
