import { type ReactNode, useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { DueNotice } from '../../components/DueNotice/DueNotice';
import { useConsumer } from '../../context/ConsumerContext';
import { addDays, getTimestamp } from '../../domain/time';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { selectDueItems } from '../../redux/selectors/dueItems';
import { StepPlayer } from './StepPlayer';

// A task that was started before midnight can be finished until this time. Later, Yes would be
// recorded for the previous day while today's card asked for the same dose again.
const EXPIRY_TIME = '01:00';

/** The route holds a copy of the item, so a remote change never alters or closes an open player. */
export function StepPlayerScreen({
  navigation,
  route,
}: ScreenProps<'StepPlayer'>): ReactNode {
  const consumer = useConsumer();
  const { occurrence } = route.params.dayItem;
  const expiryTimestamp = getTimestamp(
    { date: addDays(occurrence.local_date, 1), time: EXPIRY_TIME },
    consumer.timezone,
  );
  const isExpired = useAppSelector(
    state => state.runtime.minute >= expiryTimestamp,
  );
  const dueItem = useAppSelector(
    state =>
      selectDueItems(state).find(
        ({ item }) =>
          item.id !== occurrence.list_item_id &&
          state.runtime.unannouncedItemIds.includes(item.id),
      ),
    shallowEqual,
  );

  useEffect(() => {
    if (isExpired) {
      navigation.goBack();
    }
  }, [isExpired, navigation]);

  return (
    <StepPlayer
      {...route.params}
      notice={
        dueItem && <DueNotice dueItem={dueItem} onPress={navigation.goBack} />
      }
      onClose={navigation.goBack}
    />
  );
}
