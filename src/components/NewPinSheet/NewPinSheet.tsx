import { type ReactNode, useState } from 'react';
import { PIN_DIGITS } from '../../constants/limits';
import { hashPin } from '../../domain/pin';
import type { Consumer } from '../../domain/types';
import { useIsSelf } from '../../hooks/useIsSelf';
import { useAppDispatch } from '../../redux/hooks';
import { updateConsumer } from '../../redux/thunks/consumers';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { DigitField } from '../DigitField/DigitField';
import { showToast } from '../ToastHost/showToast';

interface NewPinSheetProps {
  consumer: Consumer;
  onClose(): void;
}

export function NewPinSheet({
  consumer,
  onClose,
}: NewPinSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const isSelf = useIsSelf(consumer);
  const [pin, setPin] = useState('');

  function savePin(): void {
    dispatch(updateConsumer(consumer, { pin_hash: hashPin(pin) }));
    showToast('PIN changed');
    onClose();
  }

  return (
    <BottomSheet
      title={isSelf ? 'Your new PIN' : `New PIN for ${consumer.display_name}`}
      isTitleCentered
      onClose={onClose}
      footer={
        <Button
          label="Save PIN"
          disabled={pin.length < PIN_DIGITS}
          onPress={savePin}
        />
      }
    >
      <DigitField
        label="New PIN"
        digitCount={PIN_DIGITS}
        autoFocus
        value={pin}
        onChange={setPin}
      />
    </BottomSheet>
  );
}
