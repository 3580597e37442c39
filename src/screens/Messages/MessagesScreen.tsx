import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { CaregiverPhoneNotice } from '../../components/CaregiverPhoneNotice/CaregiverPhoneNotice';
import { Screen } from '../../components/Screen/Screen';
import { SyncBanner } from '../../components/SyncBanner/SyncBanner';
import { TeamHeader } from '../../components/TeamHeader/TeamHeader';
import { useTeam } from '../../context/TeamContext';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useAppSelector } from '../../redux/hooks';
import { selectIsPairedDevice } from '../../redux/selectors/session';
import { MemberPane } from './MemberPane';
import { MessageThread } from './MessageThread';

export function MessagesScreen(): ReactNode {
  const team = useTeam();
  const isPairedDevice = useAppSelector(selectIsPairedDevice);
  const { isWide } = useScreenShape();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  if (isPairedDevice) {
    return (
      <CaregiverPhoneNotice
        title="Messages"
        message="Sign in to Steplark there to read and send the team's messages."
      />
    );
  }
  return (
    <Screen
      scrolling="custom"
      width="wide"
      sidePane={
        isWide && (
          <>
            <SyncBanner />
            <MemberPane />
          </>
        )
      }
      header={
        <>
          <TeamHeader overline={team.name} title="Messages" />
          {!isWide && !isKeyboardVisible && <SyncBanner />}
        </>
      }
    >
      <MessageThread key={team.id} teamId={team.id} />
    </Screen>
  );
}
