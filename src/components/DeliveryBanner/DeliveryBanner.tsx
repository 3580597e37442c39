import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { formatNames } from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import {
  type DeliveryStatus,
  selectDeliveryStatus,
} from '../../redux/selectors/devices';
import { selectTeamConsumers } from '../../redux/selectors/session';
import { Banner } from '../Banner/Banner';
import type { ChangedConsumers } from './useChangedConsumers';

function useConsumersWithStatus(
  consumerIds: string[],
  status: DeliveryStatus,
): Consumer[] {
  return useAppSelector(
    state =>
      selectTeamConsumers(state).filter(
        consumer =>
          consumerIds.includes(consumer.id) &&
          selectDeliveryStatus(state, consumer) === status,
      ),
    shallowEqual,
  );
}

/** Says for each of the given people whether the latest change has reached their phone. */
export function DeliveryBanner({
  changedConsumers,
}: {
  changedConsumers: ChangedConsumers;
}): ReactNode {
  const navigation = useNavigation();
  const { ids: consumerIds, hasNewFailure, clearIds } = changedConsumers;
  const deliveredConsumers = useConsumersWithStatus(consumerIds, 'delivered');
  const pendingConsumers = useConsumersWithStatus(consumerIds, 'pending');
  const unpairedConsumers = useConsumersWithStatus(consumerIds, 'no_device');
  const isComplete = pendingConsumers.length + unpairedConsumers.length === 0;
  const sentences = [
    deliveredConsumers.length > 0 &&
      `The change has reached ${formatNames(deliveredConsumers)}.`,
    pendingConsumers.length > 0 &&
      `Not on the phone yet for ${formatNames(pendingConsumers)}.`,
    unpairedConsumers.length > 0 &&
      `No phone is set up for ${formatNames(unpairedConsumers)}.`,
  ].filter(Boolean);

  function reviewFailures(): void {
    clearIds();
    navigation.navigate('FailedChanges');
  }

  // A refused change is rolled back, after which every phone is up to date without having received it.
  if (hasNewFailure) {
    return (
      <Banner
        tone="danger"
        icon={TriangleAlert}
        message="Not everything went through."
        action={{ label: 'See why', onPress: reviewFailures }}
      />
    );
  }
  return (
    sentences.length > 0 && (
      <Banner
        tone={isComplete ? 'success' : 'warning'}
        icon={isComplete ? CheckCheck : Clock}
        message={sentences.join(' ')}
        action={{ label: 'OK', onPress: clearIds }}
      />
    )
  );
}
