import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Pill } from '../../components/Pill/Pill';
import {
  ReorderableRow,
  type ReorderableRowProps,
} from '../../components/ReorderableRow/ReorderableRow';
import { findStepError, getRecordingRef } from '../../domain/taskDraft';
import type { Step } from '../../domain/types';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import { UploadPill } from './UploadPill';
import { useMediaLabel } from './useMediaLabel';

interface StepRowProps extends Omit<ReorderableRowProps, 'title' | 'children'> {
  step: Step;
  index: number;
}

export function StepRow({ step, index, ...rowProps }: StepRowProps): ReactNode {
  const recordingRef = getRecordingRef(step.audio_ref);
  const voiceLabel = useMediaLabel('Your voice', recordingRef);
  const videoLabel = useMediaLabel('Video', step.video_ref);
  const upload = useUploadStatus(step);
  const error = findStepError(step);
  return (
    <ReorderableRow
      title={`${index + 1}. ${step.text.trim() || 'New step'}`}
      {...rowProps}
    >
      {error && <Pill tone="danger" icon={CircleAlert} label={error} />}
      {recordingRef && upload?.kind !== 'audio' && (
        <Pill icon={Mic} label={voiceLabel} />
      )}
      {step.video_ref && upload?.kind !== 'video' && (
        <Pill icon={Video} label={videoLabel} />
      )}
      {upload && <UploadPill upload={upload} />}
    </ReorderableRow>
  );
}
