import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { DueNotice } from '../../components/DueNotice/DueNotice';
import { useConsumer } from '../../context/ConsumerContext';
import { useAppSelector } from '../../redux/hooks';
import { selectDueItems } from '../../redux/selectors/dueItems';

/** On a shared phone, shows the latest overdue item of a person whose list is not open. */
export function OtherPersonNotice({
  isCompact,
  onPress,
}: {
  isCompact: boolean;
  onPress(): void;
}): ReactNode {
  const { id } = useConsumer();
  const dueItem = useAppSelector(
    state => selectDueItems(state).find(({ consumer }) => consumer.id !== id),
    shallowEqual,
  );
  return (
    dueItem && (
      <DueNotice dueItem={dueItem} isCompact={isCompact} onPress={onPress} />
    )
  );
}
