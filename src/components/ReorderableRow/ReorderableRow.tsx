import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Task } from '../../domain/types';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { DragHandle } from '../DragHandle/DragHandle';
import { TaskPicture } from '../TaskPicture/TaskPicture';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './ReorderableRow.styles';

export interface ReorderableRowProps {
  picture: Pick<Task, 'image_ref' | 'category'>;
  title: string;
  canReorder: boolean;
  onOpen?(): void;
  /** Pills and captions below the title. */
  children: ReactNode;
}

/** A card in a ReorderableList. */
export function ReorderableRow({
  picture,
  title,
  canReorder,
  onOpen,
  children,
}: ReorderableRowProps): ReactNode {
  const styles = useStyles();
  const Content = onOpen ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Content
        onPress={onOpen}
        style={[styles.content, canReorder && styles.contentWithHandle]}
      >
        <TaskPicture task={picture} size={60} />
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <View style={styles.details}>{children}</View>
        </View>
      </Content>
      {canReorder && <DragHandle />}
    </Card>
  );
}
