import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { MemberList } from '../Team/MemberList';

/** Shows who reads the thread. */
export function MemberPane(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <MemberList />
      <RowGroup>
        <ListRow
          icon={FolderOpen}
          title="Resources"
          description="Contacts and documents"
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Team',
              params: { section: 'Resources' },
            })
          }
        />
      </RowGroup>
    </>
  );
}
