import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TeamContext } from '../context/TeamContext';
import { useAppSelector } from '../redux/hooks';
import { selectActiveTeam } from '../redux/selectors/session';
import { AddPersonScreen } from '../screens/AddPerson/AddPersonScreen';
import { AttachmentViewerScreen } from '../screens/AttachmentViewer/AttachmentViewerScreen';
import { EditPersonScreen } from '../screens/EditPerson/EditPersonScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { InviteScreen } from '../screens/Invite/InviteScreen';
import { AddTasksScreen } from '../screens/Library/AddTasksScreen';
import { ListEditorScreen } from '../screens/ListEditor/ListEditorScreen';
import { NewTeamScreen } from '../screens/NewTeam/NewTeamScreen';
import { PairingCodeScreen } from '../screens/PairingCode/PairingCodeScreen';
import { ReportTaskScreen } from '../screens/ReportTask/ReportTaskScreen';
import { ReportWeekScreen } from '../screens/ReportWeek/ReportWeekScreen';
import { PersonScreen } from '../screens/Person/PersonScreen';
import { TaskEditorScreen } from '../screens/TaskEditor/TaskEditorScreen';
import { TaskTrialScreen } from '../screens/TaskEditor/TaskTrialScreen';
import { ResourceEditorScreen } from '../screens/ResourceEditor/ResourceEditorScreen';
import { CaregiverTabs } from './CaregiverTabs';
import { ConsumerBoundary } from './ConsumerBoundary';
import { PreviewStack } from './PreviewStack';
import { SETTINGS_SCREENS } from './settingsScreens';
import { SIGN_IN_SCREENS } from './SignInStack';
import { Stack, useStackOptions } from './stack';

function renderConsumerLayout({
  route,
  children,
}: {
  route: { params: { consumerId: string } };
  children: ReactNode;
}): ReactElement {
  return (
    <ConsumerBoundary consumerId={route.params.consumerId}>
      {children}
    </ConsumerBoundary>
  );
}

export function CaregiverStack(): ReactNode {
  const stackOptions = useStackOptions();
  const team = useAppSelector(selectActiveTeam);
  if (!team) {
    return null;
  }
  return (
    <TeamContext value={team}>
      {/* Only caregiver screens have gestures, so a person's start does not load the library. */}
      <GestureHandlerRootView>
        <Stack.Navigator screenOptions={stackOptions}>
          <Stack.Screen name="Tabs" getComponent={() => CaregiverTabs} />
          <Stack.Screen name="AddPerson" getComponent={() => AddPersonScreen} />
          <Stack.Screen
            name="AddTasks"
            getComponent={() => AddTasksScreen}
            layout={renderConsumerLayout}
          />
          <Stack.Screen
            name="AttachmentViewer"
            getComponent={() => AttachmentViewerScreen}
          />
          <Stack.Screen
            name="EditPerson"
            getComponent={() => EditPersonScreen}
            layout={renderConsumerLayout}
          />
          <Stack.Screen name="History" getComponent={() => HistoryScreen} />
          <Stack.Screen
            name="Invite"
            getComponent={() => InviteScreen}
            layout={({ route, children }) => (
              <TeamContext value={route.params?.team ?? team}>
                {children}
              </TeamContext>
            )}
          />
          <Stack.Screen
            name="ListEditor"
            getComponent={() => ListEditorScreen}
            layout={renderConsumerLayout}
          />
          <Stack.Screen name="NewTeam" getComponent={() => NewTeamScreen} />
          <Stack.Screen
            name="PairingCode"
            getComponent={() => PairingCodeScreen}
            layout={renderConsumerLayout}
          />
          <Stack.Screen
            name="Person"
            getComponent={() => PersonScreen}
            layout={renderConsumerLayout}
          />
          <Stack.Screen
            name="Preview"
            getComponent={() => PreviewStack}
            layout={renderConsumerLayout}
          />
          <Stack.Screen
            name="ReportTask"
            getComponent={() => ReportTaskScreen}
            layout={renderConsumerLayout}
          />
          <Stack.Screen
            name="ReportWeek"
            getComponent={() => ReportWeekScreen}
            layout={renderConsumerLayout}
          />
          {SETTINGS_SCREENS}
          <Stack.Screen
            name="TaskEditor"
            getComponent={() => TaskEditorScreen}
          />
          <Stack.Screen name="TaskTrial" getComponent={() => TaskTrialScreen} />
          <Stack.Screen
            name="ResourceEditor"
            getComponent={() => ResourceEditorScreen}
          />
          {SIGN_IN_SCREENS}
        </Stack.Navigator>
      </GestureHandlerRootView>
    </TeamContext>
  );
}
