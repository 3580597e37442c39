import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card/Card';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { ListRow } from '../../components/ListRow/ListRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { ROLES } from '../../constants/roles';
import { describeInvitationExpiry } from '../../domain/teams';
import type { Invitation } from '../../domain/types';
import { useSentInvitations } from '../../hooks/useInvitations';
import { useAppSelector } from '../../redux/hooks';
import { SentInvitationSheet } from './SentInvitationSheet';

export function SentInvitationList(): ReactNode {
  const { data, error, refetch } = useSentInvitations();
  const now = useAppSelector(state => state.runtime.minute);
  const [openInvitation, setOpenInvitation] = useState<Invitation | null>(null);
  const invitations = data?.invitations ?? [];
  if (invitations.length === 0 && !error && !openInvitation) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Invited" />
      <ErrorBanner error={error} onRetry={refetch} />
      {invitations.length > 0 && (
        <Card>
          {invitations.map(invitation => (
            <ListRow
              key={invitation.id}
              icon={Mail}
              title={invitation.email}
              description={`${ROLES[invitation.role].label} · ${describeInvitationExpiry(invitation, now)}`}
              onPress={() => setOpenInvitation(invitation)}
            />
          ))}
        </Card>
      )}
      {openInvitation && (
        <SentInvitationSheet
          invitation={openInvitation}
          onClose={() => setOpenInvitation(null)}
        />
      )}
    </>
  );
}
