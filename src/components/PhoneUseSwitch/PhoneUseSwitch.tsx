import type { ReactNode } from 'react';
import type { Consumer } from '../../domain/types';
import { useIsSelf } from '../../hooks/useIsSelf';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { changePhoneUse } from '../../redux/thunks/mode';
import { SwitchRow } from '../SwitchRow/SwitchRow';

/** Changes the answer to "Will <name> use this phone?". It is for a signed-in member who may edit. */
export function PhoneUseSwitch({
  consumer,
}: {
  consumer: Consumer;
}): ReactNode {
  const dispatch = useAppDispatch();
  const isSelf = useIsSelf(consumer);
  const isOn = useAppSelector(
    state => state.session.phoneUse[consumer.id] ?? false,
  );
  return (
    <SwitchRow
      title={
        isSelf
          ? 'You use this phone'
          : `${consumer.display_name} uses this phone`
      }
      description={
        isOn
          ? 'Alerts ring here, and the list opens after 5 minutes without a touch'
          : "Alerts don't ring here"
      }
      value={isOn}
      onChange={usesPhone =>
        dispatch(changePhoneUse({ consumerId: consumer.id, usesPhone }))
      }
    />
  );
}
