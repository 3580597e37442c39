import type { ReactNode } from 'react';
import { NewTeamScreen } from '../screens/NewTeam/NewTeamScreen';
import { RoleChoiceScreen } from '../screens/RoleChoice/RoleChoiceScreen';
import { SelfSetupScreen } from '../screens/SelfSetup/SelfSetupScreen';
import { SETTINGS_SCREENS } from './settingsScreens';
import { Stack, useStackOptions } from './stack';

export function SetupStack(): ReactNode {
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
      <Stack.Screen name="NewTeam" component={NewTeamScreen} />
      <Stack.Screen name="SelfSetup" component={SelfSetupScreen} />
      {SETTINGS_SCREENS}
    </Stack.Navigator>
  );
}
