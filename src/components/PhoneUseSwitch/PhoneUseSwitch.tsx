import type { ReactNode } from 'react';
import type { Consumer } from '../../domain/types';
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
  const isOn = useAppSelector(
    state => state.session.phoneUse[consumer.id] ?? false,
  );
  return (
    <SwitchRow
      title={`${consumer.display_name} uses this phone`}
      description={
        isOn
          ? 'Their alerts ring here, and their list opens after 5 minutes without a touch'
          : "Their alerts don't ring here"
      }
      value={isOn}
      onChange={usesPhone =>
        dispatch(changePhoneUse({ consumerId: consumer.id, usesPhone }))
      }
    />
  );
}
