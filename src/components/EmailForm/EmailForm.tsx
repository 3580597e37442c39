import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { useLinkRequest } from '../../hooks/useLinkRequest';
import { getErrorMessage } from '../../services/api/errorMessages';
import { Button } from '../Button/Button';
import { TextField } from '../TextField/TextField';

/** Requests the e-mail with the link and code that verify an address. */
export function EmailForm({
  onSent,
}: {
  onSent(email: string): void;
}): ReactNode {
  const [email, setEmail] = useState('');
  const linkRequest = useLinkRequest();

  function sendLink(): void {
    linkRequest.mutate(email, {
      onSuccess: () => onSent(email.trim().toLowerCase()),
    });
  }

  return (
    <>
      <TextField
        label="E-mail address"
        placeholder="you@example.com"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="send"
        value={email}
        error={
          linkRequest.error ? getErrorMessage(linkRequest.error) : undefined
        }
        onChangeText={setEmail}
        onSubmitEditing={sendLink}
      />
      <Button
        icon={Mail}
        label={linkRequest.isPending ? 'Sending…' : 'Send me a sign-in link'}
        isLoading={linkRequest.isPending}
        onPress={sendLink}
      />
    </>
  );
}
