import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import { useAppSelector } from '../../redux/hooks';
import { selectTask } from '../../redux/selectors/tasks';
import { TaskBadge } from './TaskBadge';

/** Renders nothing unless the task has files to upload. */
export function TaskUploadPill({ taskId }: { taskId: string }): ReactNode {
  const task = useAppSelector(state => selectTask(state, taskId));
  const upload = useUploadStatus(task);
  return (
    upload && (
      <TaskBadge
        tone="warning"
        icon={CloudUpload}
        label={upload.isWaiting ? 'Not sent' : `${upload.percent}% sent`}
      />
    )
  );
}
