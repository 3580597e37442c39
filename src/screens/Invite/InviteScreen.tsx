import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { Field } from '../../components/Field/Field';
import { RolePicker } from '../../components/RolePicker/RolePicker';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { TextField } from '../../components/TextField/TextField';
import { useTeam } from '../../context/TeamContext';
import type { AssignableRole } from '../../domain/types';
import { useInvitationSending } from '../../hooks/useInvitations';
import type { ScreenProps } from '../../navigation/stack';
import { getErrorMessage } from '../../services/api/errorMessages';
import { RequestError } from '../../services/api/requestError';

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactNode {
  const team = useTeam();
  const sending = useInvitationSending();
  const [email, setEmail] = useState('');
  const [role, setRole] = useState<AssignableRole>(
    team.kind === 'work' ? 'coach' : 'caregiver',
  );
  const isEmailError =
    sending.error instanceof RequestError &&
    ['invalid_email', 'already_member'].includes(sending.error.code);

  return (
    <Screen
      header={
        <ScreenHeader
          title={`Invite to ${team.name}`}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {!isEmailError && <ErrorBanner error={sending.error} />}
          <Button
            icon={Send}
            label="Send invitation"
            isLoading={sending.isPending}
            onPress={() =>
              sending.mutate({ email, role }, { onSuccess: navigation.goBack })
            }
          />
        </>
      }
    >
      <TextField
        label="Their e-mail address"
        placeholder="name@example.com"
        hint="They get a link that works for 7 days."
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
        value={email}
        error={isEmailError ? getErrorMessage(sending.error) : undefined}
        onChangeText={setEmail}
      />
      <Field label="Their role">
        <Card>
          <RolePicker value={role} onChange={setRole} />
        </Card>
      </Field>
      <AppText variant="caption" color="mutedText" isCentered>
        The people you support don't need an invitation. Add them under People,
        then pair their phone.
      </AppText>
    </Screen>
  );
}
