import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../services/api/errorMessages';
import { Banner } from '../Banner/Banner';

/** Names the cause of a failed request. Renders nothing without `error`. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?(): void;
}): ReactNode {
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Banner
      // A failed refresh leaves earlier data on screen, like a failed sync.
      tone={onRetry ? 'warning' : 'danger'}
      icon={CircleAlert}
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
