import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { Avatar } from '../../components/Avatar/Avatar';
import { ErrorState } from '../../components/ErrorState/ErrorState';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { selectConsumerGroups } from '../../redux/selectors/consumers';
import { useSubscriptions, useSubscriptionUpdate } from './subscriptionQueries';

export function MissedItemEmailsScreen({
  navigation,
}: ScreenProps<'MissedItemEmails'>): ReactNode {
  const groups = useAppSelector(selectConsumerGroups);
  const { data: subscriptions, error, refetch } = useSubscriptions();
  const update = useSubscriptionUpdate();
  const header = (
    <ScreenHeader title="Missed-item e-mails" onBack={navigation.goBack} />
  );

  if (!subscriptions) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState
            title="Couldn't load your e-mail settings"
            error={error}
            onRetry={refetch}
          />
        ) : (
          <LoadingState label="Loading…" />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={update.error && <ErrorBanner error={update.error} />}
    >
      <AppText color="mutedText">
        Get an e-mail when an item with a time isn't marked done 30 minutes
        later.
      </AppText>
      {groups.map(({ team, consumers }) => (
        <RowGroup key={team.id} title={team.name}>
          {consumers.map(({ id, display_name }) => (
            <SwitchRow
              key={id}
              leading={<Avatar name={display_name} size={44} />}
              title={display_name}
              value={subscriptions[id] ?? false}
              disabled={update.isPending}
              onChange={isSubscribed =>
                update.mutate({ consumerId: id, isSubscribed })
              }
            />
          ))}
        </RowGroup>
      ))}
      <AppText variant="caption" color="mutedText">
        You get one e-mail per item and day. It says when the phone last synced,
        so you can tell a missed task from a flat battery. E-mail can be late,
        so don't rely on it in an emergency.
      </AppText>
    </Screen>
  );
}
