import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import { ActivityTracker } from './components/ActivityTracker/ActivityTracker';
import { CrashBoundary } from './components/CrashBoundary/CrashBoundary';
import { ToastHost } from './components/ToastHost/ToastHost';
import { MotionProvider } from './context/MotionContext';
import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupBoundary } from './navigation/StartupBoundary';
import type { AppServices } from './services/appServices';

/** The entry point provides the safe-area contexts. */
export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <Provider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          <KeyboardProvider>
            <ThemeProvider audience="caregiver">
              <MotionProvider>
                <ActivityTracker>
                  <StartupBoundary>
                    <CrashBoundary>
                      <RootNavigator />
                    </CrashBoundary>
                    <ToastHost />
                  </StartupBoundary>
                </ActivityTracker>
              </MotionProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
}
