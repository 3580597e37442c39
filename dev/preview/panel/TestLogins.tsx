import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import {
  requestPairingCode,
  requestSignInMessage,
  signInCaller,
} from '../../demo/apiCaller';
import { DEMO_LOGINS, DEMO_PIN } from '../../demo/demoLogins';
import {
  DEMO_CREW,
  DEMO_FAMILY,
  type DemoPerson,
  type DemoTeam,
} from '../../demo/demoTeams';
import { findLink } from '../../demo/inboxClient';
import { BACKEND_URLS, getPhoneControls } from './phones';

const PAIRABLE_PEOPLE_PER_TEAM = 2;

async function signInPhone(email: string): Promise<void> {
  const message = await requestSignInMessage(BACKEND_URLS, email);
  await getPhoneControls('caregiver').resetPhone();
  getPhoneControls('caregiver').openLink(findLink(message) ?? '');
}

async function pairPhone(team: DemoTeam, person: DemoPerson): Promise<void> {
  const owner = await signInCaller(BACKEND_URLS, team.owner.email);
  const { rows } = await owner.sendRequest('get', '/sync', {});
  const consumer = rows.consumers?.find(
    ({ display_name }) => display_name === person.display_name,
  );
  if (!consumer) {
    throw new Error(`${person.display_name} is no longer in ${team.name}`);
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
      {[DEMO_FAMILY, DEMO_CREW].flatMap(team =>
        team.people.slice(0, PAIRABLE_PEOPLE_PER_TEAM).map(person => (
          <button
            key={person.display_name}
            onClick={() => runLogin(() => pairPhone(team, person))}
          >
            {person.display_name}
          </button>
        )),
      )}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
