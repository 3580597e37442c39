import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import errorIllustration from '../../assets/illustrations/error.png';
import { EmptyState } from '../components/EmptyState/EmptyState';
import { Screen } from '../components/Screen/Screen';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { startAppServices } from '../services/appServices';

/** Renders its children once the stored state is loaded, and runs the services while they are mounted. */
export function StartupBoundary({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const { isDark } = useTheme();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>(
    services.isStateInitialized() ? 'ready' : 'loading',
  );

  const loadState = useCallback(() => {
    services.initializeState().then(
      () => setStatus('ready'),
      error => {
        services.adapters.crashReporter.reportError(error);
        setStatus('failed');
      },
    );
  }, [services]);

  useEffect(loadState, [loadState]);
  useEffect(
    () => (status === 'ready' ? startAppServices(services) : undefined),
    [services, status],
  );

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {status === 'loading' && <Screen scrolling="custom">{null}</Screen>}
      {status === 'ready' && children}
      {status === 'failed' && (
        <Screen>
          <EmptyState
            illustration={errorIllustration}
            title="Steplark couldn't open"
            message="It couldn't read what is saved on this phone. Nothing has been deleted."
            action={{ label: 'Try again', onPress: loadState }}
          />
        </Screen>
      )}
    </>
  );
}
