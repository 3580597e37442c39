import { listCatalogTasks } from '../catalog/catalogTasks';
import { ROUTINES } from '../catalog/routines/routines';
import { buildCatalogEntry } from './library';
import { createRoutineSearch, createTaskSearch } from './taskSearch';

const searchTasks = createTaskSearch(listCatalogTasks().map(buildCatalogEntry));

function findTitles(query) {
  return searchTasks(query).items.map(entry => entry.title);
}

describe.each(
  Object.entries({
    typos: {
      showr: 'Take a shower',
      teeht: 'Brush teeth',
      medecine: 'Take medicine',
      vaccum: 'Vacuum the rug',
      vacume: 'Vacuum the rug',
      brekfast: 'Eat breakfast',
      'blood presure': 'Check blood pressure',
      deoderant: 'Put on deodorant',
      sandwhich: 'Make a sandwich',
      toliet: 'Use the toilet',
    },
    synonyms: {
      meds: 'Take medicine',
      pill: 'Take medicine',
      tooth: 'Brush teeth',
      potty: 'Use the toilet',
      pjs: 'Put on pajamas',
      nap: 'Take an afternoon rest',
      meltdown: 'Take deep breaths',
      'call mom': 'Call family',
      'tie shoes': 'Tie shoelaces',
      'Dr. appointment': 'Visit the doctor',
    },
    inflections: {
      shaving: 'Shave your face',
      'hand washing': 'Wash hands',
      'mopping floors': 'Mop the floor',
      'grocery shopping': 'Shop for groceries',
      'hearing aid': 'Put in hearing aids',
      dish: 'Wash dishes',
    },
    'stop words': {
      'brushing my teeth': 'Brush teeth',
      'take her pills': 'Take medicine',
      'time for meds': 'Take medicine',
      'go to the bathroom': 'Use the toilet',
      'go to bed': 'Go to bed',
      'walk dog': 'Walk the dog',
      'clock in': 'Clock in',
      'clock out': 'Clock out',
    },
    'unfinished words': {
      b: 'Brush teeth',
      to: 'Use the toilet',
      'brush m': 'Brush teeth',
      'brush h': 'Brush your hair',
      brushin: 'Brush teeth',
    },
    'case and punctuation': {
      ' TV ': 'Watch TV',
      'today’s date': "Check today's date",
      '911!': 'Call 911',
    },
  }),
)('%s', (_name, expectedTitles) => {
  test.each(Object.entries(expectedTitles))(
    '"%s" ranks "%s" first',
    (query, expectedTitle) => {
      expect(findTitles(query)[0]).toBe(expectedTitle);
    },
  );
});

test('every title ranks its own task first', () => {
  const titles = listCatalogTasks().map(task => task.title);

  expect(titles.filter(title => findTitles(title)[0] !== title)).toEqual([]);
});

test('a title match ranks above a synonym match', () => {
  expect(findTitles('laundry').slice(0, 2)).toEqual([
    'Sort laundry',
    'Wash clothes',
  ]);
});

test.each(['cafe', 'café'])('"%s" matches a category synonym', query => {
  expect(findTitles(query)).toContain('Roll silverware');
});

test.each(['piano', 'diaper', 'insulin', '???', '🎹'])(
  '"%s" matches nothing',
  query => {
    expect(findTitles(query)).toEqual([]);
  },
);

test('the result is partial when no task matches every word', () => {
  expect(searchTasks('feed the dog').isPartial).toBe(true);
});

test('an unfinished stop word does not make the result partial', () => {
  expect(searchTasks('floss m').isPartial).toBe(false);
});

test('"morning routine" finds that routine', () => {
  const { items } = createRoutineSearch(ROUTINES)('morning routine');

  expect(items.map(routine => routine.title)).toEqual(['Morning']);
});
