import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { DisplayNameSheet } from '../../components/DisplayNameSheet/DisplayNameSheet';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { ROLES } from '../../constants/roles';
import { useAppSelector } from '../../redux/hooks';
import {
  selectCanManagePeople,
  selectOwnMembership,
} from '../../redux/selectors/session';
import { selectTeamMembers } from '../../redux/selectors/teams';
import { MemberSheet } from './MemberSheet';

export function MemberList(): ReactNode {
  const navigation = useNavigation();
  const members = useAppSelector(selectTeamMembers);
  const ownMembership = useAppSelector(selectOwnMembership);
  const canInvite = useAppSelector(selectCanManagePeople);
  const [openMemberId, setOpenMemberId] = useState<string | null>(null);
  const openMember = members.find(member => member.id === openMemberId);
  const isOwner = ownMembership?.role === 'owner';
  const closeSheet = (): void => setOpenMemberId(null);

  return (
    <>
      <SectionHeader title="Members">
        {canInvite && (
          <Button
            variant="text"
            icon={Plus}
            label="Invite"
            onPress={() => navigation.navigate('Invite')}
          />
        )}
      </SectionHeader>
      <RowGroup>
        {members.map(member => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.display_name} size={44} />}
            title={
              member === ownMembership
                ? `${member.display_name} (you)`
                : member.display_name
            }
            description={ROLES[member.role].label}
            onPress={
              isOwner || member === ownMembership
                ? () => setOpenMemberId(member.id)
                : undefined
            }
          />
        ))}
      </RowGroup>
      {openMember &&
        (openMember === ownMembership ? (
          <DisplayNameSheet onClose={closeSheet} />
        ) : (
          isOwner && <MemberSheet member={openMember} onClose={closeSheet} />
        ))}
    </>
  );
}
