import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { DoneButton } from '../../components/DoneButton/DoneButton';
import { IconButton } from '../../components/IconButton/IconButton';
import { ProgressSegments } from '../../components/ProgressSegments/ProgressSegments';
import { Screen } from '../../components/Screen/Screen';
import { SpeakingPicture } from '../../components/SpeakingPicture/SpeakingPicture';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import { getPromptClipId, usePromptPlayer } from '../../hooks/usePromptPlayer';
import { useAppStore } from '../../redux/hooks';
import type { DayItem } from '../../redux/selectors/day';
import {
  getProgressKey,
  setCurrentStep,
} from '../../redux/slices/progressSlice';
import { useStyles } from './StepPlayer.styles';

const FINAL_QUESTION = 'All done?';

export function StepPlayer({
  dayItem,
  onClose,
}: {
  dayItem: DayItem;
  onClose(): void;
}): ReactNode {
  const styles = useStyles();
  const store = useAppStore();
  const { adapters, audioPlayer } = useServices();
  const { voice, speech_rate } = useConsumer();
  const playPrompt = usePromptPlayer();
  const { occurrence, task } = dayItem;
  const { steps } = task;

  // The index after the last step is the final question.
  const [stepIndex, setStepIndex] = useState(() => {
    const stepId =
      store.getState().progress[getProgressKey(occurrence)]?.stepId;
    return Math.max(
      steps.findIndex(({ id }) => id === stepId),
      0,
    );
  });
  const step = steps[stepIndex];
  const stepNumber = Math.min(stepIndex + 1, steps.length);
  const clipId = step
    ? getPromptClipId({ occurrence, task, step })
    : FINAL_QUESTION;

  useEffect(() => {
    if (step) {
      store.dispatch(setCurrentStep({ occurrence, stepId: step.id }));
      void playPrompt({ occurrence, task, step }, 'automatic');
    } else {
      audioPlayer.speakText(FINAL_QUESTION, { voice, speech_rate });
    }
    return () => audioPlayer.stopPlayback(clipId);
  }, [
    audioPlayer,
    clipId,
    occurrence,
    playPrompt,
    speech_rate,
    step,
    store,
    task,
    voice,
  ]);

  function repeatSpeech(): void {
    if (step) {
      void playPrompt({ occurrence, task, step }, 'requested');
    } else {
      audioPlayer.speakText(FINAL_QUESTION, { voice, speech_rate });
    }
  }

  return (
    <Screen
      header={
        <>
          <View style={styles.header}>
            <IconButton icon={X} label="Close" onPress={onClose} />
            <View style={styles.titles}>
              <AppText
                role="heading"
                variant="section"
                numberOfLines={2}
                maxScale={1.3}
              >
                {task.title}
              </AppText>
              <AppText variant="largeBody" maxScale={1.3}>
                Step {stepNumber} of {steps.length}
              </AppText>
            </View>
          </View>
          <ProgressSegments
            label="Steps"
            doneCount={stepNumber}
            totalCount={steps.length}
          />
        </>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={ArrowLeft}
            label={step ? 'Back' : 'Not yet'}
            onPress={
              stepIndex === 0 ? onClose : () => setStepIndex(stepIndex - 1)
            }
          />
          {step ? (
            <Button
              trailingIcon={ArrowRight}
              label="Next"
              onPress={() => setStepIndex(stepIndex + 1)}
            />
          ) : (
            <DoneButton dayItem={dayItem} label="Yes" onCompleted={onClose} />
          )}
        </ButtonRow>
      }
    >
      <adapters.KeepAwake />
      <SpeakingPicture
        task={{ ...task, image_ref: step?.image_ref ?? task.image_ref }}
        label={step?.text ?? FINAL_QUESTION}
        clipId={clipId}
        style={styles.picture}
        onPress={repeatSpeech}
      />
      <AppText variant="step" isCentered style={styles.words}>
        {step?.text ?? FINAL_QUESTION}
      </AppText>
      {step && (
        <Button
          variant="outline"
          icon={Volume2}
          label="Say it again"
          changesLayout={false}
          onPress={repeatSpeech}
        />
      )}
    </Screen>
  );
}
