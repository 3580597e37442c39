import LogOut from 'lucide-react-native/icons/log-out';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactNode, useState } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import { SignOutSheet } from '../../components/SignOutSheet/SignOutSheet';
import { useAppSelector } from '../../redux/hooks';
import { selectIsPairedDevice } from '../../redux/selectors/session';

const ACCOUNT_CONTENT = {
  icon: LogOut,
  title: 'Sign out',
  confirmLabel: 'Sign out',
  message:
    "Your teams' data is removed from this phone. It comes back when you sign in again.",
};

const DEVICE_CONTENT = {
  icon: Unplug,
  title: 'Disconnect this phone',
  confirmLabel: 'Disconnect',
  message:
    'The list is removed from this phone. To use it here again, you need a new pairing code.',
};

export function SignOutRow(): ReactNode {
  const isPairedDevice = useAppSelector(selectIsPairedDevice);
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, title, ...texts } = isPairedDevice
    ? DEVICE_CONTENT
    : ACCOUNT_CONTENT;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        isDestructive={isPairedDevice}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <SignOutSheet
          title={`${title}?`}
          {...texts}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
