import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import { isEarlyCompletion } from '../../domain/dayList';
import { formatTime } from '../../domain/formatting';
import { useAppDispatch } from '../../redux/hooks';
import type { DayItem } from '../../redux/selectors/day';
import { completeOccurrence } from '../../redux/thunks/completions';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { DismissButton } from '../BottomSheet/DismissButton';
import { Button } from '../Button/Button';
import { TaskPicture } from '../TaskPicture/TaskPicture';

interface DoneButtonProps {
  dayItem: DayItem;
  label: string;
  onCompleted?(): void;
}

/** Records a completion. Long before the item's time, it first says when the item is due. */
export function DoneButton({
  dayItem: { item, occurrence, task },
  label,
  onCompleted,
}: DoneButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const { adapters, audioPlayer } = useServices();
  const consumer = useConsumer();
  const [earlyMessage, setEarlyMessage] = useState<string | null>(null);
  const closeSheet = (): void => setEarlyMessage(null);

  function recordCompletion(): void {
    closeSheet();
    dispatch(completeOccurrence(item, occurrence, 'consumer'));
    void audioPlayer.playSound('done');
    AccessibilityInfo.announceForAccessibility(`${task.title} is done`);
    onCompleted?.();
  }

  function handlePress(): void {
    const isEarly = isEarlyCompletion({
      item,
      date: occurrence.local_date,
      timeZone: consumer.timezone,
      now: adapters.clock.getTime(),
    });
    if (!isEarly || !item.daily_time) {
      recordCompletion();
      return;
    }
    const text = `This is for later, at ${formatTime(item.daily_time)}.`;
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
          title={earlyMessage.replace(/ (?=[AP]M)/, '\u00A0')}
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
