import { buildCrewRows } from './crewRows';
import { buildListItem, buildTeam } from './factories';
import { pressButton, pressControl, renderCaregiverApp } from './renderApp';

export const sweepItem = buildListItem({ taskKey: 'sweep-the-floor' });
export const mopItem = buildListItem({ taskKey: 'mop-the-floor' });
export const tuesdayItem = buildListItem({
  taskKey: 'mop-the-floor',
  weekdays: [2],
});

export async function openMoveSheet(rows) {
  const app = await renderCaregiverApp(
    buildCrewRows({ list_items: [sweepItem, mopItem], ...rows }),
  );
  await pressControl('tab', /Team/);
  await pressButton(/Maya/);
  await pressButton('Select all left');
  await pressButton(/^Move \d+$/);
  return app;
}

export async function openDayOffSheet(rows) {
  const app = await renderCaregiverApp(
    buildCrewRows({
      teams: [buildTeam({ kind: 'work' })],
      list_items: [sweepItem, tuesdayItem],
      ...rows,
    }),
  );
  await pressButton(/Maya/);
  await pressButton('Day off');
  return app;
}

export async function confirmMove({ display_name }) {
  await pressControl('radio', new RegExp(display_name));
  await pressButton(`Move to ${display_name}`);
}
