import { useMutation } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { selectPhoneUserList } from '../../redux/selectors/consumers';
import {
  scheduleTestAlert,
  TEST_ALERT_DELAY_SECONDS,
} from '../../services/alerts/testAlert';
import { PermissionList } from './PermissionList';

export function NotificationCheckScreen({
  navigation,
}: ScreenProps<'NotificationCheck'>): ReactNode {
  const { adapters } = useServices();
  const permissions = useAppSelector(state => state.runtime.alertPermissions);
  const phoneUserList = useAppSelector(selectPhoneUserList);
  const testAlert = useMutation({
    mutationFn: () => scheduleTestAlert(adapters),
  });

  return (
    <Screen
      header={
        <ScreenHeader title="Notification check" onBack={navigation.goBack} />
      }
      footer={
        <>
          <ErrorBanner error={testAlert.error} />
          {testAlert.isSuccess && (
            <Banner
              icon={BellRing}
              message={`Sent. It rings after ${TEST_ALERT_DELAY_SECONDS} seconds, also if you lock the phone.`}
            />
          )}
          <Button
            label="Send a test alert"
            icon={BellRing}
            disabled={!permissions?.notificationsEnabled}
            isLoading={testAlert.isPending}
            onPress={testAlert.mutate}
          />
        </>
      }
    >
      <AppText color="mutedText">
        {phoneUserList
          ? `This phone rings for ${phoneUserList} when it's time for a task.`
          : "No one's task alerts ring on this phone. To check a person's alerts, open this page on their phone."}
      </AppText>
      {permissions ? (
        <PermissionList permissions={permissions} />
      ) : (
        <LoadingState label="Checking…" />
      )}
      <AppText variant="caption" color="mutedText">
        Alert shows but makes no sound? Turn up the ring volume, and turn off
        silent mode and Do Not Disturb.
      </AppText>
    </Screen>
  );
}
