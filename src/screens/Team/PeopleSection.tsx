import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/Screen/Screen';
import { SyncBanner } from '../../components/SyncBanner/SyncBanner';
import { useAppSelector } from '../../redux/hooks';
import { selectCanManagePeople } from '../../redux/selectors/session';
import { MemberList } from './MemberList';
import { PersonList } from './PersonList';
import { SentInvitationList } from './SentInvitationList';
import { TeamActions } from './TeamActions';
import { useStyles } from './PeopleSection.styles';

export function PeopleSection({ header }: { header: ReactNode }): ReactNode {
  const styles = useStyles();
  const canInvite = useAppSelector(selectCanManagePeople);
  return (
    <Screen header={header} width="wide">
      <SyncBanner />
      <View style={styles.columns}>
        <View style={styles.column}>
          <MemberList />
          {canInvite && <SentInvitationList />}
        </View>
        <View style={styles.column}>
          <PersonList />
          <TeamActions />
        </View>
      </View>
    </Screen>
  );
}
