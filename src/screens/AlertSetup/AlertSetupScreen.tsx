import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import bellIllustration from '../../../assets/illustrations/bell.png';
import finishedIllustration from '../../../assets/illustrations/finished.png';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAlertPermissionRequest } from '../../hooks/useAlertPermissionRequest';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPhoneUserList } from '../../redux/selectors/consumers';
import { completeAlertSetup } from '../../redux/slices/sessionSlice';

/** Explains each permission that alerts need, before the system asks for it. */
export function AlertSetupScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { notifications } = useServices().adapters;
  const permissions = useAppSelector(state => state.runtime.alertPermissions);
  const names = useAppSelector(selectPhoneUserList);
  const permissionRequest = useAlertPermissionRequest();
  const finishSetup = (): void => void dispatch(completeAlertSetup());

  if (permissions?.notificationsEnabled && permissions.exactAlarmsEnabled) {
    return (
      <Screen footer={<Button label="Continue" onPress={finishSetup} />}>
        <EmptyState
          illustration={finishedIllustration}
          title={`This phone is ready for ${names}`}
          message="Alerts are on. To change the list from Talking Pictures, hold the bird at the top left until you hear a tone, then tap the gear."
        />
      </Screen>
    );
  }

  const skipButton = (
    <Button variant="text" label="Not now" onPress={finishSetup} />
  );
  if (permissions?.notificationsEnabled) {
    return (
      <Screen footer={skipButton}>
        <EmptyState
          illustration={bellIllustration}
          title="Let alerts ring on time"
          message={
            'Allow “Alarms and reminders” for Steplark. Without it, an alert can be up to an hour late.'
          }
          action={{
            label: 'Open settings',
            icon: Settings,
            onPress: notifications.openExactAlarmSettings,
          }}
        />
      </Screen>
    );
  }
  if (permissionRequest.isSuccess || permissionRequest.isError) {
    return (
      <Screen footer={skipButton}>
        <EmptyState
          illustration={bellIllustration}
          title="Alerts are off"
          message="Allow notifications for Steplark in the phone's settings. Until then, it alerts only while it is open."
          action={{
            label: 'Open settings',
            icon: Settings,
            onPress: notifications.openNotificationSettings,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen footer={skipButton}>
      <EmptyState
        illustration={bellIllustration}
        title={`Turn on alerts for ${names}`}
        message="This phone rings when it's time for a task, even when Steplark is closed."
        action={{
          label: 'Turn on alerts',
          icon: Bell,
          isLoading: permissionRequest.isPending,
          onPress: permissionRequest.mutate,
        }}
      />
    </Screen>
  );
}
