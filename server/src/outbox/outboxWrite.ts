import type { AccountCaller, Caller } from '../auth/callers.js';
import { ApiError } from '../http/errors.js';
import type { TeamWrite } from '../sync/teamWrites.js';

/** A team write on behalf of a member who may edit, or of one of the team's paired devices. */
export interface OutboxWrite extends TeamWrite {
  caller: Caller;
  installationId: string;
  /** The people whose phones must receive this write. */
  changedConsumerIds: Set<string>;
  /** Everyone who has one of these items for a day must receive it too. */
  changedItemIds: Set<string>;
}

export function assertAccountCaller(
  write: OutboxWrite,
): asserts write is OutboxWrite & { caller: AccountCaller } {
  if (write.caller.kind === 'device') {
    throw new ApiError(
      'forbidden',
      'operation requires a session token, not a device token',
    );
  }
}

export function assertConsumerAccess(
  { caller }: OutboxWrite,
  consumerId: string,
): void {
  if (caller.kind === 'device' && caller.consumerId !== consumerId) {
    throw new ApiError(
      'forbidden',
      `device token is limited to consumer ${caller.consumerId}`,
    );
  }
}
