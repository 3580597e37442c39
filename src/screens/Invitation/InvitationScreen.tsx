import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useCallback } from 'react';
import { BackHandler } from 'react-native';
import errorIllustration from '../../../assets/illustrations/error.png';
import supportIllustration from '../../../assets/illustrations/support.png';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ErrorState } from '../../components/ErrorState/ErrorState';
import { FormIllustration } from '../../components/Illustration/FormIllustration';
import { ListRow } from '../../components/ListRow/ListRow';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ROLES } from '../../constants/roles';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { updateRuntime } from '../../redux/slices/runtimeSlice';
import {
  RequestError,
  type RequestErrorCode,
} from '../../services/api/requestError';
import { JoinStep } from './JoinStep';

const ERROR_TITLES: Partial<Record<RequestErrorCode, string>> = {
  invitation_invalid: "This invitation link doesn't work",
  invitation_expired: 'This invitation has expired',
  invitation_used: 'This invitation was already used',
  invitation_cancelled: 'This invitation was cancelled',
};

function InvitationDetails({
  token,
  onClose,
}: {
  token: string;
  onClose(): void;
}): ReactNode {
  const { api } = useServices();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['invitation-preview', token],
    queryFn: () =>
      api.sendRequest('post', '/invitations/preview', { body: { token } }),
    gcTime: 0,
  });
  const errorTitle = error instanceof RequestError && ERROR_TITLES[error.code];

  if (isFetching) {
    return <LoadingState label="Opening the invitation…" />;
  }
  if (errorTitle) {
    return (
      <EmptyState
        illustration={errorIllustration}
        title={errorTitle}
        message="If you haven't joined yet, ask the person who invited you to send a new one."
        action={{ label: 'Continue', onPress: onClose }}
      />
    );
  }
  if (error || !data) {
    return (
      <ErrorState
        title="Couldn't open the invitation"
        error={error}
        onRetry={refetch}
      />
    );
  }
  const { inviter_name, role, team_name } = data.invitation;
  return (
    <>
      <FormIllustration source={supportIllustration} />
      <AppText role="heading" variant="section" isCentered>
        {inviter_name} invited you to {team_name}
      </AppText>
      <Card>
        <ListRow
          icon={UserPlus}
          title={ROLES[role].label}
          description={ROLES[role].description}
        />
      </Card>
      <JoinStep token={token} preview={data} onJoined={onClose} />
    </>
  );
}

/** Shows the opened invitation link. Nothing changes until the user chooses to join. */
export function InvitationScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const link = useAppSelector(state => state.runtime.pendingLink);

  const closeInvitation = useCallback(() => {
    dispatch(updateRuntime({ pendingLink: null }));
  }, [dispatch]);

  // This is the first screen of its flow, where Android's back button would otherwise leave the app.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          closeInvitation();
          return true;
        },
      );
      return () => subscription.remove();
    }, [closeInvitation]),
  );

  return (
    <Screen
      header={<ScreenHeader title="Invitation" onBack={closeInvitation} />}
    >
      {link?.kind === 'invitation' && (
        <InvitationDetails token={link.token} onClose={closeInvitation} />
      )}
    </Screen>
  );
}
