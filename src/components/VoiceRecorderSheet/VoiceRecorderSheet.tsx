import Check from 'lucide-react-native/icons/check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useMediaCapture } from '../../hooks/useMediaCapture';
import type { CapturedMedia } from '../../services/media/fileStore';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button, type ButtonProps } from '../Button/Button';
import { ButtonRow } from '../ButtonRow/ButtonRow';
import { ErrorBanner } from '../ErrorBanner/ErrorBanner';
import { PermissionSheet } from '../PermissionSheet/PermissionSheet';
import { RecorderDisplay } from './RecorderDisplay';
import { useVoiceRecorder } from './useVoiceRecorder';

interface VoiceRecorderSheetProps {
  /** Called before `onClose` when the user accepts the recording. */
  onSave(media: CapturedMedia): void;
  onClose(): void;
}

/** Starts recording when it opens. */
export function VoiceRecorderSheet({
  onSave,
  onClose,
}: VoiceRecorderSheetProps): ReactNode {
  const { KeepAwake } = useServices().adapters;
  const { state, startRecording, stopRecording, resetRecorder } =
    useVoiceRecorder();
  const capture = useMediaCapture(media =>
    state.status === 'denied'
      ? saveRecording(media)
      : resetRecorder({ status: 'recorded', media }),
  );

  function saveRecording(media: CapturedMedia): void {
    onSave(media);
    onClose();
  }

  function chooseFile(): void {
    if (state.status !== 'denied') {
      resetRecorder({ status: 'idle' });
    }
    capture.captureMedia({ source: 'files', kind: 'audio' });
  }

  function getPrimaryAction(): ButtonProps {
    switch (state.status) {
      case 'recorded':
        return {
          label: 'Use recording',
          icon: Check,
          onPress: () => saveRecording(state.media),
        };
      case 'idle':
        return { label: 'Start recording', icon: Mic, onPress: startRecording };
      default:
        return {
          label: 'Stop recording',
          icon: Square,
          isLoading: state.status === 'starting',
          onPress: stopRecording,
        };
    }
  }

  // iOS cannot replace one sheet with another, so neither opens before the answer.
  if (state.status === 'requesting_permission') {
    return null;
  }
  if (state.status === 'denied') {
    return (
      <PermissionSheet
        permission="microphone"
        onChooseFile={chooseFile}
        onClose={onClose}
      >
        <ErrorBanner error={capture.error} />
      </PermissionSheet>
    );
  }
  return (
    <BottomSheet
      title="Record your voice"
      onClose={onClose}
      footer={
        <ButtonRow>
          {state.status === 'recorded' ? (
            <Button
              variant="outline"
              icon={RotateCcw}
              label="Record again"
              onPress={startRecording}
            />
          ) : (
            <Button
              variant="outline"
              icon={FolderOpen}
              label="Choose a file"
              isLoading={capture.isPending}
              onPress={chooseFile}
            />
          )}
          <Button {...getPrimaryAction()} />
        </ButtonRow>
      }
    >
      {state.status === 'idle' && (
        <ErrorBanner error={state.error ?? capture.error} />
      )}
      {/* An automatic screen lock would end the recording. */}
      {state.status === 'recording' && <KeepAwake />}
      <RecorderDisplay state={state} />
    </BottomSheet>
  );
}
