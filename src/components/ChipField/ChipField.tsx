import type { ReactNode } from 'react';
import { ChipGroup, type ChipGroupProps } from '../ChipGroup/ChipGroup';
import { Field } from '../Field/Field';

/** A form's single choice, under its visible label. */
export function ChipField<Value>({
  hint,
  ...groupProps
}: ChipGroupProps<Value> & { hint?: string }): ReactNode {
  return (
    <Field label={groupProps.label} hint={hint}>
      <ChipGroup {...groupProps} />
    </Field>
  );
}
