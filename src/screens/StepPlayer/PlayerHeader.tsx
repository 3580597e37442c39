import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { IconButton } from '../../components/IconButton/IconButton';
import { ProgressSegments } from '../../components/ProgressSegments/ProgressSegments';
import type { Task } from '../../domain/types';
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
  return (
    <>
      <View style={styles.row}>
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
          {stepNumber > 0 && (
            <AppText variant="largeBody" maxScale={1.3}>
              Step {stepNumber} of {stepCount}
            </AppText>
          )}
        </View>
      </View>
      {stepCount > 0 && (
        <ProgressSegments
          label="Steps"
          doneCount={stepNumber}
          totalCount={stepCount}
        />
      )}
    </>
  );
}
