import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import type { Invitation } from '../../domain/types';
import {
  useInvitationCancellation,
  useInvitationSending,
} from '../../hooks/useInvitations';

interface SentInvitationSheetProps {
  invitation: Invitation;
  onClose(): void;
}

export function SentInvitationSheet({
  invitation,
  onClose,
}: SentInvitationSheetProps): ReactNode {
  const sending = useInvitationSending();
  const cancellation = useInvitationCancellation();
  return (
    <BottomSheet
      title="Not joined yet"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="danger"
            label="Cancel invitation"
            isLoading={cancellation.isPending}
            onPress={() =>
              cancellation.mutate(invitation, { onSuccess: onClose })
            }
          />
          <Button
            icon={Send}
            label="Send again"
            isLoading={sending.isPending}
            onPress={() => sending.mutate(invitation, { onSuccess: onClose })}
          />
        </ButtonRow>
      }
    >
      <AppText variant="smallLabel">{invitation.email}</AppText>
      <AppText color="mutedText">
        {invitation.inviter_name} invited them as a {invitation.role}. If you
        cancel, the link in their e-mail stops working.
      </AppText>
      <ErrorBanner error={cancellation.error ?? sending.error} />
    </BottomSheet>
  );
}
