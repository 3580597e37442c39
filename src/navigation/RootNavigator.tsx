import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTheme } from '../context/ThemeContext';
import { useAppSelector } from '../redux/hooks';
import {
  selectActiveTeam,
  selectModeConsumer,
  selectPhoneUsers,
} from '../redux/selectors/session';
import type { RootState } from '../redux/store';
import { AlertSetupScreen } from '../screens/AlertSetup/AlertSetupScreen';
import { FirstSyncScreen } from '../screens/FirstSync/FirstSyncScreen';
import { CaregiverStack } from './CaregiverStack';
import { ConsumerMode } from './ConsumerStack';
import { SetupStack } from './SetupStack';
import { SignInStack } from './SignInStack';

const FLOWS = {
  signIn: SignInStack,
  firstSync: FirstSyncScreen,
  setup: SetupStack,
  alertSetup: AlertSetupScreen,
  consumer: ConsumerMode,
  caregiver: CaregiverStack,
};

function selectFlowName(state: RootState): keyof typeof FLOWS {
  if (!state.session.identity) {
    return 'signIn';
  }
  if (!state.sync.cursor) {
    return 'firstSync';
  }
  if (!selectActiveTeam(state)) {
    return 'setup';
  }
  if (
    selectPhoneUsers(state).length > 0 &&
    !state.session.hasCompletedAlertSetup
  ) {
    return 'alertSetup';
  }
  return selectModeConsumer(state) ? 'consumer' : 'caregiver';
}

/** Each flow has its own history, so Android's back button never leads from one to another. */
export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const flowName = useAppSelector(selectFlowName);
  const Flow = FLOWS[flowName];
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer key={flowName} theme={theme}>
      <Flow />
    </NavigationContainer>
  );
}
