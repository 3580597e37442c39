import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import offlineIllustration from '../../../assets/illustrations/offline.png';
import { getErrorMessage } from '../../services/api/errorMessages';
import { EmptyState } from '../EmptyState/EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry(): void;
}

export function ErrorState({
  title,
  error,
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      illustration={offlineIllustration}
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}
