import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { findCatalogTask } from '../../catalog/catalogTasks';
import { Card } from '../../components/Card/Card';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { getCatalogRef } from '../../domain/tasks';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useStyles } from './SamplePictures.styles';

function SamplePicture({
  taskKey,
  size,
  style,
}: {
  taskKey: string;
  size: number;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  const task = findCatalogTask(taskKey);
  return (
    task && (
      <Card style={[styles.frame, style]}>
        <TaskPicture
          task={{
            image_ref: getCatalogRef(task.image),
            category: task.category,
          }}
          style={{ width: size, height: size }}
        />
      </Card>
    )
  );
}

export function SamplePictures(): ReactNode {
  const styles = useStyles();
  const { width } = useContentLayout();
  return (
    <View style={styles.row}>
      <SamplePicture
        taskKey="make-cereal"
        size={width * 0.28}
        style={styles.left}
      />
      <SamplePicture
        taskKey="brush-teeth"
        size={width * 0.4}
        style={styles.center}
      />
      <SamplePicture
        taskKey="catch-the-bus"
        size={width * 0.28}
        style={styles.right}
      />
    </View>
  );
}
