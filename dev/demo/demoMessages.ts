import { DEMO_LOGINS, type DemoLogin } from './demoLogins';
import { DEMO_DOCUMENT, type MessagePlan, type ResourcePlan } from './messages';

// Demo data. Every name, number and address in this file is made up.

export interface DemoMessage extends MessagePlan {
  author: DemoLogin;
}

const { familyOwner, familyCaregiver, crewOwner, crewCoach } = DEMO_LOGINS;

export const FAMILY_MESSAGES: DemoMessage[] = [
  {
    author: familyOwner,
    body: "Here is the plan from Maya's review.",
    file: DEMO_DOCUMENT,
  },
  {
    author: familyCaregiver,
    body: 'Thanks! She caught the bus on her own today.',
  },
  {
    author: familyCaregiver,
    body: 'Walter has three days of evening pills left. Who do I call for a refill?',
  },
  {
    author: familyOwner,
    body: 'Corner Pharmacy, (312) 555-0142. They deliver.',
  },
  { author: familyCaregiver, body: 'Done. It comes tomorrow.' },
];

export const FAMILY_RESOURCES: ResourcePlan[] = [
  {
    title: 'Corner Pharmacy',
    note: '(312) 555-0142\nOpen until 9 PM. Refills at example.com/refill',
  },
  {
    title: 'Dr. Anita Velasco',
    note: "Walter's doctor\n(312) 555-0117\nclinic@example.com\n48 Larkfield Avenue, Springfield, IL",
  },
  {
    title: "Maya's support plan",
    note: 'Read this before your first visit.',
    file: DEMO_DOCUMENT,
  },
];

export const CREW_MESSAGES: DemoMessage[] = [
  {
    author: crewOwner,
    body: 'The delivery comes at 10 today, so the stockroom will be busy.',
  },
  {
    author: crewCoach,
    body: 'Got it. Daniel stocked every shelf yesterday without a replay.',
  },
];

export const CREW_RESOURCES: ResourcePlan[] = [
  { title: 'Coaching plan', note: '', file: DEMO_DOCUMENT },
  {
    title: 'Van dispatch',
    note: 'Call by 4 PM the day before.\n(312) 555-0168\nrides@example.com',
  },
];
