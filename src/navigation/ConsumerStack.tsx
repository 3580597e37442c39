import type { ReactNode } from 'react';
import { ConsumerContext } from '../context/ConsumerContext';
import { ConsumerScope } from '../context/ConsumerScope';
import { useAppSelector } from '../redux/hooks';
import { selectModeConsumer } from '../redux/selectors/session';
import { ForgotPinScreen } from '../screens/ForgotPin/ForgotPinScreen';
import { SelfSelectScreen } from '../screens/SelfSelect/SelfSelectScreen';
import { StepPlayerScreen } from '../screens/StepPlayer/StepPlayerScreen';
import { TalkingPicturesScreen } from '../screens/TalkingPictures/TalkingPicturesScreen';
import { Stack, useStackOptions } from './stack';

/** The screens of the person in ConsumerContext. */
export function ConsumerStack(): ReactNode {
  const stackOptions = useStackOptions();
  return (
    <ConsumerScope>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen
          name="TalkingPictures"
          getComponent={() => TalkingPicturesScreen}
        />
        <Stack.Screen
          name="StepPlayer"
          getComponent={() => StepPlayerScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="SelfSelect" getComponent={() => SelfSelectScreen} />
        <Stack.Screen name="ForgotPin" getComponent={() => ForgotPinScreen} />
      </Stack.Navigator>
    </ConsumerScope>
  );
}

export function ConsumerMode(): ReactNode {
  const consumer = useAppSelector(selectModeConsumer);
  return (
    consumer && (
      <ConsumerContext value={consumer}>
        <ConsumerStack />
      </ConsumerContext>
    )
  );
}
