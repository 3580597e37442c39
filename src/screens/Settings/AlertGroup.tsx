import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import type { AlertPermissions } from '../../platform/adapters';
import { useAppSelector } from '../../redux/hooks';
import { selectRows } from '../../redux/selectors/rows';
import { selectIsPairedDevice } from '../../redux/selectors/session';

function describePermissions({
  notificationsEnabled,
  exactAlarmsEnabled,
}: AlertPermissions): string {
  if (!notificationsEnabled) {
    return 'Alerts are off on this phone';
  }
  return exactAlarmsEnabled ? 'Alerts are on' : 'Alerts may be late';
}

export function AlertGroup(): ReactNode {
  const navigation = useNavigation();
  const permissions = useAppSelector(state => state.runtime.alertPermissions);
  const canSubscribe = useAppSelector(
    state =>
      !selectIsPairedDevice(state) && selectRows(state, 'consumers').length > 0,
  );
  return (
    <RowGroup title="Alerts">
      <ListRow
        icon={permissions?.notificationsEnabled ? Bell : BellOff}
        title="Notification check"
        description={permissions ? describePermissions(permissions) : undefined}
        onPress={() => navigation.navigate('NotificationCheck')}
      />
      {canSubscribe && (
        <ListRow
          icon={Mail}
          title="Missed-item e-mails"
          description="When an item is 30 minutes late"
          onPress={() => navigation.navigate('MissedItemEmails')}
        />
      )}
    </RowGroup>
  );
}
