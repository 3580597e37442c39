import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { DismissButton } from '../../components/BottomSheet/DismissButton';
import { ListRow } from '../../components/ListRow/ListRow';
import { PhoneUseSwitch } from '../../components/PhoneUseSwitch/PhoneUseSwitch';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { useAppSelector } from '../../redux/hooks';
import {
  selectEditableConsumers,
  selectPhoneUserList,
} from '../../redux/selectors/consumers';
import { selectIsPairedDevice } from '../../redux/selectors/session';
import { ChangePinSheet } from './ChangePinSheet';

export function PeopleGroup(): ReactNode {
  const consumers = useAppSelector(selectEditableConsumers);
  const phoneUserList = useAppSelector(selectPhoneUserList);
  const isPairedDevice = useAppSelector(selectIsPairedDevice);
  const [openSheet, setOpenSheet] = useState<'pin' | 'phoneUse' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (consumers.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup title="Talking Pictures">
        <ListRow
          icon={KeyRound}
          title="Change PIN"
          description="It opens caregiver mode"
          onPress={() => setOpenSheet('pin')}
        />
        {!isPairedDevice && (
          <ListRow
            icon={Smartphone}
            title="Who uses this phone"
            description={
              phoneUserList
                ? `Alerts ring here for ${phoneUserList}`
                : 'Only you, as a caregiver'
            }
            onPress={() => setOpenSheet('phoneUse')}
          />
        )}
      </RowGroup>
      {openSheet === 'pin' && (
        <ChangePinSheet consumers={consumers} onClose={closeSheet} />
      )}
      {openSheet === 'phoneUse' && (
        <BottomSheet
          title="Who uses this phone?"
          onClose={closeSheet}
          footer={<DismissButton label="Done" />}
        >
          {consumers.map(consumer => (
            <PhoneUseSwitch key={consumer.id} consumer={consumer} />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
