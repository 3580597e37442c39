import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '../../components/AppText/AppText';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { FormTextField } from '../../components/FormTextField/FormTextField';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useServices } from '../../context/ServicesContext';
import type { ApiSchemas } from '../../domain/types';
import { useInvitationAcceptance } from '../../hooks/useInvitations';
import { useLinkRequest } from '../../hooks/useLinkRequest';
import { useAppSelector } from '../../redux/hooks';
import { signUpWithInvitation } from '../../services/session/sessionActions';

interface JoinStepProps {
  token: string;
  preview: ApiSchemas['InvitationPreview'];
  onJoined(): void;
}

function AcceptButton({ preview, onJoined }: JoinStepProps): ReactNode {
  const acceptance = useInvitationAcceptance();
  return (
    <>
      <ErrorBanner error={acceptance.error} />
      <Button
        label="Join"
        isLoading={acceptance.isPending}
        onPress={() =>
          acceptance.mutate(preview.invitation, { onSuccess: onJoined })
        }
      />
    </>
  );
}

function SignUpForm({ token, preview, onJoined }: JoinStepProps): ReactNode {
  const services = useServices();
  const { control, handleSubmit } = useForm({
    defaultValues: { display_name: '' },
  });
  const signUp = useMutation({
    mutationFn: (display_name: string) =>
      signUpWithInvitation(services, { token, display_name }),
    onSuccess: onJoined,
  });
  const submitForm = handleSubmit(values => signUp.mutate(values.display_name));
  return (
    <>
      <FormTextField
        control={control}
        name="display_name"
        label="Your name"
        hint={`Your account will use ${preview.invitation.email}.`}
        requiredMessage="Type your name, so the others know who you are."
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={signUp.error} />
      <Button label="Join" isLoading={signUp.isPending} onPress={submitForm} />
    </>
  );
}

function SignInPrompt({ email }: { email: string }): ReactNode {
  const navigation = useNavigation();
  const linkRequest = useLinkRequest();
  return (
    <>
      <AppText color="mutedText" isCentered>
        To join, sign in as {email}.
      </AppText>
      <ErrorBanner error={linkRequest.error} />
      <Button
        icon={Mail}
        label="Send me a sign-in link"
        isLoading={linkRequest.isPending}
        onPress={() =>
          linkRequest.mutate(email, {
            onSuccess: () => navigation.navigate('CheckEmail', { email }),
          })
        }
      />
    </>
  );
}

/** The next step for whoever is using this phone. It never replaces another account or a pairing. */
export function JoinStep(props: JoinStepProps): ReactNode {
  const identity = useAppSelector(state => state.session.identity);
  const isSessionExpired = useAppSelector(
    state => state.runtime.syncErrorCode === 'unauthenticated',
  );
  const { email, inviter_name } = props.preview.invitation;

  if (!identity) {
    return props.preview.has_account ? (
      <SignInPrompt email={email} />
    ) : (
      <SignUpForm {...props} />
    );
  }
  if (identity.kind === 'device') {
    return (
      <Banner
        tone="warning"
        icon={Smartphone}
        message="This phone is paired to someone's list. Open the invitation on your own phone."
      />
    );
  }
  if (identity.profile.email !== email) {
    return (
      <Banner
        tone="warning"
        icon={Info}
        message={`This invitation is for ${email}, but this phone is signed in as ${identity.profile.email}. Sign out first, or ask ${inviter_name} to invite that address.`}
      />
    );
  }
  return isSessionExpired ? (
    <SignInPrompt email={email} />
  ) : (
    <AcceptButton {...props} />
  );
}
