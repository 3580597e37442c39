import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import type { TextVariant } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { getSpokenText } from '../../domain/tasks';
import {
  getPromptClipId,
  type Prompt,
  usePromptPlayer,
} from '../../hooks/usePromptPlayer';
import { useScreenShape } from '../../hooks/useScreenShape';
import { PageLayout } from './PageLayout';
import { usePromptVideo } from './usePromptVideo';
import { VideoFrame } from './VideoFrame';

const MAX_SHORT_TEXT_LENGTH = 80;

/** A long text or a short screen gets smaller type, so that the words stay in view with their picture. */
function getTextVariant(text: string, isShortScreen: boolean): TextVariant {
  if (text.length > MAX_SHORT_TEXT_LENGTH) {
    return isShortScreen ? 'largeLabel' : 'section';
  }
  return isShortScreen ? 'cardTitle' : 'step';
}

/** Speaks its prompt when it opens, then plays the prompt's video once. */
export function PromptPage({
  prompt,
  children,
}: {
  prompt: Prompt;
  children: ReactNode;
}): ReactNode {
  const { audioPlayer } = useServices();
  const playPrompt = usePromptPlayer();
  const [hasSpoken, setHasSpoken] = useState(false);
  const video = usePromptVideo(prompt, { mayAutoplay: hasSpoken });
  const { isShort } = useScreenShape();
  const { textScale } = useTheme();
  const { task, step } = prompt;
  const text = step?.text ?? getSpokenText(task);
  const clipId = getPromptClipId(prompt);
  const isVideoPlaying = video.status === 'playing';
  const repeatSpeech = (): void => void playPrompt(prompt, 'requested');
  const handleOpen = useEffectEvent(() =>
    playPrompt(prompt, 'automatic').then(setHasSpoken),
  );

  useEffect(() => {
    void handleOpen();
    return () => audioPlayer.stopPlayback(clipId);
  }, [audioPlayer, clipId]);

  function handleVideoError(): void {
    video.setStatus('failed');
    if (isVideoPlaying) {
      void playPrompt(prompt, 'automatic');
    }
  }

  return (
    <PageLayout
      picture={{
        category: task.category,
        image_ref: step?.image_ref ?? task.image_ref,
      }}
      text={text}
      textVariant={getTextVariant(text, isShort)}
      mayOverflow={
        text.length > MAX_SHORT_TEXT_LENGTH && (isShort || textScale > 1)
      }
      clipId={clipId}
      video={
        video.uri && (
          <VideoFrame
            ref={video.playerRef}
            uri={video.uri}
            isPlaying={isVideoPlaying}
            onEnd={() => video.setStatus('ended')}
            onError={handleVideoError}
          />
        )
      }
      onPressPicture={isVideoPlaying ? video.pauseVideo : repeatSpeech}
    >
      {video.uri ? (
        <ButtonRow>
          <Button
            variant="outline"
            icon={RotateCcw}
            label="Replay"
            onPress={video.replayVideo}
          />
          {isVideoPlaying ? (
            <Button
              variant="outline"
              icon={Pause}
              label="Pause"
              onPress={video.pauseVideo}
            />
          ) : (
            <Button
              variant="outline"
              icon={Play}
              label="Play"
              onPress={video.playVideo}
            />
          )}
        </ButtonRow>
      ) : (
        <Button
          variant="outline"
          icon={Volume2}
          label="Say it again"
          changesLayout={false}
          onPress={repeatSpeech}
        />
      )}
      {children}
    </PageLayout>
  );
}
