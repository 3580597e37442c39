import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { IconButton } from '../../components/IconButton/IconButton';
import { ProgressSegments } from '../../components/ProgressSegments/ProgressSegments';
import { MAX_SHORT_TITLE_LENGTH } from '../../constants/tokens';
import type { Task } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from './PlayerHeader.styles';

interface PlayerHeaderProps {
  task: Task;
  pageIndex: number;
  onClose(): void;
}

export function PlayerHeader({
  task,
  pageIndex,
  onClose,
}: PlayerHeaderProps): ReactNode {
  const styles = useStyles();
  const stepCount = task.steps.length;
  const stepNumber = Math.min(pageIndex + 1, stepCount);
  const stepText = `Step ${stepNumber} of ${stepCount}`;
  // The player speaks the step's words itself.
  useAnnouncement(task.steps[pageIndex] && stepText);
  return (
    <>
      <View style={styles.row}>
        <IconButton icon={X} label="Close" onPress={onClose} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={
              task.title.length > MAX_SHORT_TITLE_LENGTH
                ? 'largeLabel'
                : 'section'
            }
            maxScale={1.3}
          >
            {task.title}
          </AppText>
          {stepNumber > 0 && (
            <AppText variant="largeBody" maxScale={1.3}>
              {stepText}
            </AppText>
          )}
        </View>
      </View>
      {stepCount > 0 && (
        <View aria-hidden>
          <ProgressSegments
            label={stepText}
            doneCount={stepNumber}
            totalCount={stepCount}
          />
        </View>
      )}
    </>
  );
}
