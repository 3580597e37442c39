import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

export function useIsPlaying(clipId: string): boolean {
  const { audioPlayer } = useServices();
  return useSyncExternalStore(
    audioPlayer.subscribe,
    () => audioPlayer.getPlayingId() === clipId,
  );
}
