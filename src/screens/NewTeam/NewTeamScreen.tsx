import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import supportIllustration from '../../../assets/illustrations/support.png';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ChipField } from '../../components/ChipField/ChipField';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { FormTextField } from '../../components/FormTextField/FormTextField';
import { FormIllustration } from '../../components/Illustration/FormIllustration';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { TEAM_KIND_OPTIONS } from '../../constants/options';
import type { Team } from '../../domain/types';
import { useTeamCreation } from '../../hooks/useTeamCreation';
import type { ScreenProps } from '../../navigation/stack';
import { useAppStore } from '../../redux/hooks';
import { selectHasDefaultName } from '../../redux/selectors/self';

const NAME_PLACEHOLDERS: Record<Team['kind'], string> = {
  family: 'Our family',
  school: 'Room 12',
  work: 'Morning crew',
};

export function NewTeamScreen({
  navigation,
}: ScreenProps<'NewTeam'>): ReactNode {
  const creation = useTeamCreation();
  const store = useAppStore();
  const [asksOwnName] = useState(() => selectHasDefaultName(store.getState()));
  const { control, handleSubmit } = useForm<
    Pick<Team, 'name' | 'kind'> & { ownName: string }
  >({
    defaultValues: { name: '', kind: 'family', ownName: '' },
  });
  const kind = useController({ control, name: 'kind' }).field;
  const submitForm = handleSubmit(values => creation.mutate(values));

  return (
    <Screen
      header={<ScreenHeader title="New team" onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorBanner error={creation.error} />
          <Button
            label="Create team"
            isLoading={creation.isPending || creation.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormIllustration source={supportIllustration} />
      <AppText color="mutedText">
        A team is the people you support, and everyone who helps them.
      </AppText>
      <ChipField
        label="Kind of team"
        options={TEAM_KIND_OPTIONS}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        placeholder={NAME_PLACEHOLDERS[kind.value]}
        requiredMessage="Give the team a name."
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        onSubmitEditing={() => submitForm()}
      />
      {asksOwnName && (
        <FormTextField
          control={control}
          name="ownName"
          label="Your name"
          hint="Other members see it on your messages and invitations."
          requiredMessage="Type your name."
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          onSubmitEditing={() => submitForm()}
        />
      )}
    </Screen>
  );
}
