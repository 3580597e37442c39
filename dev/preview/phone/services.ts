import { createAppServices } from '../../../src/services/appServices';
import { createBrowserAdapters } from './adapters/browserAdapters';
import { createPhoneControls } from './createPhoneControls';

const parameters = new URLSearchParams(location.search);
const phoneName = parameters.get('name') ?? 'caregiver';
const adapters = createBrowserAdapters(phoneName);

export const services = createAppServices(adapters);
export const storagePromise = Promise.all([
  services.initializeState().catch(adapters.crashReporter.reportError),
  adapters.files.loadStoredFiles(),
]);

window.phone = createPhoneControls(phoneName, services);
