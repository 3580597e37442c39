import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App';
import { createAppServices } from '../../../src/services/appServices';
import { createBrowserAdapters } from './adapters/browserAdapters';
import { createPhoneControls } from './createPhoneControls';
import { SimulatedSafeArea } from './SimulatedSafeArea';
import './phone.css';

const parameters = new URLSearchParams(location.search);
const phoneName = parameters.get('name') ?? 'caregiver';
const adapters = createBrowserAdapters(phoneName);
const services = createAppServices(adapters);
window.phone = createPhoneControls(phoneName, services);
services.initializeState().catch(adapters.crashReporter.reportError);

void adapters.files.loadStoredFiles().then(() =>
  createRoot(document.getElementById('root') as HTMLElement).render(
    <SimulatedSafeArea>
      <App services={services} />
    </SimulatedSafeArea>,
  ),
);
