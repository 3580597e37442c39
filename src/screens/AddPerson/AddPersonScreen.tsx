import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { DiscardGuard } from '../../components/DiscardGuard/DiscardGuard';
import { PersonForm } from '../../components/PersonForm/PersonForm';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { NewPinField } from '../../components/PersonForm/NewPinField';
import {
  buildNewPersonValues,
  type PersonValues,
} from '../../components/PersonForm/personValues';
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
  const [addedName, setAddedName] = useState<string | null>(null);
  const { control, getValues, handleSubmit, resetField, setFocus } =
    useDraftForm(DRAFT_KEY, buildNewPersonValues(timeZone));

  /** Returns the id of the new consumer. */
  function savePerson(values: PersonValues): string {
    const consumerId = dispatch(
      createConsumer(team.id, {
        ...values,
        display_name: values.display_name.trim(),
      }),
    );
    dispatch(deleteDraft(DRAFT_KEY));
    return consumerId;
  }

  /** Validation is asynchronous, so a double tap submits twice. The first submission closes the screen or clears the name. */
  function submitOnce(
    onValid: (values: PersonValues) => void,
  ): () => Promise<void> {
    return handleSubmit(values => {
      if (navigation.isFocused() && getValues('display_name') !== '') {
        onValid(values);
      }
    });
  }

  const saveAndOpenList = submitOnce(values =>
    navigation.replace('ListEditor', { consumerId: savePerson(values) }),
  );

  const saveAndClearName = submitOnce(values => {
    // Clearing the name stores a draft, which savePerson then deletes.
    resetField('display_name', { defaultValue: '' });
    savePerson(values);
    setAddedName(values.display_name.trim());
    setFocus('display_name');
  });

  return (
    <Screen
      header={<ScreenHeader title="Add a person" onBack={navigation.goBack} />}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label="Save, add another"
            onPress={saveAndClearName}
          />
          <Button label="Save" onPress={saveAndOpenList} />
        </ButtonRow>
      }
    >
      {addedName !== null && (
        <Banner
          icon={Check}
          message={`${addedName} was added. The next person starts with the same age, time zone and PIN.`}
        />
      )}
      <PersonForm control={control} />
      <NewPinField label="Caregiver PIN" control={control} />
      <DiscardGuard draftKey={DRAFT_KEY} />
    </Screen>
  );
}
