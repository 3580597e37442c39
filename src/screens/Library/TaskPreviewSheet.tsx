import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useEffect } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { SpeakingPicture } from '../../components/SpeakingPicture/SpeakingPicture';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { useServices } from '../../context/ServicesContext';
import { getSpokenText } from '../../domain/tasks';
import type { Task } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectCanEdit } from '../../redux/selectors/session';
import { DEFAULT_VOICE_SETTINGS } from '../../services/audio/audioPlayer';
import { useStyles } from './TaskPreviewSheet.styles';

interface TaskPreviewSheetProps {
  task: Task;
  onAdd(): void;
  onEdit(): void;
  onClose(): void;
}

export function TaskPreviewSheet({
  task,
  onAdd,
  onEdit,
  onClose,
}: TaskPreviewSheetProps): ReactNode {
  const styles = useStyles();
  const { audioPlayer } = useServices();
  const canEdit = useAppSelector(selectCanEdit);
  useEffect(() => () => audioPlayer.stopPlayback(), [audioPlayer]);

  function playClip(
    { id, audio_ref }: Pick<Task, 'id' | 'audio_ref'>,
    text: string,
  ): void {
    void audioPlayer.playClip(
      { id, text, audioRef: audio_ref },
      DEFAULT_VOICE_SETTINGS,
    );
  }

  return (
    <BottomSheet
      title={task.title}
      onClose={onClose}
      footer={
        canEdit && (
          <ButtonRow>
            <Button
              variant="outline"
              icon={Pencil}
              label="Edit"
              onPress={onEdit}
            />
            <Button icon={Plus} label="Add to list" onPress={onAdd} />
          </ButtonRow>
        )
      }
    >
      <SpeakingPicture
        task={task}
        label={task.title}
        clipId={task.id}
        style={styles.picture}
        onPress={() => playClip(task, getSpokenText(task))}
      />
      <AppText color="mutedText" isCentered>
        “{getSpokenText(task)}”
      </AppText>
      {task.steps.map((step, stepIndex) => (
        <ListRow
          key={step.id}
          leading={
            <TaskPicture
              task={{ ...task, image_ref: step.image_ref ?? task.image_ref }}
              size={56}
            />
          }
          title={`${stepIndex + 1}. ${step.text}`}
          trailing={<Icon icon={Volume2} color="action" />}
          onPress={() => playClip(step, step.text)}
        />
      ))}
    </BottomSheet>
  );
}
