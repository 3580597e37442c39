import type { Caller } from '../auth/callers.js';
import type { Transaction } from '../database/transaction.js';
import {
  publishToAffectedConsumers,
  publishToTeam,
} from '../sync/teamWrites.js';
import { lockWritableTeam } from '../teams/access.js';
import { applyEntries, isNewCompletion } from './entries.js';
import { updateListVersions } from './listVersions.js';
import type { OutboxWrite } from './outboxWrite.js';
import { insertReceipts, renewReceipts } from './queries.js';
import type {
  EntryResult,
  OutboxBatch,
  OutboxEntry,
  OutboxResponse,
} from './schemas.js';

/** True for the entries that publishToAffectedConsumers covers. */
function isConsumerScoped({ table, operation }: OutboxEntry): boolean {
  return (
    ['completions', 'messages', 'resources'].includes(table) ||
    (table === 'list_items' && operation !== 'move')
  );
}

/** A completion holds the ids of the entries that wrote it, so those need no receipt. */
function omitAppliedCompletions(
  results: EntryResult[],
  entries: OutboxEntry[],
): EntryResult[] {
  const entryIds = new Set(
    entries.filter(isNewCompletion).map(entry => entry.id),
  );
  return results.filter(
    result => result.status !== 'applied' || !entryIds.has(result.entry_id),
  );
}

async function applyTeamEntries(
  write: OutboxWrite,
  entries: OutboxEntry[],
): Promise<EntryResult[]> {
  const replayResults = await renewReceipts(
    write,
    entries.map(entry => entry.id),
  );
  const replayedIds = new Set(replayResults.map(result => result.entry_id));
  const results = await applyEntries(
    write,
    entries.filter(entry => !replayedIds.has(entry.id)),
  );
  insertReceipts(write, omitAppliedCompletions(results, entries));
  updateListVersions(write);
  if (entries.every(isConsumerScoped)) {
    publishToAffectedConsumers(write);
  } else {
    publishToTeam(write);
  }
  return [...replayResults, ...results];
}

export async function applyBatch(
  database: Transaction,
  caller: Caller,
  batch: OutboxBatch,
  now: Date,
): Promise<OutboxResponse> {
  const validEntries = batch.entries.filter(entry => 'table' in entry);
  const sortedTeamIds = [
    ...new Set(validEntries.map(entry => entry.team_id)),
  ].sort();
  const resultsById = new Map<string, EntryResult>();
  const teamVersions: Record<string, number> = {};

  for (const teamId of sortedTeamIds) {
    const teamWrite = await lockWritableTeam(database, caller, teamId, now);
    if (!teamWrite) {
      continue;
    }
    const write: OutboxWrite = {
      ...teamWrite,
      caller,
      installationId: batch.installation_id,
      changedConsumerIds: new Set(),
      changedItemIds: new Set(),
    };
    teamVersions[teamId] = write.syncVersion;
    const results = await applyTeamEntries(
      write,
      validEntries.filter(entry => entry.team_id === teamId),
    );
    results.forEach(result => resultsById.set(result.entry_id, result));
  }

  return {
    results: batch.entries.map(
      entry =>
        resultsById.get(entry.id) ?? {
          entry_id: entry.id,
          status: 'rejected',
          error_code: 'table' in entry ? 'forbidden' : 'invalid_request',
        },
    ),
    team_versions: teamVersions,
  };
}
