import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { useServices } from '../../context/ServicesContext';
import { useAlertPermissionRequest } from '../../hooks/useAlertPermissionRequest';
import type { AlertPermissions } from '../../platform/adapters';
import { PermissionRow } from './PermissionRow';
import { usePowerRestrictions } from './usePowerRestrictions';

export function PermissionList({
  permissions,
}: {
  permissions: AlertPermissions;
}): ReactNode {
  const { notifications } = useServices().adapters;
  const restrictions = usePowerRestrictions();
  const permissionRequest = useAlertPermissionRequest();

  return (
    <RowGroup>
      <PermissionRow
        icon={Bell}
        title="Notifications"
        isGranted={permissions.notificationsEnabled}
        problem="Off. Alerts ring only while Steplark is open."
        action={
          permissionRequest.isIdle
            ? {
                label: 'Allow notifications',
                onPress: permissionRequest.mutate,
              }
            : {
                label: 'Open notification settings',
                onPress: notifications.openNotificationSettings,
              }
        }
      />
      <PermissionRow
        icon={AlarmClock}
        title="On-time alerts"
        isGranted={permissions.exactAlarmsEnabled}
        problem={
          'Alerts can be up to an hour late. Allow “Alarms and reminders”.'
        }
        action={{
          label: 'Open alarm settings',
          onPress: notifications.openExactAlarmSettings,
        }}
      />
      {restrictions?.isBatteryOptimized && (
        <PermissionRow
          icon={BatteryMedium}
          title="Battery optimization"
          problem={
            'It can hold back alerts and list changes. Set Steplark to “Unrestricted” or “Not optimized”.'
          }
          action={{
            label: 'Open battery settings',
            onPress: notifications.openBatterySettings,
          }}
        />
      )}
      {restrictions?.hasPowerManager && (
        <PermissionRow
          icon={Power}
          title="Power manager"
          problem="This phone can put apps to sleep. Check that Steplark may start by itself and never sleeps."
          action={{
            label: 'Open power manager',
            onPress: notifications.openPowerManagerSettings,
          }}
        />
      )}
    </RowGroup>
  );
}
