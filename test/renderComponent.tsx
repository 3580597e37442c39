import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from '../src/context/ServicesContext';
import { ThemeProvider } from '../src/context/ThemeContext';
import { advanceTime } from './renderApp';

/** Renders a shared component without the navigators. No service is started. */
export async function renderComponent(services, element) {
  await renderAsync(
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <Provider store={services.store}>
          <QueryClientProvider client={services.queryClient}>
            <ThemeProvider audience="caregiver">{element}</ThemeProvider>
          </QueryClientProvider>
        </Provider>
      </ServicesContext>
    </SafeAreaProvider>,
  );
  await advanceTime(0);
}
