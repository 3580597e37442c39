import ListChecks from 'lucide-react-native/icons/list-checks';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { Column, Columns } from '../../components/Columns/Columns';
import { ListRow } from '../../components/ListRow/ListRow';
import { PersonPhones } from '../../components/PersonPhones/PersonPhones';
import { RemovePersonButton } from '../../components/RemovePersonButton/RemovePersonButton';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SyncBanner } from '../../components/SyncBanner/SyncBanner';
import { useConsumer } from '../../context/ConsumerContext';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { selectCanEdit } from '../../redux/selectors/session';

export function PersonScreen({
  navigation,
  route,
}: ScreenProps<'Person'>): ReactNode {
  const consumer = useConsumer();
  const canEdit = useAppSelector(selectCanEdit);
  return (
    <Screen
      width="wide"
      header={
        <ScreenHeader title={consumer.display_name} onBack={navigation.goBack}>
          <Avatar name={consumer.display_name} />
        </ScreenHeader>
      }
    >
      <SyncBanner />
      <Columns>
        <Column>
          <SectionHeader title="Talking Pictures" />
          <RowGroup>
            <ListRow
              icon={ListChecks}
              title="List"
              description="Tasks and their times"
              onPress={() => navigation.navigate('ListEditor', route.params)}
            />
            {canEdit && (
              <ListRow
                icon={SlidersHorizontal}
                title="Settings"
                description="Name, voice and PIN"
                onPress={() => navigation.navigate('EditPerson', route.params)}
              />
            )}
          </RowGroup>
        </Column>
        <Column>
          <PersonPhones />
          <RemovePersonButton />
        </Column>
      </Columns>
    </Screen>
  );
}
