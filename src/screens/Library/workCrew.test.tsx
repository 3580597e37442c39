import { screen } from '@testing-library/react-native';
import { buildListItem, buildTeam } from '../../../test/factories';
import {
  pressButton,
  pressControl,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';
import { MONDAY_TO_FRIDAY } from '../../domain/time';

const weekdayItem = buildListItem({
  taskKey: 'sweep-the-floor',
  weekdays: MONDAY_TO_FRIDAY,
});

async function openLibrary(kind = 'work') {
  const { server } = await renderCaregiverApp({
    teams: [buildTeam({ kind })],
    list_items: [weekdayItem],
  });
  await pressControl('tab', 'Library');
  return server;
}

async function addTask(title) {
  await typeText('Search tasks', title);
  await pressButton(`Add ${title}`);
}

test("a crew's Library starts with work tasks", async () => {
  await openLibrary();

  expect(screen.getAllByLabelText(/^Preview /)[0]).toHaveAccessibleName(
    'Preview Mop the floor',
  );
});

test("a crew's routines start with the shifts", async () => {
  await openLibrary();

  await pressButton('Routines');

  expect(
    screen.getAllByRole('button', { name: /^(Morning|Café shift)/ })[0],
  ).toHaveTextContent(/^Café shift/);
});

test.each([
  ['work', 'Clock in', MONDAY_TO_FRIDAY],
  ['work', 'Take medicine', null],
  ['family', 'Clock in', null],
])(
  'in a %s team, %s is added to a weekday list with the weekdays %j',
  async (kind, title, expectedWeekdays) => {
    const server = await openLibrary(kind);

    await addTask(title);

    expect(server.listLiveRows('list_items').at(-1).weekdays).toEqual(
      expectedWeekdays,
    );
  },
);

test('Set time keeps the workdays', async () => {
  const server = await openLibrary();
  await addTask('Clock in');
  await pressButton('Set time');

  await pressButton('Save');

  expect(server.listLiveRows('list_items').at(-1).weekdays).toEqual(
    MONDAY_TO_FRIDAY,
  );
});
