import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { AGE_BAND_OPTIONS } from '../../constants/options';
import { ChipField } from '../ChipField/ChipField';
import { FormTextField } from '../FormTextField/FormTextField';
import type { PersonValues } from './personValues';
import { TimeZoneField } from './TimeZoneField';

export function PersonForm({
  control,
}: {
  control: Control<PersonValues>;
}): ReactNode {
  const ageBand = useController({ control, name: 'age_band' }).field;
  const timeZone = useController({ control, name: 'timezone' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="display_name"
        label="Name"
        requiredMessage="Type a name."
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChipField
        label="Age"
        options={AGE_BAND_OPTIONS}
        value={ageBand.value}
        onChange={ageBand.onChange}
      />
      <TimeZoneField value={timeZone.value} onChange={timeZone.onChange} />
    </>
  );
}
