import { MONDAY_TO_FRIDAY } from '../../src/domain/time';
import type { AssignableRole, Fields, Team } from '../../src/domain/types';
import { DEMO_LOGINS, type DemoLogin } from './demoLogins';
import {
  CREW_MESSAGES,
  CREW_RESOURCES,
  type DemoMessage,
  FAMILY_MESSAGES,
  FAMILY_RESOURCES,
} from './demoMessages';
import type { ResourcePlan } from './messages';
import type { ItemPlan } from './rows';

// Demo data. Every name in this file is made up.

export interface DemoPerson extends Partial<Fields<'consumers'>> {
  display_name: string;
  items: ItemPlan[];
  hasAlertsOff?: boolean;
  videoTaskPosition?: number;
}

export interface DemoTeam extends Pick<Team, 'name' | 'kind'> {
  owner: DemoLogin;
  members: { login: DemoLogin; role: AssignableRole }[];
  people: DemoPerson[];
  messages: DemoMessage[];
  resources: ResourcePlan[];
}

const DINING_SHIFT: ItemPlan[] = [
  { key: 'clock-in', daily_time: '09:00' },
  { key: 'wash-hands' },
  { key: 'wipe-tables' },
  { key: 'sweep-the-floor' },
  { key: 'eat-lunch', daily_time: '12:30' },
];

const STOCKROOM_SHIFT: ItemPlan[] = [
  { key: 'clock-in', daily_time: '08:30' },
  { key: 'stock-shelves' },
  { key: 'eat-lunch', daily_time: '12:00' },
  { key: 'empty-the-trash', daily_time: '14:00' },
  { key: 'mop-the-floor' },
];

export const DEMO_FAMILY: DemoTeam = {
  name: 'Demo family',
  kind: 'family',
  messages: FAMILY_MESSAGES,
  resources: FAMILY_RESOURCES,
  owner: DEMO_LOGINS.familyOwner,
  members: [
    { login: DEMO_LOGINS.familyCaregiver, role: 'caregiver' },
    { login: DEMO_LOGINS.viewer, role: 'viewer' },
  ],
  people: [
    {
      display_name: 'Maya',
      videoTaskPosition: 3,
      items: [
        { key: 'make-the-bed' },
        { key: 'take-medicine', daily_time: '08:00' },
        { key: 'brush-teeth' },
        {
          key: 'catch-the-bus',
          daily_time: '08:40',
          weekdays: MONDAY_TO_FRIDAY,
        },
        { key: 'wash-clothes', weekdays: [6] },
        { key: 'take-a-shower', daily_time: '19:45' },
        ...[
          'listen-to-music',
          'walk-the-dog',
          'paint',
          'water-plants',
          'call-family',
          'do-a-puzzle',
        ].map(key => ({ key, choosable: true })),
      ],
    },
    {
      display_name: 'Walter',
      age_band: 'older_adult',
      list_layout: 'one_at_a_time',
      items: [
        { key: 'get-dressed' },
        { key: 'take-medicine', daily_time: '09:00' },
        { key: 'drink-water', daily_time: '11:30' },
        { key: 'eat-lunch', daily_time: '12:30' },
        { key: 'take-medicine', daily_time: '20:00' },
      ],
    },
  ],
};

export const DEMO_CREW: DemoTeam = {
  name: 'Demo café',
  kind: 'work',
  messages: CREW_MESSAGES,
  resources: CREW_RESOURCES,
  owner: DEMO_LOGINS.crewOwner,
  members: [
    { login: DEMO_LOGINS.crewCoach, role: 'coach' },
    { login: DEMO_LOGINS.viewer, role: 'viewer' },
  ],
  people: [
    { display_name: 'Daniel', items: STOCKROOM_SHIFT, hasAlertsOff: true },
    ...['Amir', 'Chloé', 'Hana', 'Luis', 'Rosa', 'Tom'].map(display_name => ({
      display_name,
      items: DINING_SHIFT,
    })),
    ...['Ben', 'Grace', 'Jamal', 'Noor', 'Zoë'].map(display_name => ({
      display_name,
      items: STOCKROOM_SHIFT,
    })),
  ],
};
