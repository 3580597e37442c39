import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import phoneIllustration from '../../../assets/illustrations/phone.png';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { DigitField } from '../../components/DigitField/DigitField';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { FormIllustration } from '../../components/Illustration/FormIllustration';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { PAIRING_CODE_DIGITS } from '../../constants/limits';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/stack';
import { pairDevice } from '../../services/session/sessionActions';

export function PairingScreen({
  navigation,
}: ScreenProps<'Pairing'>): ReactNode {
  const services = useServices();
  const [code, setCode] = useState('');
  const pairing = useMutation({
    mutationFn: (digits: string) => pairDevice(services, digits),
  });

  function handleCodeChange(digits: string): void {
    if (pairing.isPending) {
      return;
    }
    setCode(digits);
    if (digits.length === PAIRING_CODE_DIGITS) {
      pairing.mutate(digits, { onSuccess: () => navigation.popToTop() });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Pair this phone" onBack={navigation.goBack} />
      }
    >
      <FormIllustration source={phoneIllustration} />
      <AppText color="mutedText" isCentered>
        On the caregiver's phone, open the person and tap “Pair a phone”. Then
        type the 6 digits here.
      </AppText>
      <DigitField
        label="Pairing code"
        digitCount={PAIRING_CODE_DIGITS}
        autoFocus
        value={code}
        onChange={handleCodeChange}
      />
      <ErrorBanner error={pairing.error} />
      <Button
        label={pairing.isError ? 'Try again' : 'Pair'}
        disabled={code.length < PAIRING_CODE_DIGITS}
        isLoading={pairing.isPending}
        onPress={() => handleCodeChange(code)}
      />
    </Screen>
  );
}
