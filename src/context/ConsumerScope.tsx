import { type ReactNode, useEffect, useState } from 'react';
import { hideToast } from '../components/ToastHost/showToast';
import { TapGuard } from '../domain/tapGuard';
import { useServices } from './ServicesContext';
import { TapGuardContext } from './TapGuardContext';
import { ThemeProvider } from './ThemeContext';

/** Gives its screens the consumer sizes and one shared tap guard. */
export function ConsumerScope({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { clock } = useServices().adapters;
  const [tapGuard] = useState(() => new TapGuard(clock.getTime));

  // A caregiver's toast would cover Done, and its Undo changes the list.
  useEffect(hideToast, []);
  return (
    <ThemeProvider audience="consumer">
      <TapGuardContext value={tapGuard}>{children}</TapGuardContext>
    </ThemeProvider>
  );
}
