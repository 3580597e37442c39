import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { fetchSyncPage } from '../../../src/services/sync/syncPages';
import {
  requestPairingCode,
  requestSignInMessage,
  signInCaller,
} from '../../demo/apiCaller';
import { DEMO_LOGINS, DEMO_PAIRINGS, DEMO_PIN } from '../../demo/demoLogins';
import { findLink } from '../../demo/inboxClient';
import { BACKEND_URLS, getPhoneControls } from './phones';

async function signInPhone(email: string): Promise<void> {
  const message = await requestSignInMessage(BACKEND_URLS, email);
  await getPhoneControls('caregiver').resetPhone();
  getPhoneControls('caregiver').openLink(findLink(message) ?? '');
}

async function pairPhone(
  ownerEmail: string,
  personName: string,
): Promise<void> {
  const owner = await signInCaller(BACKEND_URLS, ownerEmail);
  const { rows } = await fetchSyncPage(owner);
  const consumer = rows.consumers?.find(
    ({ display_name }) => display_name === personName,
  );
  if (!consumer) {
    throw new Error(`${personName} is no longer in the team of ${ownerEmail}`);
  }
  await getPhoneControls('person').resetPhone();
  await getPhoneControls('person').pairPhone(
    await requestPairingCode(owner, consumer.id),
    consumer.id,
  );
}

export function TestLogins(): ReactNode {
  const { error, mutate: runLogin } = useMutation({
    mutationFn: (login: () => Promise<void>) => login(),
  });
  return (
    <section>
      <h2>
        Test logins <small>Demo data. The PIN is {DEMO_PIN}.</small>
      </h2>
      <h3>Sign in on the caregiver's phone</h3>
      {Object.values(DEMO_LOGINS).map(({ email, label }) => (
        <button key={email} onClick={() => runLogin(() => signInPhone(email))}>
          {label}
        </button>
      ))}
      <h3>Pair the person's phone</h3>
      {DEMO_PAIRINGS.map(({ owner, personName }) => (
        <button
          key={personName}
          onClick={() => runLogin(() => pairPhone(owner.email, personName))}
        >
          {personName}
        </button>
      ))}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
