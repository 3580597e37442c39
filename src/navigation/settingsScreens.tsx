import { CreditsScreen } from '../screens/Credits/CreditsScreen';
import { LicensesScreen } from '../screens/Credits/LicensesScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { FailedChangesScreen } from '../screens/FailedChanges/FailedChangesScreen';
import { MissedItemEmailsScreen } from '../screens/MissedItemEmails/MissedItemEmailsScreen';
import { NotificationCheckScreen } from '../screens/NotificationCheck/NotificationCheckScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { Stack } from './stack';

/** These also open for an account without a team, so none may use TeamContext. */
export const SETTINGS_SCREENS = (
  <>
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
    <Stack.Screen
      name="DeleteAccount"
      getComponent={() => DeleteAccountScreen}
    />
    <Stack.Screen
      name="FailedChanges"
      getComponent={() => FailedChangesScreen}
    />
    <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
    <Stack.Screen
      name="MissedItemEmails"
      getComponent={() => MissedItemEmailsScreen}
    />
    <Stack.Screen
      name="NotificationCheck"
      getComponent={() => NotificationCheckScreen}
    />
    <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
  </>
);
