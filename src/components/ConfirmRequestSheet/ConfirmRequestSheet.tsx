import type { ReactNode } from 'react';
import { useTeamRequest } from '../../hooks/useTeamRequest';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { ErrorBanner } from '../ErrorBanner/ErrorBanner';

interface ConfirmRequestSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  sendRequest(): Promise<void>;
  onClose(): void;
}

/** Asks before a destructive request. A failure keeps the sheet open and names the cause. */
export function ConfirmRequestSheet({
  sendRequest,
  ...sheetProps
}: ConfirmRequestSheetProps): ReactNode {
  const request = useTeamRequest(sendRequest);
  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={request.isPending}
      onConfirm={() =>
        request.mutate(undefined, { onSuccess: sheetProps.onClose })
      }
    >
      <ErrorBanner error={request.error} />
    </ConfirmSheet>
  );
}
