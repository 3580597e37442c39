import type { ReactNode } from 'react';
import { AppText } from '../AppText/AppText';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { DismissButton } from '../BottomSheet/DismissButton';
import { Button } from '../Button/Button';
import { ButtonRow } from '../ButtonRow/ButtonRow';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isLoading,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="danger"
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <DismissButton label={cancelLabel} />
        </ButtonRow>
      }
    >
      <AppText color="mutedText">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
