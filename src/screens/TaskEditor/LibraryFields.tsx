import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { AgeBand } from '../../catalog/types';
import { Chip } from '../../components/Chip/Chip';
import { ChipField } from '../../components/ChipField/ChipField';
import { Field } from '../../components/Field/Field';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { AGE_BAND_OPTIONS, SETTING_OPTIONS } from '../../constants/options';
import { toggleElement } from '../../domain/arrays';
import type { TaskForm } from './useTaskForm';
import { useStyles } from './TaskEditorScreen.styles';

/** The fields by which the Library filters a task. */
export function LibraryFields({
  form: { control },
}: {
  form: TaskForm;
}): ReactNode {
  const styles = useStyles();
  const ageBands = useController({ control, name: 'task.age_bands' }).field;
  const setting = useController({ control, name: 'task.setting' }).field;

  function toggleAgeBand(ageBand: AgeBand): void {
    ageBands.onChange(toggleElement(ageBands.value, ageBand));
  }

  return (
    <>
      <SectionHeader title="In the Library" />
      <Field label="Ages" hint="With none picked, it shows for every age.">
        <View role="group" aria-label="Ages" style={styles.chips}>
          {AGE_BAND_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              isSelected={ageBands.value.includes(value)}
              onPress={() => toggleAgeBand(value)}
            />
          ))}
        </View>
      </Field>
      <ChipField
        label="Setting"
        options={SETTING_OPTIONS}
        value={setting.value}
        onChange={setting.onChange}
      />
    </>
  );
}
