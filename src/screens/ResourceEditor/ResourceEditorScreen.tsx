import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { DiscardGuard } from '../../components/DiscardGuard/DiscardGuard';
import { FormTextField } from '../../components/FormTextField/FormTextField';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import { useTeam } from '../../context/TeamContext';
import { generateId } from '../../domain/ids';
import type { Fields } from '../../domain/types';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { ScreenProps } from '../../navigation/stack';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectRow } from '../../redux/selectors/rows';
import { deleteDraft } from '../../redux/slices/draftsSlice';
import { saveResource } from '../../redux/thunks/resources';
import { FileField } from './FileField';

export function ResourceEditorScreen({
  navigation,
  route,
}: ScreenProps<'ResourceEditor'>): ReactNode {
  const resourceId = route.params?.resourceId;
  const dispatch = useAppDispatch();
  const team = useTeam();
  const resource = useAppSelector(state =>
    selectRow(state, 'resources', resourceId),
  );
  const [rowKey] = useState(() => ({
    id: resourceId ?? generateId(),
    team_id: team.id,
  }));
  const [initialValues] = useState<Fields<'resources'>>({
    title: resource?.title ?? '',
    note: resource?.note ?? '',
    file: resource?.file ?? null,
  });
  const draftKey = `resource:${resourceId ?? rowKey.team_id}`;
  const { control, handleSubmit } = useDraftForm(draftKey, initialValues);

  const submitForm = handleSubmit(values => {
    dispatch(saveResource(rowKey, initialValues, values));
    dispatch(deleteDraft(draftKey));
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={resourceId ? 'Edit resource' : 'New resource'}
          onBack={navigation.goBack}
        >
          <Button label="Save" onPress={submitForm} />
        </ScreenHeader>
      }
    >
      {resourceId && !resource && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message="Someone deleted this resource. Saving brings it back."
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="A person, place or document"
        requiredMessage="Enter a title."
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        hint="Phone numbers, addresses and links can be tapped once you save."
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <FileField control={control} />
      <DiscardGuard draftKey={draftKey} />
    </Screen>
  );
}
