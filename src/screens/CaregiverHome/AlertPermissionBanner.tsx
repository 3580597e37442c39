import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { useAppSelector } from '../../redux/hooks';
import { selectPhoneUsers } from '../../redux/selectors/session';

/** Shows when a person uses this phone and it lacks a permission for their alerts. */
export function AlertPermissionBanner(): ReactNode {
  const navigation = useNavigation();
  const hasPhoneUsers = useAppSelector(
    state => selectPhoneUsers(state).length > 0,
  );
  const permissions = useAppSelector(state => state.runtime.alertPermissions);
  if (
    !hasPhoneUsers ||
    !permissions ||
    (permissions.notificationsEnabled && permissions.exactAlarmsEnabled)
  ) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={
        permissions.notificationsEnabled
          ? 'This phone may ring late while Steplark is closed.'
          : "This phone won't ring while Steplark is closed."
      }
      action={{
        label: 'Fix it',
        onPress: () => navigation.navigate('NotificationCheck'),
      }}
    />
  );
}
