import { MAX_BATCH_ENTRIES } from '../../src/constants/limits';
import { generateId } from '../../src/domain/ids';
import type { ApiSchemas, Change } from '../../src/domain/types';
import {
  type ApiClient,
  createApiClient,
} from '../../src/services/api/apiClient';
import { fetchSyncPage } from '../../src/services/sync/syncPages';
import {
  fetchLatestMessage,
  getLinkToken,
  type InboxMessage,
} from './inboxClient';

export interface BackendUrls {
  apiUrl: string;
  inboxUrl: string;
}

/** An account or a paired device that uses the public API, without the app. */
export interface ApiCaller extends ApiClient {
  apiUrl: string;
  token: string | null;
  installationId: string;
}

/** A change with the stamp of an earlier time, when it has one. */
export type StampedChange = Change & { updated_at?: string };

function createCaller(
  { apiUrl }: BackendUrls,
  token: string | null,
  installationId = generateId(),
): ApiCaller {
  return {
    ...createApiClient({ url: apiUrl }, async () => token),
    apiUrl,
    token,
    installationId,
  };
}

export async function requestSignInMessage(
  urls: BackendUrls,
  email: string,
): Promise<InboxMessage> {
  // A client address per account keeps many test logins under the server's limit per IP address.
  const response = await fetch(`${urls.apiUrl}/auth/link`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Forwarded-For': `2001:db8::${generateId().slice(0, 4)}`,
    },
    body: JSON.stringify({ email }),
  });
  if (!response.ok) {
    throw new Error(
      `POST /auth/link returned ${response.status}: ${await response.text()}`,
    );
  }
  return fetchLatestMessage(urls.inboxUrl, email);
}

export async function signInCaller(
  urls: BackendUrls,
  email: string,
): Promise<ApiCaller> {
  const token = getLinkToken(await requestSignInMessage(urls, email));
  const session = await createCaller(urls, null).sendRequest(
    'post',
    '/auth/verify',
    { body: { token } },
  );
  return createCaller(urls, session.token);
}

export async function requestPairingCode(
  caregiver: ApiCaller,
  consumerId: string,
): Promise<string> {
  return (
    await caregiver.sendRequest('post', '/pairing', {
      body: { consumer_id: consumerId },
    })
  ).code;
}

export async function pairCaller(
  urls: BackendUrls,
  caregiver: ApiCaller,
  consumerId: string,
  installationId = generateId(),
): Promise<ApiCaller> {
  const session = await createCaller(urls, null).sendRequest(
    'post',
    '/pairing/redeem',
    {
      body: {
        code: await requestPairingCode(caregiver, consumerId),
        installation_id: installationId,
        device_name: 'Demo phone',
      },
    },
  );
  return createCaller(urls, session.token, installationId);
}

/** Throws when the server refuses a change. */
export async function sendChanges(
  caller: ApiCaller,
  changes: StampedChange[],
): Promise<void> {
  const entries = changes.map(change => ({
    id: generateId(),
    updated_at: new Date().toISOString(),
    ...change,
  }));
  for (let index = 0; index < entries.length; index += MAX_BATCH_ENTRIES) {
    const { results } = await caller.sendRequest('post', '/outbox', {
      body: {
        installation_id: caller.installationId,
        entries: entries.slice(index, index + MAX_BATCH_ENTRIES),
      },
    });
    const refusal = results.find(
      ({ status }) => status === 'rejected' || status === 'stale',
    );
    if (refusal) {
      throw new Error(
        `entry was refused: ${JSON.stringify([refusal, entries.find(entry => entry.id === refusal.entry_id)])}`,
      );
    }
  }
}

/** Syncs a paired device and reports its status, as the app does. */
export async function reportDeviceStatus(
  device: ApiCaller,
  status: Partial<ApiSchemas['DeviceStatus']> = {},
): Promise<void> {
  const { rows } = await fetchSyncPage(device);
  await device.sendRequest('put', '/device-status', {
    body: {
      installation_id: device.installationId,
      name: 'Demo phone',
      notifications_enabled: true,
      exact_alarms_enabled: true,
      alerts_end_date: null,
      storage_full: false,
      consumers: rows.consumers ?? [],
      ...status,
    },
  });
}
