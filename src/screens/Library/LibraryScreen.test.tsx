import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  buildConsumer,
  buildMembership,
  buildTask,
} from '../../../test/factories';
import {
  pressButton,
  pressControl,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';
import { generateId } from '../../domain/ids';
import { selectLibraryEntries } from '../../redux/selectors/tasks';

const customTask = buildTask('paint', {
  id: generateId(),
  source: 'custom',
  builtin_key: null,
  title: 'Visit José',
});

async function openLibrary(rows) {
  const app = await renderCaregiverApp(rows);
  await pressControl('tab', 'Library');
  return app;
}

function getCardTitles() {
  return screen
    .queryAllByLabelText(/^Preview /)
    .map(card => card.props.accessibilityLabel.replace('Preview ', ''));
}

test('a category lists its tasks', async () => {
  await openLibrary();
  await pressButton('Categories');

  await pressButton(/^Laundry/);

  expect(getCardTitles().slice(0, 2)).toEqual(['Wash clothes', 'Sort laundry']);
});

test('Your own lists only custom tasks', async () => {
  await openLibrary({ tasks: [customTask] });
  await pressButton('Categories');

  await pressButton(/^Your own/);

  expect(getCardTitles()).toEqual(['Visit José']);
});

test('a search ignores the selected category', async () => {
  await openLibrary();
  await pressButton('Categories');
  await pressButton(/^Laundry/);

  await typeText('Search tasks', 'meds');

  expect(getCardTitles()).toEqual(['Take medicine']);
});

test('a search finds a custom task without its accent', async () => {
  await openLibrary({ tasks: [customTask] });

  await typeText('Search tasks', 'jose');

  expect(getCardTitles()).toEqual(['Visit José']);
});

test('a new search scrolls to the top', async () => {
  await openLibrary();
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  await typeText('Search tasks', 'wash');

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});

test("a search names the match that the person's age band hides", async () => {
  await openLibrary({ consumers: [buildConsumer({ age_band: 'child' })] });

  await typeText('Search tasks', 'razor');

  expect(
    screen.getByText('The Child filter hides “Shave your face”.'),
  ).toBeOnTheScreen();
});

test('a filter that hides no match is not named', async () => {
  await openLibrary();
  await pressControl('checkbox', 'Home');

  await typeText('Search tasks', 'garbage');

  expect(
    screen.getByText(
      'The Home filter hides “Empty the trash” and 1 other task.',
    ),
  ).toBeOnTheScreen();
});

test('Show reveals the hidden matches', async () => {
  await openLibrary();
  await pressControl('checkbox', 'Home');
  await typeText('Search tasks', 'garbage');

  await pressButton('Show');

  expect(getCardTitles()).toContain('Empty the trash');
});

test('an added task is marked as on the list', async () => {
  await openLibrary();

  await pressButton('Add Brush teeth');

  expect(screen.getByText('On list')).toBeOnTheScreen();
});

test('adding a built-in task preserves the entries that the search index is cached by', async () => {
  const { store } = await openLibrary({ tasks: [customTask] });
  const entries = selectLibraryEntries(store.getState());

  await pressButton('Add Brush teeth');

  expect(selectLibraryEntries(store.getState())).toBe(entries);
});

describe('a viewer', () => {
  beforeEach(() =>
    openLibrary({ memberships: [buildMembership({ role: 'viewer' })] }),
  );

  test('has no New or Add button', () => {
    expect(screen.queryAllByRole('button', { name: /^(New|Add )/ })).toEqual(
      [],
    );
  });

  test('has no Edit or Add button in a preview', async () => {
    await pressButton('Preview Brush teeth');

    expect(screen.queryAllByRole('button', { name: /^(Edit|Add )/ })).toEqual(
      [],
    );
  });

  test('cannot add a routine', async () => {
    await pressButton('Routines');

    await pressButton(/^Bedtime/);

    expect(screen.queryByRole('button', { name: /^Add / })).toBeNull();
  });

  test('is not offered to create a missing task', async () => {
    await typeText('Search tasks', 'piano');

    expect(screen.getByText('No tasks found')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Create/ })).toBeNull();
  });
});
