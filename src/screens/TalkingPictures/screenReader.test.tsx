import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildListItem, buildTask } from '../../../test/factories';
import {
  advanceTime,
  renderConsumerApp,
  tapButton,
} from '../../../test/renderApp';
import { MINUTE_MS } from '../../domain/time';

const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(async () => {
  announceText.mockClear();
  await renderConsumerApp({
    list_items: [buildListItem({ daily_time: '09:01' })],
  });
});

test('an overdue card reads its notice, then the task once, then its buttons', async () => {
  await advanceTime(MINUTE_MS);

  const elements = within(screen.getByLabelText('Brush teeth')).getAllByRole(
    /button|img|image/,
  );

  expect(elements).toHaveLength(4);
  expect(elements[0]).toHaveAccessibleName("It's time: Brush teeth");
  expect(elements[1]).toHaveAccessibleName('Listen: Brush teeth');
  expect(elements[2]).toHaveAccessibleName('Steps');
  expect(elements[3]).toHaveAccessibleName('Done');
});

test.each([
  ['Listen: Brush teeth', '9:01 AM'],
  ['Steps', 'Brush teeth'],
  ['Done', 'Brush teeth'],
])('"%s" is followed by "%s"', (name, text) => {
  expect(screen.getByRole('button', { name })).toHaveAccessibilityValue({
    text,
  });
});

test('an item that becomes due is announced once', async () => {
  await advanceTime(MINUTE_MS);
  await advanceTime(MINUTE_MS);

  expect(announceText.mock.calls).toEqual([["It's time: Brush teeth"]]);
});

test('a step change is announced', async () => {
  await tapButton('Steps');
  await tapButton('Next');

  expect(announceText).toHaveBeenLastCalledWith(
    `Step 2 of ${buildTask().steps.length}`,
  );
});

test("a step's words are read once, as the label of its picture", async () => {
  const { text } = buildTask().steps[0];

  await tapButton('Steps');

  expect(screen.getByLabelText(`Listen: ${text}`)).toBeOnTheScreen();
  expect(screen.queryByText(text)).toBeNull();
});

test('Done is announced', async () => {
  await tapButton('Done');

  expect(announceText).toHaveBeenLastCalledWith('Brush teeth is done');
});
