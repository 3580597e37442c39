import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';
import { SIGN_IN_CODE_DIGITS } from '../../constants/limits';
import type { ApiSchemas } from '../../domain/types';
import { useLinkRequest } from '../../hooks/useLinkRequest';
import { usePendingLink } from '../../hooks/usePendingLink';
import { getErrorMessage, UserError } from '../../services/api/errorMessages';
import { AppText } from '../AppText/AppText';
import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';
import { ErrorBanner } from '../ErrorBanner/ErrorBanner';
import { TextField } from '../TextField/TextField';

type SignInProof = ApiSchemas['SignInProof'];

interface EmailProofFormProps {
  email: string;
  submitLabel: string;
  verifyProof(proof: SignInProof): Promise<void>;
  onVerified(): void;
}

/** Verifies `email` with the link or the code that EmailForm requested. */
export function EmailProofForm({
  email,
  submitLabel,
  verifyProof,
  onVerified,
}: EmailProofFormProps): ReactNode {
  const [code, setCode] = useState('');
  const linkRequest = useLinkRequest();
  const verification = useMutation({
    async mutationFn(proof: SignInProof) {
      if ('code' in proof && proof.code.length !== SIGN_IN_CODE_DIGITS) {
        throw new UserError(
          `The code in the e-mail has ${SIGN_IN_CODE_DIGITS} digits.`,
        );
      }
      await verifyProof(proof);
    },
  });

  const submitProof = (proof: SignInProof): void =>
    verification.mutate(proof, { onSuccess: onVerified });
  const submitCode = (): void =>
    submitProof({ email, code: code.replace(/\D/g, '') });
  usePendingLink('sign-in', token => submitProof({ token }));

  function resendLink(): void {
    verification.reset();
    linkRequest.mutate(email);
  }

  return (
    <>
      <AppText color="mutedText">
        We sent a link to <AppText variant="label">{email}</AppText>. Open it on
        this phone, or type the code from the e-mail.
      </AppText>
      <TextField
        label="Code from the e-mail"
        autoComplete="one-time-code"
        keyboardType="number-pad"
        value={code}
        error={
          verification.error ? getErrorMessage(verification.error) : undefined
        }
        onChangeText={setCode}
        onSubmitEditing={submitCode}
      />
      <Button
        label={submitLabel}
        isLoading={verification.isPending}
        onPress={submitCode}
      />
      <Button
        variant="text"
        label="Send a new e-mail"
        isLoading={linkRequest.isPending}
        onPress={resendLink}
      />
      {linkRequest.isSuccess && (
        <Banner icon={MailCheck} message="A new e-mail is on its way." />
      )}
      <ErrorBanner error={linkRequest.error} />
    </>
  );
}
