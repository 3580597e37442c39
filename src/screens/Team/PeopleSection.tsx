import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/ListRow/ListRow';
import { Screen } from '../../components/Screen/Screen';
import { useAppSelector } from '../../redux/hooks';
import { selectTeamConsumers } from '../../redux/selectors/session';

export function PeopleSection({ header }: { header: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const consumers = useAppSelector(selectTeamConsumers);
  return (
    <Screen header={header}>
      {consumers.map(consumer => (
        <Card key={consumer.id}>
          <ListRow
            title={consumer.display_name}
            leading={<Avatar name={consumer.display_name} />}
            onPress={() =>
              navigation.navigate('ListEditor', { consumerId: consumer.id })
            }
          />
        </Card>
      ))}
    </Screen>
  );
}
