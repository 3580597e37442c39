import type { ReactElement, ReactNode } from 'react';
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
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={CaregiverTabs} />
        <Stack.Screen name="AddPerson" component={AddPersonScreen} />
        <Stack.Screen
          name="AddTasks"
          component={AddTasksScreen}
          layout={renderConsumerLayout}
        />
        <Stack.Screen
          name="AttachmentViewer"
          component={AttachmentViewerScreen}
        />
        <Stack.Screen
          name="EditPerson"
          component={EditPersonScreen}
          layout={renderConsumerLayout}
        />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen
          name="ListEditor"
          component={ListEditorScreen}
          layout={renderConsumerLayout}
        />
        <Stack.Screen name="NewTeam" component={NewTeamScreen} />
        <Stack.Screen
          name="PairingCode"
          component={PairingCodeScreen}
          layout={renderConsumerLayout}
        />
        <Stack.Screen
          name="Person"
          component={PersonScreen}
          layout={renderConsumerLayout}
        />
        <Stack.Screen
          name="Preview"
          component={PreviewStack}
          layout={renderConsumerLayout}
        />
        <Stack.Screen
          name="ReportTask"
          component={ReportTaskScreen}
          layout={renderConsumerLayout}
        />
        <Stack.Screen
          name="ReportWeek"
          component={ReportWeekScreen}
          layout={renderConsumerLayout}
        />
        {SETTINGS_SCREENS}
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        <Stack.Screen name="TaskTrial" component={TaskTrialScreen} />
        <Stack.Screen name="ResourceEditor" component={ResourceEditorScreen} />
        {SIGN_IN_SCREENS}
      </Stack.Navigator>
    </TeamContext>
  );
}
