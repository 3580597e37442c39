import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { AttachmentSheet } from '../../components/AttachmentSheet/AttachmentSheet';
import { DraftAttachment } from '../../components/AttachmentView/DraftAttachment';
import { Button } from '../../components/Button/Button';
import { Field } from '../../components/Field/Field';
import type { Fields } from '../../domain/types';

export function FileField({
  control,
}: {
  control: Control<Fields<'resources'>>;
}): ReactNode {
  const { value: file, onChange } = useController({
    control,
    name: 'file',
  }).field;
  const [isAttaching, setIsAttaching] = useState(false);
  return (
    <Field label="File (optional)">
      {file ? (
        <DraftAttachment attachment={file} onRemove={() => onChange(null)} />
      ) : (
        <Button
          variant="outline"
          icon={Paperclip}
          label="Attach a file"
          onPress={() => setIsAttaching(true)}
        />
      )}
      {isAttaching && (
        <AttachmentSheet
          onAttach={onChange}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </Field>
  );
}
