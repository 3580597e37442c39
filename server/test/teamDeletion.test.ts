import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import { expiredFilesJob } from '../src/media/cleanup.js';
import { getMediaPath } from '../src/media/paths.js';
import { createPairedTeam } from './support/clients.js';
import { dumpDatabase } from './support/databaseDump.js';
import { createPopulatedTeam } from './support/populatedTeam.js';
import { services } from './support/testServer.js';

function deleteTeam({ owner }) {
  return owner.api.delete(`/teams/${owner.teamId}`).expect(204);
}

test('no row names a deleted team', async () => {
  const team = await createPopulatedTeam();

  await deleteTeam(team);

  expect(await dumpDatabase()).not.toContainEqual(
    expect.stringContaining(team.owner.teamId),
  );
});

test("the media cleanup deletes a deleted team's files only", async () => {
  const teams = [await createPopulatedTeam(), await createPopulatedTeam()];
  await deleteTeam(teams[0]);

  await expiredFilesJob.run(services);

  expect(
    teams.map(team => existsSync(getMediaPath(services.config, team.mediaRef))),
  ).toEqual([false, true]);
});

test("a deleted team's device gets access_revoked", async () => {
  const team = await createPairedTeam();
  await deleteTeam(team);

  const response = await team.device.api.get('/sync');

  expect(response.body.error.code).toBe('access_revoked');
});
