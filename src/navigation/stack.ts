import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useMotion } from '../context/MotionContext';
import type { TaskEditorParams } from '../domain/taskDraft';
import type { Attachment, Task, Team } from '../domain/types';
import type { DayItem } from '../redux/selectors/day';

export type TeamSectionName = 'Today' | 'People' | 'Resources';

export type TabParams = {
  Home: undefined;
  Library: undefined;
  Reports: undefined;
  Messages: undefined;
  Team: { section?: TeamSectionName } | undefined;
};

/** The parameters of every screen. Each stack registers the screens that it allows. */
export type StackParams = {
  // Signing in and setting up
  CheckEmail: { email: string };
  Invitation: undefined;
  NewTeam: undefined;
  Pairing: undefined;
  RoleChoice: undefined;
  SelfSetup: undefined;
  SignIn: undefined;

  // Settings
  Credits: undefined;
  DeleteAccount: undefined;
  Licenses: undefined;
  MissedItemEmails: undefined;
  NotificationCheck: undefined;
  Privacy: undefined;
  Settings: undefined;

  // Consumer mode
  ForgotPin: undefined;
  SelfSelect: undefined;
  StepPlayer: { dayItem: DayItem; firstPage: 'task' | 'step' };
  TalkingPictures: undefined;

  // Caregiver mode
  AddPerson: undefined;
  AddTasks: { consumerId: string };
  AttachmentViewer: { attachment: Attachment };
  EditPerson: { consumerId: string };
  FailedChanges: undefined;
  History: { consumerId?: string } | undefined;
  /** Without `team`, the invitation is to the active team. */
  Invite: { team: Team } | undefined;
  ListEditor: { consumerId: string };
  PairingCode: { consumerId: string };
  Person: { consumerId: string };
  Preview: { consumerId: string };
  ReportTask: { consumerId: string; taskId: string; weekCount: number };
  ReportWeek: { consumerId: string; weekStart: string };
  TaskEditor: TaskEditorParams;
  TaskTrial: { task: Task };
  ResourceEditor: { resourceId: string } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export const Stack = createNativeStackNavigator<StackParams>();

export function useStackOptions(): NativeStackNavigationOptions {
  const { isReduced } = useMotion();
  return { headerShown: false, animation: isReduced ? 'none' : 'default' };
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It types useNavigation.
    interface RootParamList extends StackParams {}
  }
}
