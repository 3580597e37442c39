// First, so that storage is read while the screens' modules are evaluated, as on a phone.
import { services, storagePromise } from './services';
import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App';
import { SimulatedSafeArea } from './SimulatedSafeArea';

void storagePromise.then(() =>
  createRoot(document.getElementById('root') as HTMLElement).render(
    <SimulatedSafeArea>
      <App services={services} />
    </SimulatedSafeArea>,
  ),
);
