import { createContext } from 'react';

/** Present while a caregiver previews the consumer screens. */
export const PreviewContext = createContext<{ closePreview(): void } | null>(
  null,
);
