import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import { MINUTE_MS } from '../../domain/time';
import { useAppStore } from '../../redux/hooks';
import type { DayItem } from '../../redux/selectors/day';
import { selectEarlyMessage } from '../../redux/selectors/earlyMessage';
import { completeOccurrence } from '../../redux/thunks/completions';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { DismissButton } from '../BottomSheet/DismissButton';
import { Button } from '../Button/Button';
import { TaskPicture } from '../TaskPicture/TaskPicture';

// An unanswered sheet would cover the list and still say "Wait" when the item becomes due.
const EARLY_SHEET_TIMEOUT_MS = 2 * MINUTE_MS;

interface DoneButtonProps {
  dayItem: DayItem;
  label: string;
  onCompleted?(): void;
}

/** Records a completion. Long before the item's time, it first says when the item is due. */
export function DoneButton({
  dayItem,
  label,
  onCompleted,
}: DoneButtonProps): ReactNode {
  const { item, occurrence, task } = dayItem;
  const store = useAppStore();
  const { audioPlayer } = useServices();
  const consumer = useConsumer();
  const [earlyMessage, setEarlyMessage] = useState<string | null>(null);
  const closeSheet = (): void => setEarlyMessage(null);

  useEffect(() => {
    if (earlyMessage) {
      const timer = setTimeout(
        () => setEarlyMessage(null),
        EARLY_SHEET_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [earlyMessage]);

  function recordCompletion(): void {
    closeSheet();
    store.dispatch(completeOccurrence(item, occurrence, 'consumer'));
    void audioPlayer.playSound('done');
    AccessibilityInfo.announceForAccessibility(`${task.title} is done`);
    onCompleted?.();
  }

  function handlePress(): void {
    const text = selectEarlyMessage(store.getState(), dayItem, consumer);
    if (!text) {
      recordCompletion();
      return;
    }
    setEarlyMessage(text);
    audioPlayer.speakText(text, consumer);
  }

  return (
    <>
      <Button
        icon={Check}
        label={label}
        accessibilityValue={{ text: task.title }}
        onPress={handlePress}
      />
      {earlyMessage && (
        <BottomSheet
          title={earlyMessage}
          leading={<TaskPicture task={task} size={96} />}
          onClose={closeSheet}
          footer={
            <>
              <Button
                variant="outline"
                icon={Check}
                label="Done anyway"
                onPress={recordCompletion}
              />
              <DismissButton icon={Clock} label="Wait" />
            </>
          }
        />
      )}
    </>
  );
}
