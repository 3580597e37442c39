import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useTeamRequest } from '../../hooks/useTeamRequest';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { ErrorBanner } from '../ErrorBanner/ErrorBanner';
import { FormTextField } from '../FormTextField/FormTextField';

interface RenameSheetProps {
  title: string;
  initialName: string;
  saveName(name: string): Promise<void>;
  onClose(): void;
}

export function RenameSheet({
  title,
  initialName,
  saveName,
  onClose,
}: RenameSheetProps): ReactNode {
  const request = useTeamRequest(saveName);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) =>
    request.mutate(name.trim(), { onSuccess: onClose }),
  );
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label="Save"
          isLoading={request.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Every member sees this name."
        requiredMessage="Type a name."
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={request.error} />
    </BottomSheet>
  );
}
