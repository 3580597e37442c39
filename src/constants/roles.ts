import type { AssignableRole, Role } from '../domain/types';

export const ROLES: Record<Role, { label: string; description: string }> = {
  owner: {
    label: 'Owner',
    description: 'Does everything, and decides who is a member',
  },
  caregiver: {
    label: 'Caregiver',
    description:
      'Changes lists, pairs phones and invites others, in daily life',
  },
  coach: {
    label: 'Coach',
    description:
      'Changes lists, pairs phones and invites others, at work or school',
  },
  viewer: {
    label: 'Viewer',
    description: "Sees lists, history and reports, but can't change them",
  },
};

export const ASSIGNABLE_ROLES: AssignableRole[] = [
  'caregiver',
  'coach',
  'viewer',
];
