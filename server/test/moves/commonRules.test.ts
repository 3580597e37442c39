import { describe, expect, test } from 'vitest';
import { MAX_RECENT_MOVES } from '../../src/limits.js';
import { pairDevice } from '../support/clients.js';
import {
  buildCompletionEntry,
  buildDayMove,
  buildDelete,
  buildPermanentMove,
} from '../support/entries.js';
import { createCrew } from './crew.js';

describe.each([
  ['day move', buildDayMove],
  ['permanent move', buildPermanentMove],
])('%s', (_scope, buildMove) => {
  test('a completion made offline before it counts for the person who made it', async () => {
    const { coach, daniel, rosa, item } = await createCrew();
    const device = await pairDevice(coach, daniel);
    await coach.applyEntry(buildMove(item, rosa));

    await device.applyEntry(buildCompletionEntry(item));

    expect(await coach.readLiveRows('completions')).toMatchObject([
      { consumer_id: daniel.id },
    ]);
  });

  test('an offline completion counts for a person who had the item for the day', async () => {
    const { coach, rosa, tom, item } = await createCrew();
    const device = await pairDevice(coach, tom);
    await coach.applyEntry(buildDayMove(item, tom));
    await coach.applyEntry(buildMove(item, rosa));

    await device.applyEntry(
      buildCompletionEntry(item, { consumer_id: tom.id }),
    );

    expect(await coach.readLiveRows('completions')).toMatchObject([
      { consumer_id: tom.id },
    ]);
  });

  test('it is forbidden for a paired device', async () => {
    const { coach, rosa, item } = await createCrew();
    const device = await pairDevice(coach, rosa);

    expect(await device.sendEntry(buildMove(item, rosa))).toMatchObject({
      error_code: 'forbidden',
    });
  });

  test("another team's item or consumer is not found", async () => {
    const { coach, rosa, item } = await createCrew();
    const otherCrew = await createCrew();

    expect(
      await coach.sendEntries([
        buildMove(item, otherCrew.rosa),
        buildMove(otherCrew.item, rosa),
      ]),
    ).toMatchObject([{ error_code: 'not_found' }, { error_code: 'not_found' }]);
  });

  test('a removed item is not found', async () => {
    const { coach, rosa, item } = await createCrew();
    await coach.applyEntry(buildDelete('list_items', item.id));

    expect(await coach.sendEntry(buildMove(item, rosa))).toMatchObject({
      error_code: 'not_found',
    });
  });

  test('it overrides only the moves that its author did not know', async () => {
    const { coach, daniel, rosa, tom, item } = await createCrew();
    const knownMove = buildMove(item, rosa);
    const fields = { known_move_ids: [knownMove.id] };

    await coach.sendEntries([
      knownMove,
      buildMove(item, tom, fields),
      buildMove(item, daniel, fields),
    ]);

    const [{ recent_moves }] = await coach.readLiveRows('list_items');
    expect(recent_moves.map(move => move.is_overridden)).toEqual([
      false,
      true,
      false,
    ]);
  });
});

test('recent_moves keeps the latest moves only', async () => {
  const { coach, rosa, item } = await createCrew();
  const moves = Array.from({ length: MAX_RECENT_MOVES + 1 }, () =>
    buildDayMove(item, rosa),
  );

  await coach.sendEntries(moves);

  const [{ recent_moves }] = await coach.readLiveRows('list_items');
  expect(recent_moves.map(move => move.id)).toEqual(
    moves.slice(1).map(move => move.id),
  );
});
