import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { formatCount } from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import { useDeviceProblems } from '../../hooks/useDeviceProblems';
import { useAppSelector } from '../../redux/hooks';
import { selectConsumerRows } from '../../redux/selectors/rows';
import {
  selectCanManagePeople,
  selectTeamConsumers,
} from '../../redux/selectors/session';

function PersonRow({ consumer }: { consumer: Consumer }): ReactNode {
  const navigation = useNavigation();
  const devices = useAppSelector(state =>
    selectConsumerRows(state, 'devices', consumer.id),
  );
  const [problem] = useDeviceProblems(consumer);
  return (
    <ListRow
      leading={<Avatar name={consumer.display_name} size={44} />}
      title={consumer.display_name}
      description={
        problem?.message ??
        `Alerts are on · ${formatCount(devices.length, 'phone')}`
      }
      trailing={problem && <Icon icon={TriangleAlert} color="onWarningTint" />}
      onPress={() => navigation.navigate('Person', { consumerId: consumer.id })}
    />
  );
}

export function PersonList(): ReactNode {
  const navigation = useNavigation();
  const consumers = useAppSelector(selectTeamConsumers);
  const canAddPeople = useAppSelector(selectCanManagePeople);
  return (
    <>
      <SectionHeader title="People and phones">
        {canAddPeople && (
          <Button
            variant="text"
            icon={Plus}
            label="Add"
            aria-label="Add person"
            onPress={() => navigation.navigate('AddPerson')}
          />
        )}
      </SectionHeader>
      <RowGroup>
        {consumers.map(consumer => (
          <PersonRow key={consumer.id} consumer={consumer} />
        ))}
        {consumers.length === 0 && (
          <AppText color="mutedText">
            The people you support show here once they're added.
          </AppText>
        )}
      </RowGroup>
    </>
  );
}
