import type { ReactNode } from 'react';
import { Button } from '../../components/Button/Button';
import { ErrorState } from '../../components/ErrorState/ErrorState';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { Screen } from '../../components/Screen/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../redux/hooks';
import { RequestError } from '../../services/api/requestError';
import { signOutUser } from '../../services/session/sessionActions';

export function FirstSyncScreen(): ReactNode {
  const services = useServices();
  const errorCode = useAppSelector(state => state.runtime.syncErrorCode);
  if (!errorCode) {
    return (
      <Screen>
        <LoadingState label="Getting things ready…" />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button
          variant="text"
          label="Start over"
          onPress={() => signOutUser(services)}
        />
      }
    >
      <ErrorState
        title="Couldn't finish setting up"
        error={new RequestError(errorCode, 'first sync failed')}
        onRetry={services.sync.restart}
      />
    </Screen>
  );
}
