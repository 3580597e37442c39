import { type ReactNode, useState } from 'react';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectTeamConsumers } from '../../redux/selectors/session';
import { AppText } from '../AppText/AppText';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { SelectableRow } from '../SelectableRow/SelectableRow';
import { PersonOption } from './PersonOption';

interface PeopleSheetProps {
  title: string;
  confirmLabel: string;
  /** Returns false for a person who is not offered. */
  filterConsumer?(consumer: Consumer): boolean;
  onConfirm(consumers: Consumer[]): void;
  onClose(): void;
}

/** Lets a caregiver choose one or more people of the active team. */
export function PeopleSheet({
  title,
  confirmLabel,
  filterConsumer = () => true,
  onConfirm,
  onClose,
}: PeopleSheetProps): ReactNode {
  const consumers = useAppSelector(selectTeamConsumers).filter(filterConsumer);
  const [selection, setSelection] = useState<Record<string, boolean>>({});
  const selectedConsumers = consumers.filter(
    consumer => selection[consumer.id],
  );
  const isAllSelected = selectedConsumers.length === consumers.length;

  function toggleAll(): void {
    setSelection(
      Object.fromEntries(consumers.map(({ id }) => [id, !isAllSelected])),
    );
  }

  function confirmSelection(): void {
    onClose();
    onConfirm(selectedConsumers);
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          disabled={selectedConsumers.length === 0}
          onPress={confirmSelection}
        />
      }
    >
      {consumers.length > 2 && (
        <SelectableRow
          role="checkbox"
          title="Everyone"
          isSelected={isAllSelected}
          onPress={toggleAll}
        />
      )}
      {consumers.map(consumer => (
        <PersonOption
          key={consumer.id}
          consumer={consumer}
          isSelected={selection[consumer.id] ?? false}
          onPress={() =>
            setSelection({
              ...selection,
              [consumer.id]: !selection[consumer.id],
            })
          }
        />
      ))}
      {consumers.length === 0 && (
        <AppText color="mutedText">First add a person on the Home tab.</AppText>
      )}
    </BottomSheet>
  );
}
