import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { Banner } from '../../components/Banner/Banner';
import { ListRow, type ListRowProps } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { useServices } from '../../context/ServicesContext';
import { formatCount, formatElapsedTime } from '../../domain/formatting';
import { useAppSelector } from '../../redux/hooks';
import {
  selectFailedEntries,
  selectUnsentEntries,
} from '../../redux/selectors/outbox';
import type { RootState } from '../../redux/store';
import { ERROR_MESSAGES } from '../../services/api/errorMessages';

function selectSyncStatus(state: RootState): ListRowProps {
  const { syncErrorCode, minute } = state.runtime;
  const unsentCount = selectUnsentEntries(state).length;
  const unsentText = `${formatCount(unsentCount, 'change')} waiting`;
  const lastSyncText = `Last synced ${formatElapsedTime(state.sync.lastSyncTime ?? minute, minute)}`;
  if (syncErrorCode) {
    return {
      icon: CloudOff,
      title: unsentCount > 0 ? unsentText : 'Not connected',
      description: lastSyncText,
    };
  }
  return unsentCount > 0
    ? { icon: CloudUpload, title: unsentText, description: lastSyncText }
    : { icon: CloudCheck, title: 'Up to date', description: lastSyncText };
}

export function SyncGroup(): ReactNode {
  const navigation = useNavigation();
  const { sync } = useServices();
  const status = useAppSelector(selectSyncStatus, shallowEqual);
  const errorCode = useAppSelector(state => state.runtime.syncErrorCode);
  const failureCount = useAppSelector(
    state => selectFailedEntries(state).length,
  );
  return (
    <RowGroup title="Sync">
      <>
        <ListRow {...status} />
        {errorCode && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message={ERROR_MESSAGES[errorCode]}
            action={{ label: 'Try again', onPress: sync.restart }}
          />
        )}
      </>
      <ListRow
        icon={TriangleAlert}
        title="Changes that didn't save"
        description={failureCount > 0 ? `${failureCount} to review` : 'None'}
        onPress={() => navigation.navigate('FailedChanges')}
      />
    </RowGroup>
  );
}
