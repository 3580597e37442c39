import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import finishedIllustration from '../../../assets/illustrations/finished.png';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ErrorState } from '../../components/ErrorState/ErrorState';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import { useScreenShape } from '../../hooks/useScreenShape';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { selectUnsentEntries } from '../../redux/selectors/outbox';
import { selectConsumerRows } from '../../redux/selectors/rows';
import { PairingInstructions } from './PairingInstructions';
import { UnpairedPeople } from './UnpairedPeople';

function PairingCode(): ReactNode {
  const { adapters, api } = useServices();
  const consumer = useConsumer();
  // The server refuses a code for a person who is still in the Outbox.
  const isSendingConsumer = useAppSelector(
    state =>
      !state.runtime.syncErrorCode &&
      selectUnsentEntries(state).some(({ row_id }) => row_id === consumer.id),
  );
  const { data, error, isFetching, isPending, refetch } = useQuery({
    enabled: !isSendingConsumer,
    queryKey: ['pairing-code', consumer.id],
    // A code works once, so the next visit must not show this one.
    gcTime: 0,
    staleTime: Infinity,
    async queryFn() {
      const requestTime = adapters.clock.getTime();
      return {
        requestTime,
        pairingCode: await api.sendRequest('post', '/pairing', {
          body: { consumer_id: consumer.id },
        }),
      };
    },
  });

  if (isPending || isFetching) {
    return <LoadingState label="Getting a code…" />;
  }
  if (error || !data) {
    return (
      <ErrorState title="Couldn't get a code" error={error} onRetry={refetch} />
    );
  }
  return <PairingInstructions {...data} onRenew={refetch} />;
}

export function PairingCodeScreen({
  navigation,
}: ScreenProps<'PairingCode'>): ReactNode {
  const consumer = useConsumer();
  const { isLandscapePhone } = useScreenShape();
  const devices = useAppSelector(state =>
    selectConsumerRows(state, 'devices', consumer.id),
  );
  const [knownDeviceIds] = useState(() => devices.map(device => device.id));
  const isPaired = devices.some(
    device => device.profile_id === null && !knownDeviceIds.includes(device.id),
  );
  return (
    <Screen
      width={isLandscapePhone ? 'wide' : 'narrow'}
      header={<ScreenHeader title="Pair a phone" onBack={navigation.goBack} />}
    >
      {isPaired ? (
        <>
          <EmptyState
            illustration={finishedIllustration}
            title={`${consumer.display_name}'s phone is paired`}
            message="Changes that you make to the list now go to that phone."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
          <UnpairedPeople
            onSelect={consumerId =>
              navigation.replace('PairingCode', { consumerId })
            }
          />
        </>
      ) : (
        <PairingCode />
      )}
    </Screen>
  );
}
