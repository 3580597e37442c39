import type { ReactNode } from 'react';
import { Column, Columns } from '../../components/Columns/Columns';
import { Screen } from '../../components/Screen/Screen';
import { SyncBanner } from '../../components/SyncBanner/SyncBanner';
import { useAppSelector } from '../../redux/hooks';
import { selectCanManagePeople } from '../../redux/selectors/session';
import { MemberList } from './MemberList';
import { PersonList } from './PersonList';
import { SentInvitationList } from './SentInvitationList';
import { TeamActions } from './TeamActions';

export function PeopleSection({ header }: { header: ReactNode }): ReactNode {
  const canInvite = useAppSelector(selectCanManagePeople);
  return (
    <Screen header={header} width="wide">
      <SyncBanner />
      <Columns>
        <Column>
          <MemberList />
          {canInvite && <SentInvitationList />}
        </Column>
        <Column>
          <PersonList />
          <TeamActions />
        </Column>
      </Columns>
    </Screen>
  );
}
