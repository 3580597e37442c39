import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Inbox } from './Inbox';
import { PhoneFrame } from './PhoneFrame';
import { PHONES } from './phones';
import { SwitchList } from './SwitchList';
import { TestLogins } from './TestLogins';
import './panel.css';

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={new QueryClient()}>
    {PHONES.map(phone => (
      <PhoneFrame key={phone.name} phone={phone} />
    ))}
    <aside>
      <TestLogins />
      <section className="switches">
        {PHONES.map(phone => (
          <SwitchList key={phone.name} phone={phone} />
        ))}
      </section>
      <Inbox />
    </aside>
  </QueryClientProvider>,
);
