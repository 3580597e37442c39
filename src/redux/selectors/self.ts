import { lruMemoize } from '@reduxjs/toolkit';
import { deriveId } from '../../domain/ids';
import type { Consumer } from '../../domain/types';
import type { RootState } from '../store';
import { selectOwnName, selectUserId } from './session';

const deriveCachedId = lruMemoize(deriveId);

/** "Set up for myself" gives the person this id, so every phone of the account recognizes them. */
export function selectOwnConsumerId(state: RootState, teamId: string): string {
  return deriveCachedId('self', teamId, selectUserId(state) ?? '');
}

export function selectIsSelf(state: RootState, consumer: Consumer): boolean {
  return consumer.id === selectOwnConsumerId(state, consumer.team_id);
}

/** Returns "your" or "Maya's". */
export function selectPossessive(state: RootState, consumer: Consumer): string {
  return selectIsSelf(state, consumer) ? 'your' : `${consumer.display_name}'s`;
}

/** A new account is named after the local part of its address. */
export function selectHasDefaultName(state: RootState): boolean {
  const { identity } = state.session;
  return (
    identity?.kind === 'account' &&
    identity.profile.email.startsWith(`${selectOwnName(state)}@`)
  );
}
