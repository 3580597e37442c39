import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button/Button';
import { Column, Columns } from '../../components/Columns/Columns';
import { DiscardGuard } from '../../components/DiscardGuard/DiscardGuard';
import { ListRow } from '../../components/ListRow/ListRow';
import { NewPinSheet } from '../../components/NewPinSheet/NewPinSheet';
import { PersonForm } from '../../components/PersonForm/PersonForm';
import { PersonPhones } from '../../components/PersonPhones/PersonPhones';
import { RemovePersonButton } from '../../components/RemovePersonButton/RemovePersonButton';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import type { PersonValues } from '../../components/PersonForm/personValues';
import { useConsumer } from '../../context/ConsumerContext';
import { pickChangedFields } from '../../domain/changes';
import type { Consumer } from '../../domain/types';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { ScreenProps } from '../../navigation/stack';
import { useAppDispatch } from '../../redux/hooks';
import { deleteDraft } from '../../redux/slices/draftsSlice';
import { updateConsumer } from '../../redux/thunks/consumers';
import { PresentationFields } from './PresentationFields';

function buildFormValues({
  display_name,
  age_band,
  timezone,
  list_layout,
  voice,
  speech_rate,
}: Consumer): PersonValues {
  return {
    display_name,
    age_band,
    timezone,
    list_layout,
    voice,
    speech_rate,
    pin_hash: '',
  };
}

export function EditPersonScreen({
  navigation,
}: ScreenProps<'EditPerson'>): ReactNode {
  const dispatch = useAppDispatch();
  const consumer = useConsumer();
  const [isChangingPin, setIsChangingPin] = useState(false);
  const [initialValues] = useState(() => buildFormValues(consumer));
  const draftKey = `person:${consumer.id}`;
  const { control, handleSubmit } = useDraftForm(draftKey, initialValues);

  const submitForm = handleSubmit(values => {
    dispatch(
      updateConsumer(
        consumer,
        pickChangedFields(initialValues, {
          ...values,
          display_name: values.display_name.trim(),
        }),
      ),
    );
    dispatch(deleteDraft(draftKey));
    navigation.goBack();
  });

  return (
    <Screen
      width="wide"
      header={
        <ScreenHeader title={consumer.display_name} onBack={navigation.goBack}>
          <Button label="Save" onPress={submitForm} />
        </ScreenHeader>
      }
    >
      <Columns>
        <Column>
          <PersonForm control={control} />
          <SectionHeader title="Talking Pictures" />
          <PresentationFields control={control} />
        </Column>
        <Column>
          <RowGroup>
            <ListRow
              icon={KeyRound}
              title="Change PIN"
              onPress={() => setIsChangingPin(true)}
            />
          </RowGroup>
          <PersonPhones />
          <RemovePersonButton
            onRemoved={() => dispatch(deleteDraft(draftKey))}
          />
        </Column>
      </Columns>
      {isChangingPin && (
        <NewPinSheet
          consumer={consumer}
          onClose={() => setIsChangingPin(false)}
        />
      )}
      <DiscardGuard draftKey={draftKey} />
    </Screen>
  );
}
