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
      <Stack.Screen name="RoleChoice" getComponent={() => RoleChoiceScreen} />
      <Stack.Screen name="NewTeam" getComponent={() => NewTeamScreen} />
      <Stack.Screen name="SelfSetup" getComponent={() => SelfSetupScreen} />
      {SETTINGS_SCREENS}
    </Stack.Navigator>
  );
}
