import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { lazy, type ReactNode, useMemo } from 'react';
import { useTheme } from '../context/ThemeContext';
import { useRemovedTeamNotice } from '../hooks/useRemovedTeamNotice';
import { useAppSelector } from '../redux/hooks';
import {
  selectActiveTeam,
  selectIsListRemoved,
  selectModeConsumer,
  selectPhoneUsers,
} from '../redux/selectors/session';
import type { RootState } from '../redux/store';
import { AlertSetupScreen } from '../screens/AlertSetup/AlertSetupScreen';
import { FirstSyncScreen } from '../screens/FirstSync/FirstSyncScreen';
import { ListRemovedScreen } from '../screens/ListRemoved/ListRemovedScreen';
import { ConsumerMode } from './ConsumerStack';

// A person's start loads none of these flows. They have no Suspense boundary, because React shows a
// fallback for at least 300 ms. Without one, the previous screen stays until the import resolves.
const CaregiverStack = lazy(async () => ({
  default: (await import('./CaregiverStack')).CaregiverStack,
}));
const InvitationStack = lazy(async () => ({
  default: (await import('./InvitationStack')).InvitationStack,
}));
const SetupStack = lazy(async () => ({
  default: (await import('./SetupStack')).SetupStack,
}));
const SignInStack = lazy(async () => ({
  default: (await import('./SignInStack')).SignInStack,
}));

// Metro's inline requires load a module when its export is first read, so only the open flow loads.
const FLOW_GETTERS = {
  listRemoved: () => ListRemovedScreen,
  invitation: () => InvitationStack,
  signIn: () => SignInStack,
  firstSync: () => FirstSyncScreen,
  setup: () => SetupStack,
  alertSetup: () => AlertSetupScreen,
  consumer: () => ConsumerMode,
  caregiver: () => CaregiverStack,
};

function selectFlowName(state: RootState): keyof typeof FLOW_GETTERS {
  if (selectIsListRemoved(state)) {
    return 'listRemoved';
  }
  // In consumer mode a link waits until a caregiver passes the Mode gate.
  if (
    state.runtime.pendingLink?.kind === 'invitation' &&
    !selectModeConsumer(state)
  ) {
    return 'invitation';
  }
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
  // Each team has its own history too, so that no screen keeps an id of the previous team.
  const historyKey = useAppSelector(state =>
    flowName === 'caregiver' ? selectActiveTeam(state)?.id : flowName,
  );
  useRemovedTeamNotice();
  const Flow = FLOW_GETTERS[flowName]();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer key={historyKey} theme={theme}>
      <Flow />
    </NavigationContainer>
  );
}
