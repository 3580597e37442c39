import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Chip } from '../../components/Chip/Chip';
import { Field } from '../../components/Field/Field';
import { toggleElement } from '../../domain/arrays';
import { useAppSelector } from '../../redux/hooks';
import { selectTeamConsumers } from '../../redux/selectors/session';
import { useStyles } from './PeopleChips.styles';

interface PeopleChipsProps {
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function PeopleChips({
  selectedIds,
  onChange,
}: PeopleChipsProps): ReactNode {
  const styles = useStyles();
  const consumers = useAppSelector(selectTeamConsumers);
  const isAllSelected = consumers.every(({ id }) => selectedIds.includes(id));

  function toggleConsumer(consumerId: string): void {
    onChange(toggleElement(selectedIds, consumerId));
  }

  return (
    <Field label="Who is it for?">
      <View style={styles.chips}>
        {consumers.length > 2 && (
          <Chip
            role="checkbox"
            label="Everyone"
            isSelected={isAllSelected}
            onPress={() =>
              onChange(isAllSelected ? [] : consumers.map(({ id }) => id))
            }
          />
        )}
        {consumers.map(({ id, display_name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={display_name}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleConsumer(id)}
          />
        ))}
        {consumers.length === 0 && (
          <AppText color="mutedText">
            First add a person on the Home tab.
          </AppText>
        )}
      </View>
    </Field>
  );
}
