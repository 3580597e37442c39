import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import type { Invitation } from '../../domain/types';
import {
  useInvitationAcceptance,
  useInvitationCancellation,
  useReceivedInvitations,
} from '../../hooks/useInvitations';
import { Button } from '../Button/Button';
import { ButtonRow } from '../ButtonRow/ButtonRow';
import { Card } from '../Card/Card';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { ErrorBanner } from '../ErrorBanner/ErrorBanner';
import { ListRow } from '../ListRow/ListRow';

function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const acceptance = useInvitationAcceptance();
  const cancellation = useInvitationCancellation();
  const [isDeclining, setIsDeclining] = useState(false);
  const { inviter_name, role, team_name } = invitation;
  return (
    <Card role="group" aria-label={`Invitation to ${team_name}`}>
      <ListRow
        icon={Mail}
        title={team_name}
        description={`${inviter_name} invited you as a ${role}`}
      />
      <ErrorBanner error={acceptance.error} />
      <ButtonRow>
        <Button
          variant="outline"
          label="Decline"
          onPress={() => setIsDeclining(true)}
        />
        <Button
          label="Join"
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate(invitation)}
        />
      </ButtonRow>
      {isDeclining && (
        <ConfirmSheet
          title="Decline this invitation?"
          message={`To join ${team_name} later, you'll need a new one.`}
          confirmLabel="Decline invitation"
          isLoading={cancellation.isPending}
          onConfirm={() => cancellation.mutate(invitation)}
          onClose={() => setIsDeclining(false)}
        >
          <ErrorBanner error={cancellation.error} />
        </ConfirmSheet>
      )}
    </Card>
  );
}

/** The pending invitations of the account's address, so that joining needs no link. */
export function ReceivedInvitations(): ReactNode {
  return useReceivedInvitations().map(invitation => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}
