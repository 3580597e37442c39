import Unplug from 'lucide-react-native/icons/unplug';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { useAppSelector } from '../../redux/hooks';

const NOTICES = {
  account: {
    icon: UserX,
    message:
      'Your account was deleted, and its data was removed from this phone.',
  },
  device: {
    icon: Unplug,
    message:
      'A caregiver disconnected this phone. Ask them for a new pairing code.',
  },
};

export function RevocationBanner(): ReactNode {
  const identityKind = useAppSelector(
    state => state.runtime.revokedIdentityKind,
  );
  return identityKind && <Banner tone="warning" {...NOTICES[identityKind]} />;
}
