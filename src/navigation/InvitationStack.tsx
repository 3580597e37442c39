import type { ReactNode } from 'react';
import { CheckEmailScreen } from '../screens/CheckEmail/CheckEmailScreen';
import { InvitationScreen } from '../screens/Invitation/InvitationScreen';
import { Stack, useStackOptions } from './stack';

export function InvitationStack(): ReactNode {
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Invitation" getComponent={() => InvitationScreen} />
      <Stack.Screen name="CheckEmail" getComponent={() => CheckEmailScreen} />
    </Stack.Navigator>
  );
}
