import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import { formatList } from '../../domain/formatting';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsForeground } from '../../hooks/useIsForeground';
import { usePromptPlayer } from '../../hooks/usePromptPlayer';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import type { DayItem } from '../../redux/selectors/day';
import { selectDueItems } from '../../redux/selectors/dueItems';
import { updateRuntime } from '../../redux/slices/runtimeSlice';
import { ALERT_SOUND_DURATION_MS } from '../../services/audio/audioPlayer';

// The list can scroll only after it has measured its first cards.
const INITIAL_SCROLL_DELAY_MS = 500;

interface DueAnnouncerProps {
  dayItems: DayItem[];
  scrollToItem(itemIndex: number): void;
}

/**
 * Scrolls to an item that is due, and speaks it after the alert sound. It waits until the list is
 * visible. It is a component so that a change of focus or foreground does not render the list.
 */
export function DueAnnouncer({
  dayItems,
  scrollToItem,
}: DueAnnouncerProps): null {
  const store = useAppStore();
  const { adapters, audioPlayer } = useServices();
  const { notifications } = adapters;
  const consumer = useConsumer();
  const playPrompt = usePromptPlayer();
  const isFocused = useIsFocused();
  // On Android, a notification's delivery runs the clock and the timers in the background.
  const isForeground = useIsForeground();
  const itemIds = useAppSelector(state => state.runtime.unannouncedItemIds);
  const dueItems = dayItems.filter(
    dayItem => dayItem.isOverdue && itemIds.includes(dayItem.item.id),
  );
  const dueTitles = dueItems.map(({ task }) => task.title).join(', ');
  useAnnouncement(
    isFocused && dueTitles ? `It's time: ${dueTitles}` : undefined,
  );

  const scrollToDueItem = useEffectEvent(() => {
    const dayItem = dueItems[0] ?? dayItems.find(({ isOverdue }) => isOverdue);
    if (dayItem) {
      scrollToItem(dayItems.indexOf(dayItem));
    }
  });

  /** Names only the person, because the task's own words would prompt whoever holds the phone. */
  function speakOtherNames(): void {
    const names = selectDueItems(store.getState())
      .filter(
        dueItem =>
          dueItem.consumer.id !== consumer.id &&
          itemIds.includes(dueItem.item.id),
      )
      .map(dueItem => dueItem.consumer.display_name);
    if (names.length > 0) {
      audioPlayer.speakText(
        `There's a task for ${formatList([...new Set(names)])}.`,
        consumer,
      );
    }
  }

  const speakDueItems = useEffectEvent(async () => {
    store.dispatch(updateRuntime({ unannouncedItemIds: [] }));
    for (const dayItem of dueItems) {
      const playedToEnd = await playPrompt(dayItem, 'automatic');
      if (!playedToEnd) {
        return;
      }
    }
    speakOtherNames();
  });

  useEffect(() => {
    if (isForeground) {
      const timer = setTimeout(
        () => scrollToDueItem(),
        INITIAL_SCROLL_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isForeground]);

  useEffect(
    () => notifications.subscribeToPresses(() => scrollToDueItem()),
    [notifications],
  );

  useEffect(() => {
    if (isFocused && isForeground && itemIds.length > 0) {
      scrollToDueItem();
      const timer = setTimeout(() => speakDueItems(), ALERT_SOUND_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocused, isForeground, itemIds]);

  return null;
}
