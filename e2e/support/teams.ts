import { randomUUID } from 'node:crypto';
import { signInCaller } from '../../dev/demo/apiCaller';
import { createConsumer, createItems, createTeam } from '../../dev/demo/rows';
import { environment } from './environment';

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an account and a team through the API. */
export async function createTestTeam(kind = 'family') {
  const email = generateEmail();
  const owner = await signInCaller(environment, email);
  return {
    email,
    owner,
    id: await createTeam(owner, { name: 'Test team', kind }),
  };
}

/** Adds a person with a list of catalog tasks, such as [{ key: 'brush-teeth', daily_time: '08:00' }]. */
export async function createTestPerson(team, itemPlans = [], fields = {}) {
  const consumer = await createConsumer(team.owner, team.id, {
    display_name: 'Maya',
    timezone: environment.timeZone,
    ...fields,
  });
  return {
    ...consumer,
    team,
    items: await createItems(team.owner, consumer, itemPlans),
  };
}
