import type { ReactNode } from 'react';
import { Button } from '../../components/Button/Button';
import { DiscardGuard } from '../../components/DiscardGuard/DiscardGuard';
import { PersonForm } from '../../components/PersonForm/PersonForm';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { NewPinField } from '../../components/PersonForm/NewPinField';
import { buildNewPersonValues } from '../../components/PersonForm/personValues';
import { useTeam } from '../../context/TeamContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { ScreenProps } from '../../navigation/stack';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { deleteDraft } from '../../redux/slices/draftsSlice';
import { createConsumer } from '../../redux/thunks/consumers';

const DRAFT_KEY = 'new-person';

export function AddPersonScreen({
  navigation,
}: ScreenProps<'AddPerson'>): ReactNode {
  const dispatch = useAppDispatch();
  const team = useTeam();
  const timeZone = useAppSelector(state => state.runtime.timeZone);
  const { control, handleSubmit } = useDraftForm(
    DRAFT_KEY,
    buildNewPersonValues(timeZone),
  );

  const submitForm = handleSubmit(values => {
    // Validation is asynchronous, so a double tap submits twice.
    if (!navigation.isFocused()) {
      return;
    }
    const consumerId = dispatch(
      createConsumer(team.id, {
        ...values,
        display_name: values.display_name.trim(),
      }),
    );
    dispatch(deleteDraft(DRAFT_KEY));
    navigation.replace('ListEditor', { consumerId });
  });

  return (
    <Screen
      header={<ScreenHeader title="Add a person" onBack={navigation.goBack} />}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <PersonForm control={control} />
      <NewPinField label="Caregiver PIN" control={control} />
      <DiscardGuard draftKey={DRAFT_KEY} />
    </Screen>
  );
}
