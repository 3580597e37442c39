import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../../context/ServicesContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { MINUTE_MS } from '../../domain/time';
import { CrashFallback } from './CrashFallback';

/** A second error within this time waits for the button, so that a persistent error does not loop. */
export const REPEATED_ERROR_WINDOW_MS = 10 * MINUTE_MS;

/** Reports a render error and mounts `children` again. The services run outside it. */
export function CrashBoundary({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { crashReporter } = useServices().adapters;
  const [hasRecentReset, setHasRecentReset] = useState(false);

  useEffect(() => {
    if (!hasRecentReset) {
      return;
    }
    const timer = setTimeout(
      () => setHasRecentReset(false),
      REPEATED_ERROR_WINDOW_MS,
    );
    return () => clearTimeout(timer);
  }, [hasRecentReset]);

  return (
    <ErrorBoundary
      onError={error => crashReporter.reportError(error)}
      onReset={() => setHasRecentReset(true)}
      fallbackRender={({ resetErrorBoundary }) => (
        <ThemeProvider audience="consumer">
          <CrashFallback
            resetsAutomatically={!hasRecentReset}
            onReset={resetErrorBoundary}
          />
        </ThemeProvider>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
