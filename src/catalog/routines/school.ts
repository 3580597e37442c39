import type { Routine } from '../types';

export const SCHOOL_ROUTINES: Routine[] = [
  {
    title: 'School day',
    description: 'From the bus to pickup',
    pictureTaskKey: 'ride-the-school-bus',
    age: ['child', 'teen'],
    setting: 'school',
    items: [
      { taskKey: 'pack-backpack', suggestedTime: '07:30' },
      { taskKey: 'ride-the-school-bus', suggestedTime: '07:45' },
      { taskKey: 'hang-up-coat-and-bag' },
      { taskKey: 'greet-teacher' },
      { taskKey: 'turn-in-homework' },
      { taskKey: 'check-the-class-schedule' },
      { taskKey: 'buy-school-lunch', suggestedTime: '11:45' },
      { taskKey: 'return-lunch-tray' },
      { taskKey: 'wait-for-pickup', suggestedTime: '15:00' },
    ],
  },
  {
    title: 'After school',
    description: 'A snack, homework and free time',
    pictureTaskKey: 'do-homework',
    age: ['child', 'teen'],
    setting: 'school',
    items: [
      { taskKey: 'hang-up-coat-and-bag' },
      { taskKey: 'have-a-snack', suggestedTime: '15:45' },
      { taskKey: 'do-homework', suggestedTime: '16:15' },
      { taskKey: 'pack-backpack' },
      { taskKey: 'listen-to-music' },
    ],
  },
];
