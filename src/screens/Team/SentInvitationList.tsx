import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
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
  // SyncBanner already reports a lost connection on this screen.
  const hasSyncError = useAppSelector(state =>
    Boolean(state.runtime.syncErrorCode),
  );
  const visibleError = hasSyncError ? null : error;
  const invitations = data?.invitations ?? [];
  if (invitations.length === 0 && !visibleError && !openInvitation) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Invited" />
      <ErrorBanner error={visibleError} onRetry={refetch} />
      {invitations.length > 0 && (
        <RowGroup>
          {invitations.map(invitation => (
            <ListRow
              key={invitation.id}
              icon={Mail}
              title={invitation.email}
              truncatedText="title"
              description={`${ROLES[invitation.role].label} · ${describeInvitationExpiry(invitation, now)}`}
              onPress={() => setOpenInvitation(invitation)}
            />
          ))}
        </RowGroup>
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
