import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/formatting';
import { useAppSelector } from '../../redux/hooks';
import { selectPhoneUserList } from '../../redux/selectors/consumers';
import { selectUnsentEntries } from '../../redux/selectors/outbox';
import { getErrorMessage } from '../../services/api/errorMessages';
import {
  endSession,
  revokeSession,
  signOutUser,
} from '../../services/session/sessionActions';
import { Banner } from '../Banner/Banner';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';

interface SignOutSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onClose(): void;
}

export function SignOutSheet({
  confirmLabel,
  ...sheetProps
}: SignOutSheetProps): ReactNode {
  const services = useServices();
  const phoneUserList = useAppSelector(selectPhoneUserList);
  const unsentCount = useAppSelector(
    state => selectUnsentEntries(state).length,
  );
  const signOut = useMutation({ mutationFn: () => signOutUser(services) });
  // Caregivers rely on a listed phone, so its first attempt requires the server's answer.
  const onlineSignOut = useMutation({
    mutationFn: () => revokeSession(services),
    onSuccess: () => endSession(services),
  });
  const requiresServer = phoneUserList !== '' && !onlineSignOut.isError;

  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel={
        onlineSignOut.isError ? `${confirmLabel} anyway` : confirmLabel
      }
      isLoading={signOut.isPending || onlineSignOut.isPending}
      onConfirm={requiresServer ? onlineSignOut.mutate : signOut.mutate}
    >
      {phoneUserList !== '' && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={`Alerts for ${phoneUserList} will stop on this phone.`}
        />
      )}
      {unsentCount > 0 && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={`${formatCount(unsentCount, "change hasn't", "changes haven't")} been sent yet and will be lost.`}
        />
      )}
      {onlineSignOut.isError && (
        <Banner
          tone="danger"
          icon={CloudOff}
          message={`${getErrorMessage(onlineSignOut.error)} If you go on, caregivers won't see that these alerts have stopped.`}
        />
      )}
    </ConfirmSheet>
  );
}
