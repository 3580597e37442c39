import type { ReactNode } from 'react';
import { TapGuardContext } from './TapGuardContext';
import { ThemeProvider } from './ThemeContext';

/** Marks a part of consumer mode that a caregiver operates: caregiver sizes and no tap guard. */
export function CaregiverScope({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <ThemeProvider audience="caregiver">
      <TapGuardContext value={null}>{children}</TapGuardContext>
    </ThemeProvider>
  );
}
