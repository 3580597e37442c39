import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { COLORS } from '../../constants/tokens';
import type { DateTimePickerProps } from '../adapters';
import { buildPickerOptions, formatSelection } from './pickerValues';

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

// The library's Android component resets the open dialog whenever a callback prop changes.
function DialogPicker(props: DateTimePickerProps): null {
  const closePicker = useEffectEvent(() => props.onClose());
  const selectDate = useEffectEvent((date: Date) => {
    props.onChange(formatSelection(date, props));
    props.onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerOptions(props),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);
  return null;
}

function InlinePicker(props: DateTimePickerProps): ReactNode {
  const colorScheme = props.isDark ? 'dark' : 'light';
  return (
    <NativeDateTimePicker
      {...buildPickerOptions(props)}
      accessibilityLabel={props.label}
      accentColor={COLORS.caregiver[colorScheme].action}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      style={styles.picker}
      themeVariant={colorScheme}
      onValueChange={(_event, date) =>
        props.onChange(formatSelection(date, props))
      }
    />
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? (
    <DialogPicker {...props} />
  ) : (
    <InlinePicker {...props} />
  );
}
