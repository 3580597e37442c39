// uuid needs the global `crypto` that this import installs.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { registerBackgroundFetch } from './src/platform/native/backgroundFetch';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { registerDeliveryHandler } from './src/platform/native/notifications';
import { createAppServices } from './src/services/appServices';
import { runBackgroundRefresh } from './src/services/backgroundRefresh';

const services = createAppServices(createNativeAdapters());
const { reportError } = services.adapters.crashReporter;

// Storage is read while React renders its first frame.
services.initializeState().catch(reportError);

function Root() {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
}

function runRefresh() {
  return runBackgroundRefresh(services).catch(reportError);
}

AppRegistry.registerComponent(appName, () => Root);

// Android also runs these handlers in a process that never mounts Root.
registerDeliveryHandler(runRefresh);
registerBackgroundFetch(runRefresh).catch(reportError);
