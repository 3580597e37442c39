import type { ReactNode } from 'react';
import { CheckEmailScreen } from '../screens/CheckEmail/CheckEmailScreen';
import { InvitationScreen } from '../screens/Invitation/InvitationScreen';
import { Stack, STACK_OPTIONS } from './stack';

export function InvitationStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Invitation" component={InvitationScreen} />
      <Stack.Screen name="CheckEmail" component={CheckEmailScreen} />
    </Stack.Navigator>
  );
}
