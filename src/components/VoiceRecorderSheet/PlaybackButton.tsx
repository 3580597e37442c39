import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsPlaying } from '../../hooks/useIsPlaying';
import { DEFAULT_VOICE_SETTINGS } from '../../services/audio/audioPlayer';
import { Button } from '../Button/Button';

export function PlaybackButton({ audioRef }: { audioRef: string }): ReactNode {
  const { audioPlayer } = useServices();
  const isPlaying = useIsPlaying(audioRef);
  useEffect(
    () => () => audioPlayer.stopPlayback(audioRef),
    [audioPlayer, audioRef],
  );
  return (
    <Button
      variant="secondary"
      icon={isPlaying ? Square : Play}
      label={isPlaying ? 'Stop playing' : 'Listen'}
      onPress={() =>
        isPlaying
          ? audioPlayer.stopPlayback(audioRef)
          : audioPlayer.playClip(
              { id: audioRef, text: '', audioRef },
              DEFAULT_VOICE_SETTINGS,
            )
      }
    />
  );
}
