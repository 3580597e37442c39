import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { DigitField } from '../../components/DigitField/DigitField';
import { PIN_DIGITS } from '../../constants/limits';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/formatting';
import {
  MAX_PIN_FAILURES,
  PIN_LOCK_DURATION_MS,
  verifyPin,
} from '../../domain/pin';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsSelf } from '../../hooks/useIsSelf';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPhoneUsers } from '../../redux/selectors/session';
import {
  enterCaregiverMode,
  recordPinFailure,
} from '../../redux/slices/modeSlice';

export function PinSheet({ onClose }: { onClose(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { clock } = useServices().adapters;
  const consumer = useConsumer();
  const isSelf = useIsSelf(consumer);
  const phoneUsers = useAppSelector(selectPhoneUsers);
  const { pinFailureCount, pinLockTime } = useAppSelector(state => state.mode);
  const lockSeconds = useCountdown(pinLockTime, PIN_LOCK_DURATION_MS);
  const isLocked = lockSeconds > 0;
  const [pin, setPin] = useState('');
  const failureText =
    pinFailureCount > 0
      ? `That PIN isn't right. ${formatCount(MAX_PIN_FAILURES - pinFailureCount, 'try', 'tries')} left.`
      : undefined;
  useAnnouncement(isLocked ? 'Too many tries. Wait a minute.' : failureText);

  function handlePinChange(digits: string): void {
    if (digits.length < PIN_DIGITS) {
      setPin(digits);
    } else if (
      phoneUsers.some(({ pin_hash }) => verifyPin(digits, pin_hash ?? ''))
    ) {
      dispatch(enterCaregiverMode(clock.getTime()));
    } else {
      setPin('');
      dispatch(recordPinFailure(clock.getTime()));
    }
  }

  function openForgotPin(): void {
    onClose();
    navigation.navigate('ForgotPin');
  }

  return (
    <BottomSheet
      title={isSelf ? 'Your PIN' : 'Caregiver PIN'}
      isTitleCentered
      onClose={onClose}
    >
      {/* The key remounts the field when the lock ends, which focuses it again. */}
      <DigitField
        key={String(isLocked)}
        label="PIN"
        digitCount={PIN_DIGITS}
        isMasked
        autoFocus={!isLocked}
        isDisabled={isLocked}
        value={pin}
        onChange={handlePinChange}
      />
      {isLocked && (
        <AppText role="timer" color="danger" isCentered>
          {`Too many tries.\nTry again in ${formatCount(lockSeconds, 'second')}.`}
        </AppText>
      )}
      {failureText && (
        <AppText role="alert" color="danger" isCentered>
          {failureText}
        </AppText>
      )}
      <Button variant="text" label="Forgot PIN?" onPress={openForgotPin} />
    </BottomSheet>
  );
}
