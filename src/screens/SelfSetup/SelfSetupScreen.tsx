import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { PersonForm } from '../../components/PersonForm/PersonForm';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { NewPinField } from '../../components/PersonForm/NewPinField';
import { buildNewPersonValues } from '../../components/PersonForm/personValues';
import { useTeamCreation } from '../../hooks/useTeamCreation';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { selectOwnConsumerId } from '../../redux/selectors/self';
import { createConsumer } from '../../redux/thunks/consumers';
import { changePhoneUse } from '../../redux/thunks/mode';

export function SelfSetupScreen({
  navigation,
}: ScreenProps<'SelfSetup'>): ReactNode {
  const { dispatch, getState } = useAppStore();
  const creation = useTeamCreation();
  const timeZone = useAppSelector(state => state.runtime.timeZone);
  const { control, handleSubmit } = useForm({
    defaultValues: buildNewPersonValues(timeZone),
  });

  const submitForm = handleSubmit(values =>
    creation.mutate({
      name: 'My team',
      kind: 'family',
      ownName: values.display_name,
      onCreated(teamId) {
        const consumerId = dispatch(
          createConsumer(
            teamId,
            {
              ...values,
              display_name: values.display_name.trim(),
            },
            selectOwnConsumerId(getState(), teamId),
          ),
        );
        dispatch(changePhoneUse({ consumerId, usesPhone: true }));
      },
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title="About you" onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorBanner error={creation.error} />
          <Button
            label="Continue"
            isLoading={creation.isPending || creation.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <PersonForm control={control} />
      <NewPinField label="Your PIN" control={control} />
    </Screen>
  );
}
