import {
  buildCompletion,
  buildListItem,
  buildPersonRows,
  buildTask,
  START_TIME,
} from '../../test/factories';
import { buildNotificationSchedule } from './notificationSchedule';
import { getLocalDateTime } from './time';

const TASKS = [buildTask('brush-teeth'), buildTask('take-medicine')];

function buildSchedule(rows, now = START_TIME) {
  return buildNotificationSchedule({
    people: [buildPersonRows(rows)],
    tasksById: Object.fromEntries(TASKS.map(task => [task.id, task])),
    now: Date.parse(now),
  });
}

function listLocalTimes({ upcoming }) {
  return upcoming.map(({ timestamp }) =>
    Object.values(getLocalDateTime(timestamp, 'America/Chicago')).join(' '),
  );
}

test('only an item due within 24 hours gets a follow-up', () => {
  const schedule = buildSchedule({
    items: [buildListItem({ daily_time: '10:00' })],
  });

  expect(listLocalTimes(schedule).slice(0, 4)).toEqual([
    '2027-01-12 10:00',
    '2027-01-12 10:10',
    '2027-01-13 10:00',
    '2027-01-14 10:00',
  ]);
});

test('a Monday-Wednesday-Friday item has no notification on Tuesday', () => {
  const schedule = buildSchedule({
    items: [buildListItem({ daily_time: '10:00', weekdays: [1, 3, 5] })],
  });

  expect(listLocalTimes(schedule).slice(0, 4)).toEqual([
    '2027-01-13 10:00',
    '2027-01-15 10:00',
    '2027-01-18 10:00',
    '2027-01-20 10:00',
  ]);
});

test.each([
  [
    '2027-03-10T16:00:00Z',
    ['2027-03-13T15:00:00.000Z', '2027-03-14T14:00:00.000Z'],
  ],
  [
    '2027-11-03T16:00:00Z',
    ['2027-11-06T14:00:00.000Z', '2027-11-07T15:00:00.000Z'],
  ],
])(
  'a 09:00 alert planned at %s stays at 09:00 across the daylight-saving change',
  (now, expectedInstants) => {
    const { upcoming } = buildSchedule(
      { items: [buildListItem({ daily_time: '09:00' })] },
      now,
    );

    expect(
      upcoming
        .slice(3, 5)
        .map(({ timestamp }) => new Date(timestamp).toISOString()),
    ).toEqual(expectedInstants);
  },
);

test('items due in the same minute share a notification', () => {
  const items = [
    buildListItem({ daily_time: '10:00' }),
    buildListItem({
      taskKey: 'take-medicine',
      daily_time: '10:00',
      position: 1,
    }),
  ];

  expect(buildSchedule({ items }).upcoming[0].title).toBe(
    'Brush teeth and Take medicine',
  );
});

test('the 50th notification is the last and asks to open the app', () => {
  const { upcoming, endDate } = buildSchedule({
    items: [buildListItem({ daily_time: '10:00' })],
  });

  expect(upcoming).toHaveLength(50);
  expect(upcoming[49].body).toContain('Open Steplark');
  expect(endDate).toBe('2027-03-01');
});

test('an overdue item keeps its notification and its follow-up', () => {
  const schedule = buildSchedule({
    items: [buildListItem({ daily_time: '08:55', on_date: '2027-01-12' })],
  });

  expect(schedule.overdueIds).toHaveLength(1);
  expect(listLocalTimes(schedule)).toEqual(['2027-01-12 09:05']);
});

test('a completed item has no notification that day', () => {
  const item = buildListItem({ daily_time: '08:55', on_date: '2027-01-12' });

  expect(
    buildSchedule({ items: [item], completions: [buildCompletion(item)] }),
  ).toEqual({ upcoming: [], overdueIds: [], endDate: null });
});

test('a follow-up is never scheduled for the next day', () => {
  const schedule = buildSchedule({
    items: [buildListItem({ daily_time: '23:55', on_date: '2027-01-12' })],
  });

  expect(listLocalTimes(schedule)).toEqual(['2027-01-12 23:55']);
});

test('an item whose task was deleted has no notification', () => {
  const item = buildListItem({ taskKey: 'deleted', daily_time: '10:00' });

  expect(buildSchedule({ items: [item] }).upcoming).toEqual([]);
});
