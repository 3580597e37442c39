import { type ReactNode, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import { ChipBar } from '../../components/ChipBar/ChipBar';
import type { Consumer } from '../../domain/types';
import { useDeferredRows } from '../../hooks/useDeferredRows';

/** Leaves the previous chip in view. */
const SCROLL_MARGIN = 130;

interface PersonChipsProps {
  consumers: Consumer[];
  /** undefined selects everyone. */
  selectedId: string | undefined;
  onSelect(consumerId: string | undefined): void;
}

export function PersonChips({
  consumers,
  selectedId,
  onSelect,
}: PersonChipsProps): ReactNode {
  const renderedConsumers = useDeferredRows(consumers);
  const barRef = useRef<ScrollView>(null);
  const offsetsById = useRef(new Map<string | undefined, number>());

  useEffect(() => {
    const offset = offsetsById.current.get(selectedId) ?? 0;
    barRef.current?.scrollTo({
      x: Math.max(offset - SCROLL_MARGIN, 0),
      animated: false,
    });
  }, [selectedId]);

  return (
    <ChipBar ref={barRef}>
      <Chip
        label="Everyone"
        isSelected={!selectedId}
        onPress={() => onSelect(undefined)}
      />
      {renderedConsumers.map(({ id, display_name }) => (
        <View
          key={id}
          onLayout={event =>
            offsetsById.current.set(id, event.nativeEvent.layout.x)
          }
        >
          <Chip
            label={display_name}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        </View>
      ))}
    </ChipBar>
  );
}
