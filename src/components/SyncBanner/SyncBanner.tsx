import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LogIn from 'lucide-react-native/icons/log-in';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/formatting';
import { useAppSelector } from '../../redux/hooks';
import { selectIsStorageFull } from '../../redux/selectors/media';
import {
  selectFailedEntries,
  selectUnsentEntries,
} from '../../redux/selectors/outbox';
import { selectIsPairedDevice } from '../../redux/selectors/session';
import { ERROR_MESSAGES } from '../../services/api/errorMessages';
import { Banner } from '../Banner/Banner';
import { UploadBanner } from './UploadBanner';

/** Shows the most serious sync or storage problem. Without one, it shows the progress of uploads. */
export function SyncBanner(): ReactNode {
  const navigation = useNavigation();
  const { media, persistence, sync } = useServices();
  const errorCode = useAppSelector(state => state.runtime.syncErrorCode);
  const hasStorageError = useAppSelector(
    state => state.runtime.hasStorageError,
  );
  const isStorageFull = useAppSelector(selectIsStorageFull);
  const isPairedDevice = useAppSelector(selectIsPairedDevice);
  const unsentCount = useAppSelector(
    state => selectUnsentEntries(state).length,
  );
  const failureCount = useAppSelector(
    state => selectFailedEntries(state).length,
  );
  const unsentNote =
    unsentCount > 0
      ? ` ${formatCount(unsentCount, 'change is', 'changes are')} waiting to be sent.`
      : '';

  if (hasStorageError) {
    return (
      <Banner
        tone="danger"
        icon={HardDrive}
        message="This phone can't save changes. Free up some storage space."
        action={{ label: 'Try again', onPress: persistence.saveState }}
      />
    );
  }
  if (errorCode === 'unauthenticated') {
    return (
      <Banner
        tone="danger"
        icon={LogIn}
        message={ERROR_MESSAGES[errorCode] + unsentNote}
        action={
          isPairedDevice
            ? {
                label: 'Pair again',
                onPress: () => navigation.navigate('Pairing'),
              }
            : { label: 'Sign in', onPress: () => navigation.navigate('SignIn') }
        }
      />
    );
  }
  if (isStorageFull) {
    return (
      <Banner
        tone="danger"
        icon={HardDrive}
        message={ERROR_MESSAGES.storage_full}
        action={{ label: 'Try again', onPress: media.retryTransfers }}
      />
    );
  }
  if (errorCode) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        message={ERROR_MESSAGES[errorCode] + unsentNote}
        action={{
          label: 'Try again',
          onPress() {
            sync.restart();
            media.retryTransfers();
          },
        }}
      />
    );
  }
  if (failureCount > 0) {
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={`${formatCount(failureCount, 'change')} didn't save.`}
        action={{
          label: 'Review',
          onPress: () => navigation.navigate('FailedChanges'),
        }}
      />
    );
  }
  return <UploadBanner />;
}
