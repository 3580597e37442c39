import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { ListRow } from '../../components/ListRow/ListRow';
import { PlaybackButton } from '../../components/VoiceRecorderSheet/PlaybackButton';
import { VoiceRecorderSheet } from '../../components/VoiceRecorderSheet/VoiceRecorderSheet';
import { MAX_MEDIA_SECONDS } from '../../constants/limits';
import { getRecordingRef } from '../../domain/taskDraft';
import type { Step } from '../../domain/types';
import { useMediaSource } from '../../hooks/useMedia';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import { MediaSourceSheet } from './MediaSourceSheet';
import { UploadPill } from './UploadPill';
import { useMediaLabel } from './useMediaLabel';

interface MediaButtonProps {
  mediaRef: string | null;
  onChange(ref: string | null): void;
}

function VoiceButton({ mediaRef, onChange }: MediaButtonProps): ReactNode {
  const label = useMediaLabel('Voice', mediaRef);
  const source = useMediaSource(mediaRef);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isRecording, setIsRecording] = useState(false);
  const recorderSheet = isRecording && (
    <VoiceRecorderSheet
      onSave={media => {
        onChange(media.ref);
        setIsSheetOpen(false);
      }}
      onClose={() => setIsRecording(false)}
    />
  );
  return (
    <>
      <Button
        variant={mediaRef ? 'secondary' : 'outline'}
        icon={Mic}
        label={mediaRef ? label : 'Record voice'}
        onPress={() => (mediaRef ? setIsSheetOpen(true) : setIsRecording(true))}
      />
      {isSheetOpen && mediaRef ? (
        <MediaSourceSheet
          title={label}
          kind="audio"
          onChange={onChange}
          onRemove={() => onChange(null)}
          onClose={() => setIsSheetOpen(false)}
        >
          {source === undefined ? (
            <AppText color="mutedText">
              This recording hasn't downloaded yet.
            </AppText>
          ) : (
            <PlaybackButton audioRef={mediaRef} />
          )}
          <ListRow
            icon={Mic}
            title="Record again"
            onPress={() => setIsRecording(true)}
          />
          {recorderSheet}
        </MediaSourceSheet>
      ) : (
        recorderSheet
      )}
    </>
  );
}

function VideoButton({ mediaRef, onChange }: MediaButtonProps): ReactNode {
  const label = useMediaLabel(mediaRef ? 'Video' : 'Add video', mediaRef);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant={mediaRef ? 'secondary' : 'outline'}
        icon={Video}
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MediaSourceSheet
          title={label}
          kind="video"
          onChange={onChange}
          onRemove={mediaRef ? () => onChange(null) : undefined}
          onClose={() => setIsSheetOpen(false)}
        >
          <AppText color="mutedText">
            Show how it's done, in up to {MAX_MEDIA_SECONDS.video / 60} minutes.
          </AppText>
        </MediaSourceSheet>
      )}
    </>
  );
}

/** The voice and the video of a task or a step. */
export function RecordingFields({
  media: { image_ref, audio_ref, video_ref },
  onChangeAudio,
  onChangeVideo,
}: {
  media: Pick<Step, 'image_ref' | 'audio_ref' | 'video_ref'>;
  onChangeAudio(ref: string | null): void;
  onChangeVideo(ref: string | null): void;
}): ReactNode {
  const upload = useUploadStatus([image_ref, audio_ref, video_ref]);
  return (
    <>
      <ButtonRow>
        <VoiceButton
          mediaRef={getRecordingRef(audio_ref)}
          onChange={onChangeAudio}
        />
        <VideoButton mediaRef={video_ref} onChange={onChangeVideo} />
      </ButtonRow>
      {upload && <UploadPill upload={upload} />}
    </>
  );
}
