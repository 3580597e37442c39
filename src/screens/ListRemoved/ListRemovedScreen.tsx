import { type ReactNode, useState } from 'react';
import restIllustration from '../../../assets/illustrations/rest.png';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { SignOutSheet } from '../../components/SignOutSheet/SignOutSheet';
import { ThemeProvider } from '../../context/ThemeContext';

/** No PIN is left to check, so caregiver screens require a new sign-in. */
export function ListRemovedScreen(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      footer={
        <Button
          variant="text"
          label="I'm a caregiver"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ThemeProvider audience="consumer">
        <EmptyState
          illustration={restIllustration}
          title="Your list isn't on this phone any more"
          message="Its alerts have stopped. Ask someone who helps you."
        />
      </ThemeProvider>
      {isConfirming && (
        <SignOutSheet
          title="Sign in again?"
          message="The PIN went with the list. To use Steplark on this phone, sign out and then sign in again."
          confirmLabel="Sign out"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
