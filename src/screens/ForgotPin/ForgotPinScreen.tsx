import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Column, Columns } from '../../components/Columns/Columns';
import { EmailForm } from '../../components/EmailForm/EmailForm';
import { EmailProofForm } from '../../components/EmailProofForm/EmailProofForm';
import { NewPinSheet } from '../../components/NewPinSheet/NewPinSheet';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { CaregiverScope } from '../../context/CaregiverScope';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import { useIsSelf } from '../../hooks/useIsSelf';
import { useScreenShape } from '../../hooks/useScreenShape';
import type { ScreenProps } from '../../navigation/stack';
import { useAppDispatch } from '../../redux/hooks';
import { enterCaregiverMode } from '../../redux/slices/modeSlice';
import { RemoteResetCard } from './RemoteResetCard';

export function ForgotPinScreen({
  navigation,
}: ScreenProps<'ForgotPin'>): ReactNode {
  const dispatch = useAppDispatch();
  const { adapters, api } = useServices();
  const consumer = useConsumer();
  const isSelf = useIsSelf(consumer);
  const { isLandscapePhone } = useScreenShape();
  const [email, setEmail] = useState<string | null>(null);
  const [isVerified, setIsVerified] = useState(false);

  return (
    <CaregiverScope>
      <Screen
        width={isLandscapePhone ? 'wide' : 'narrow'}
        header={
          <ScreenHeader title="Forgot the PIN?" onBack={navigation.goBack} />
        }
      >
        <Columns>
          {!isSelf && (
            <Column>
              <RemoteResetCard name={consumer.display_name} />
            </Column>
          )}
          <Column>
            {!isSelf && <SectionHeader title="Or reset it here" />}
            {email ? (
              <EmailProofForm
                email={email}
                submitLabel="Continue"
                verifyProof={proof =>
                  api.sendRequest('post', '/auth/verify-caregiver', {
                    body: { consumer_id: consumer.id, proof },
                  })
                }
                onVerified={() => setIsVerified(true)}
              />
            ) : (
              <>
                <AppText color="mutedText">
                  Use the address that you sign in with.
                </AppText>
                <EmailForm onSent={setEmail} />
              </>
            )}
          </Column>
        </Columns>
        {isVerified && (
          <NewPinSheet
            consumer={consumer}
            onClose={() =>
              dispatch(enterCaregiverMode(adapters.clock.getTime()))
            }
          />
        )}
      </Screen>
    </CaregiverScope>
  );
}
