import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton/IconButton';
import { useAppSelector } from '../../redux/hooks';
import { selectCanManagePeople } from '../../redux/selectors/session';

export function InviteButton(): ReactNode {
  const navigation = useNavigation();
  const canInvite = useAppSelector(selectCanManagePeople);
  return (
    canInvite && (
      <IconButton
        icon={UserPlus}
        label="Invite someone"
        onPress={() => navigation.navigate('Invite')}
      />
    )
  );
}
