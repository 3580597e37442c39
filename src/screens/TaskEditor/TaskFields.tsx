import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField/FormTextField';
import {
  MAX_NAME_LENGTH,
  MAX_SPOKEN_TEXT_LENGTH,
} from '../../constants/limits';
import { PictureField } from './PictureField';
import { RecordingFields } from './RecordingFields';
import { setTaskPicture, type TaskForm } from './useTaskForm';

export function TaskFields({
  form,
  onOpenPictureSheet,
}: {
  form: TaskForm;
  onOpenPictureSheet(): void;
}): ReactNode {
  const { control, setValue } = form;
  const task = useWatch({ control, name: 'task' });
  const { error: pictureError } = useController({
    control,
    name: 'task.image_ref',
    rules: { required: 'Take a photo or choose a picture.' },
  }).fieldState;

  return (
    <>
      <PictureField
        picture={task}
        error={pictureError?.message}
        onChange={ref => setTaskPicture(form, ref)}
        onOpenSheet={onOpenPictureSheet}
      />
      <FormTextField
        control={control}
        name="task.title"
        label="Title"
        requiredMessage="Type a title."
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="task.spoken_text"
        label="What to say"
        placeholder="Same as the title"
        maxLength={MAX_SPOKEN_TEXT_LENGTH}
      />
      <RecordingFields
        media={task}
        onChangeAudio={ref => setValue('task.audio_ref', ref)}
        onChangeVideo={ref => setValue('task.video_ref', ref)}
      />
    </>
  );
}
