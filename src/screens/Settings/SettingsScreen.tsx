import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { version } from '../../../package.json';
import { AppIcon } from '../../components/AppIcon/AppIcon';
import { Column, Columns } from '../../components/Columns/Columns';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { selectIsPairedDevice } from '../../redux/selectors/session';
import { AlertGroup } from './AlertGroup';
import { AppearanceGroup } from './AppearanceGroup';
import { IdentityCard } from './IdentityCard';
import { PeopleGroup } from './PeopleGroup';
import { SignOutRow } from './SignOutRow';
import { SyncGroup } from './SyncGroup';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactNode {
  const isPairedDevice = useAppSelector(selectIsPairedDevice);
  return (
    <Screen
      width="wide"
      header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}
    >
      <IdentityCard />
      <Columns>
        <Column>
          <AlertGroup />
          <PeopleGroup />
          <AppearanceGroup />
        </Column>
        <Column>
          <SyncGroup />
          <RowGroup title="About">
            <ListRow
              icon={ShieldCheck}
              title="Your data"
              description="What is kept, and who sees it"
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon={Heart}
              title="Credits"
              onPress={() => navigation.navigate('Credits')}
            />
            <ListRow
              leading={<AppIcon size={44} />}
              title="Steplark"
              description={`Version ${version}`}
            />
          </RowGroup>
          <RowGroup title={isPairedDevice ? 'This phone' : 'Account'}>
            <SignOutRow />
            {!isPairedDevice && (
              <ListRow
                icon={Trash}
                title="Delete account"
                isDestructive
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            )}
          </RowGroup>
        </Column>
      </Columns>
    </Screen>
  );
}
