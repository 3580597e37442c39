export const DEMO_PIN = '1234';

export const DEMO_LOGINS = {
  familyOwner: { email: 'family@example.com', label: 'Family: owner' },
  crewOwner: { email: 'crew@example.com', label: 'Crew: owner' },
};
