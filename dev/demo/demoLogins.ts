export const DEMO_PIN = '1234';

export interface DemoLogin {
  email: string;
  /** Made up. */
  displayName: string;
  label: string;
}

export const DEMO_LOGINS = {
  familyOwner: {
    email: 'family@example.com',
    displayName: 'Elena Brooks',
    label: 'Family: owner',
  },
  familyCaregiver: {
    email: 'caregiver@example.com',
    displayName: 'Marcus Hale',
    label: 'Family: caregiver',
  },
  crewOwner: {
    email: 'crew@example.com',
    displayName: 'Dana Okafor',
    label: 'Crew: owner',
  },
  crewCoach: {
    email: 'coach@example.com',
    displayName: 'Priya Raman',
    label: 'Crew: coach',
  },
  viewer: {
    email: 'viewer@example.com',
    displayName: 'Owen Lindqvist',
    label: 'Both teams: viewer',
  },
} satisfies Record<string, DemoLogin>;

/** The people as whom the preview can pair its second phone. */
export const DEMO_PAIRINGS = [
  { owner: DEMO_LOGINS.familyOwner, personName: 'Maya' },
  { owner: DEMO_LOGINS.familyOwner, personName: 'Walter' },
  { owner: DEMO_LOGINS.crewOwner, personName: 'Daniel' },
  { owner: DEMO_LOGINS.crewOwner, personName: 'Amir' },
];
