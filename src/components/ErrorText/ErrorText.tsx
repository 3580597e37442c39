import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText/AppText';

export function ErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
