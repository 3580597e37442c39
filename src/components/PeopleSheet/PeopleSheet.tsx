import { type ReactNode, useState } from 'react';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectTeamConsumers } from '../../redux/selectors/session';
import { AppText } from '../AppText/AppText';
import { Avatar } from '../Avatar/Avatar';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { SelectableRow } from '../SelectableRow/SelectableRow';

interface PeopleSheetProps {
  title: string;
  confirmLabel: string;
  onConfirm(consumers: Consumer[]): void;
  onClose(): void;
}

/** Lets a caregiver choose one or more people of the active team. */
export function PeopleSheet({
  title,
  confirmLabel,
  onConfirm,
  onClose,
}: PeopleSheetProps): ReactNode {
  const consumers = useAppSelector(selectTeamConsumers);
  const [selection, setSelection] = useState<Record<string, boolean>>({});
  const selectedConsumers = consumers.filter(
    consumer => selection[consumer.id],
  );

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
      {consumers.map(({ id, display_name }) => (
        <SelectableRow
          key={id}
          role="checkbox"
          leading={<Avatar name={display_name} />}
          title={display_name}
          isSelected={selection[id] ?? false}
          onPress={() => setSelection({ ...selection, [id]: !selection[id] })}
        />
      ))}
      {consumers.length === 0 && (
        <AppText color="mutedText">First add a person on the Home tab.</AppText>
      )}
    </BottomSheet>
  );
}
