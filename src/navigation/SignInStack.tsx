import type { ReactNode } from 'react';
import { CheckEmailScreen } from '../screens/CheckEmail/CheckEmailScreen';
import { PairingScreen } from '../screens/Pairing/PairingScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { Stack, useStackOptions } from './stack';

/** Caregiver mode has these too, for signing in again after a token expires. */
export const SIGN_IN_SCREENS = (
  <>
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <Stack.Screen name="CheckEmail" getComponent={() => CheckEmailScreen} />
    <Stack.Screen name="Pairing" getComponent={() => PairingScreen} />
  </>
);

export function SignInStack(): ReactNode {
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {SIGN_IN_SCREENS}
    </Stack.Navigator>
  );
}
