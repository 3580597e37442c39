import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePromptPlayer } from '../../hooks/usePromptPlayer';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import type { DayItem } from '../../redux/selectors/day';
import { updateRuntime } from '../../redux/slices/runtimeSlice';
import { ALERT_SOUND_DURATION_MS } from '../../services/audio/audioPlayer';

// The list can scroll only after it has measured its cards.
const INITIAL_SCROLL_DELAY_MS = 500;

/** Scrolls to an item that is due, and speaks it after the alert sound. It waits while another screen is open. */
export function useDueAnnouncements(
  dayItems: DayItem[],
  scrollToItem: (itemIndex: number) => void,
): void {
  const dispatch = useAppDispatch();
  const playPrompt = usePromptPlayer();
  const isFocused = useIsFocused();
  const itemIds = useAppSelector(state => state.runtime.unannouncedItemIds);
  const dueItems = dayItems.filter(
    dayItem => dayItem.isOverdue && itemIds.includes(dayItem.item.id),
  );

  const scrollToDueItem = useEffectEvent(() => {
    const dayItem = dueItems[0] ?? dayItems.find(({ isOverdue }) => isOverdue);
    if (dayItem) {
      scrollToItem(dayItems.indexOf(dayItem));
    }
  });

  const speakDueItems = useEffectEvent(async () => {
    dispatch(updateRuntime({ unannouncedItemIds: [] }));
    for (const dayItem of dueItems) {
      const playedToEnd = await playPrompt(dayItem, 'automatic');
      if (!playedToEnd) {
        return;
      }
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => scrollToDueItem(), INITIAL_SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (isFocused && itemIds.length > 0) {
      scrollToDueItem();
      const timer = setTimeout(() => speakDueItems(), ALERT_SOUND_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocused, itemIds]);
}
