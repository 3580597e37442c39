import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toggleElement } from '../../domain/arrays';
import { WEEKDAY_NAMES } from '../../domain/formatting';
import { useScreenShape } from '../../hooks/useScreenShape';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './WeekdayPicker.styles';

/** At least one day stays selected. */
export function WeekdayPicker({
  value,
  onChange,
}: {
  value: number[];
  onChange(weekdays: number[]): void;
}): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useScreenShape();

  function toggleWeekday(weekday: number): void {
    const weekdays = toggleElement(value, weekday).sort();
    if (weekdays.length > 0) {
      onChange(weekdays);
    }
  }

  return (
    <View style={[styles.row, !isNarrow && styles.singleRow]}>
      {WEEKDAY_NAMES.map((name, index) => {
        const isSelected = value.includes(index + 1);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={name}
            onPress={() => toggleWeekday(index + 1)}
            style={styles.target}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <AppText
                variant="label"
                color={isSelected ? 'onAction' : 'text'}
                maxScale={1.4}
              >
                {name[0]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
