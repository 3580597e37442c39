import { useServices } from '../../context/ServicesContext';
import { usePromptPlayer } from '../../hooks/usePromptPlayer';
import { useAppStore } from '../../redux/hooks';
import type { DayItem } from '../../redux/selectors/day';
import { selectEarlyMessage } from '../../redux/selectors/earlyMessage';
import { selectRow } from '../../redux/selectors/rows';

/**
 * Returns a function that speaks a tapped card. Long before the item's time it adds that time,
 * because a clip such as "Time to take your medicine" would prompt an extra dose.
 */
export function useCardSpeech(dayItem: DayItem): () => Promise<void> {
  const store = useAppStore();
  const { audioPlayer } = useServices();
  const playPrompt = usePromptPlayer();
  return async () => {
    const playedToEnd = await playPrompt(dayItem, 'requested');
    const state = store.getState();
    const consumer = selectRow(
      state,
      'consumers',
      dayItem.occurrence.consumer_id,
    );
    const earlyMessage =
      consumer && selectEarlyMessage(state, dayItem, consumer);
    if (playedToEnd && earlyMessage) {
      audioPlayer.speakText(earlyMessage, consumer);
    }
  };
}
