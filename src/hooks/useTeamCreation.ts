import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { generateId } from '../domain/ids';
import type { Team } from '../domain/types';
import { changeDisplayName } from '../services/session/sessionActions';
import { openTeam } from '../services/session/teamActions';

interface TeamCreation extends Pick<Team, 'name' | 'kind'> {
  /** Replaces the account's display name. */
  ownName?: string;
  /** Runs also when the sync has delivered the team first and the screen has closed. */
  onCreated?(teamId: string): void;
}

/** Creates a team and makes it the active one. A retry uses the same id, so it creates no second team. */
export function useTeamCreation(): UseMutationResult<
  void,
  Error,
  TeamCreation
> {
  const services = useServices();
  const [id] = useState(generateId);
  return useMutation({
    async mutationFn({ name, kind, ownName, onCreated }) {
      if (ownName) {
        await changeDisplayName(services, ownName);
      }
      await services.api.sendRequest('post', '/teams', {
        body: { id, name, kind },
      });
      onCreated?.(id);
      await openTeam(services, id);
    },
  });
}
