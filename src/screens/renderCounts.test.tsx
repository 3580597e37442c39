import { screen } from '@testing-library/react-native';
import { buildCrewRows, TOM } from '../../test/crewRows';
import { buildCompletion, buildListItem } from '../../test/factories';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderCaregiverApp,
  renderConsumerApp,
  tapButton,
} from '../../test/renderApp';
import { AppText } from '../components/AppText/AppText';
import { MINUTE_MS, SECOND_MS } from '../domain/time';

jest.mock('../components/AppText/AppText', () => {
  const actual = jest.requireActual('../components/AppText/AppText');
  return { ...actual, AppText: jest.fn(actual.AppText) };
});

const brushItem = buildListItem({ position: 0 });
const sweepItem = buildListItem({ taskKey: 'sweep-the-floor', position: 1 });
const tomItem = buildListItem({ taskKey: 'wash-hands', consumer_id: TOM.id });

/** Returns the strings of every AppText that renders during `runAction`, once per render. */
async function listRenderedTexts(runAction) {
  await advanceTime(SECOND_MS);
  AppText.mockClear();
  await runAction();
  return AppText.mock.calls
    .flatMap(([{ children }]) => children)
    .filter(child => typeof child === 'string');
}

function renderCrew() {
  return renderCaregiverApp(
    buildCrewRows({ list_items: [brushItem, sweepItem, tomItem] }),
  );
}

function receiveCompletion(server, item) {
  server.putRows('completions', [
    buildCompletion(item, { consumer_id: item.consumer_id }),
  ]);
  return advanceTime(SECOND_MS);
}

describe('Talking Pictures', () => {
  beforeEach(() => renderConsumerApp({ list_items: [brushItem, sweepItem] }));

  test('a clock tick renders only the clock', async () => {
    const texts = await listRenderedTexts(() => advanceTime(MINUTE_MS));

    expect(texts).toEqual(['9:01', '\u00A0AM', 'Tuesday morning']);
  });

  test('Done renders neither the other cards nor the clock', async () => {
    const texts = await listRenderedTexts(() => tapButton('Done'));

    expect(texts).toContain('Done at 9:00 AM');
    expect(texts).not.toContain('Sweep the floor');
    expect(texts).not.toContain('Tuesday morning');
  });

  test("the frame of a card's check mark renders no text", async () => {
    const texts = await listRenderedTexts(() => pressButton('Done'));

    expect(screen.getByLabelText('Done: Brush teeth')).toBeOnTheScreen();
    expect(texts).toEqual([]);
  });
});

describe('Home and the crew board', () => {
  test('a clock tick renders only the times since the last sync', async () => {
    await renderCrew();
    await pressControl('tab', /Team/);

    const texts = await listRenderedTexts(() => advanceTime(MINUTE_MS));

    expect(new Set(texts)).toEqual(
      new Set(['Phone has this list · synced 1 min ago']),
    );
  });

  test("a completion renders only its person's two cards", async () => {
    const { server } = await renderCrew();
    await pressControl('tab', /Team/);

    const texts = await listRenderedTexts(() =>
      receiveCompletion(server, tomItem),
    );

    expect(texts.filter(text => /^(Amir|Maya|Rosa|Tom)$/.test(text))).toEqual([
      'Tom',
      'Tom',
    ]);
  });

  test('selecting an item renders no other row', async () => {
    await renderCrew();
    await pressControl('tab', /Team/);
    await pressButton(/Maya/);

    const texts = await listRenderedTexts(() =>
      pressControl('checkbox', /Brush teeth/),
    );

    expect(texts).toContain('Brush teeth');
    expect(texts).not.toContain('Sweep the floor');
  });
});

test('a completion renders no other row of the list editor', async () => {
  const { server } = await renderCrew();
  await pressButton(/Maya/);

  const texts = await listRenderedTexts(() =>
    receiveCompletion(server, brushItem),
  );

  expect(texts).toContain('Brush teeth');
  expect(texts).not.toContain('Sweep the floor');
});
