import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useConsumer } from '../../context/ConsumerContext';
import { useAppSelector } from '../../redux/hooks';
import { selectConsumerRows } from '../../redux/selectors/rows';
import { selectCanManagePeople } from '../../redux/selectors/session';
import { Banner } from '../Banner/Banner';
import { ListRow } from '../ListRow/ListRow';
import { PhoneUseSwitch } from '../PhoneUseSwitch/PhoneUseSwitch';
import { RowGroup } from '../RowGroup/RowGroup';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { DeviceCard } from './DeviceCard';

/** The phones of the person in ConsumerContext, and the ways to add one. */
export function PersonPhones(): ReactNode {
  const navigation = useNavigation();
  const consumer = useConsumer();
  const canManage = useAppSelector(selectCanManagePeople);
  const devices = useAppSelector(state =>
    selectConsumerRows(state, 'devices', consumer.id),
  );
  return (
    <>
      <SectionHeader title="Phones" />
      {devices.length === 0 && (
        <Banner
          tone="warning"
          icon={Smartphone}
          message={`No phone is set up, so ${consumer.display_name} gets no alerts.`}
        />
      )}
      {devices.map(device => (
        <DeviceCard key={device.id} device={device} />
      ))}
      {canManage && (
        <RowGroup>
          <ListRow
            icon={Plus}
            title="Pair a phone"
            description="Get a 6-digit code"
            onPress={() =>
              navigation.navigate('PairingCode', { consumerId: consumer.id })
            }
          />
          <PhoneUseSwitch consumer={consumer} />
        </RowGroup>
      )}
    </>
  );
}
