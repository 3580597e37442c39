import { createContext } from 'react';
import type { Team } from '../domain/types';
import { useRequiredContext } from '../hooks/useRequiredContext';

/** The active team of the caregiver screens. */
export const TeamContext = createContext<Team | null>(null);

export function useTeam(): Team {
  return useRequiredContext(TeamContext, 'TeamContext');
}
