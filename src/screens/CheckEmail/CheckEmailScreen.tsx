import type { ReactNode } from 'react';
import mailIllustration from '../../../assets/illustrations/mail.png';
import { EmailProofForm } from '../../components/EmailProofForm/EmailProofForm';
import { FormIllustration } from '../../components/Illustration/FormIllustration';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/stack';
import { signInWithProof } from '../../services/session/sessionActions';

export function CheckEmailScreen({
  navigation,
  route,
}: ScreenProps<'CheckEmail'>): ReactNode {
  const services = useServices();
  return (
    <Screen
      header={
        <ScreenHeader title="Check your e-mail" onBack={navigation.goBack} />
      }
    >
      <FormIllustration source={mailIllustration} />
      <EmailProofForm
        email={route.params.email}
        submitLabel="Sign in"
        verifyProof={proof => signInWithProof(services, proof)}
        onVerified={() => navigation.popToTop()}
      />
    </Screen>
  );
}
