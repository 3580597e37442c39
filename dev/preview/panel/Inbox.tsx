import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { fetchMessages, findLink } from '../../demo/inboxClient';
import { BACKEND_URLS, getPhoneControls, PHONES } from './phones';

const REFRESH_INTERVAL_MS = 1000;
const MAX_MESSAGE_COUNT = 8;

export function Inbox(): ReactNode {
  const { data: messages = [] } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => fetchMessages(BACKEND_URLS.inboxUrl),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return (
    <section>
      <h2>Inbox</h2>
      {messages.slice(0, MAX_MESSAGE_COUNT).map((message, index) => {
        const link = findLink(message);
        return (
          <details key={message.id} open={index === 0}>
            <summary>
              {message.subject} <small>{message.to}</small>
            </summary>
            {link &&
              PHONES.map(phone => (
                <button
                  key={phone.name}
                  onClick={() => getPhoneControls(phone.name).openLink(link)}
                >
                  Open on {phone.label.toLowerCase()}
                </button>
              ))}
            <iframe title={message.subject} sandbox="" srcDoc={message.html} />
          </details>
        );
      })}
    </section>
  );
}
