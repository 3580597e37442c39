import type { ApiSchemas } from '../../domain/types';
import { clearLocalData } from '../../redux/actions';
import { selectUnsentEntries } from '../../redux/selectors/outbox';
import { updateRuntime } from '../../redux/slices/runtimeSlice';
import {
  type Identity,
  setIdentity,
  updateProfile,
} from '../../redux/slices/sessionSlice';
import { UserError } from '../api/errorMessages';
import type { CoreServices } from '../coreServices';

const SIGN_OUT_TIMEOUT_MS = 3000;

function getOwnerId(identity: Identity): string {
  return identity.kind === 'account'
    ? identity.profile.id
    : identity.consumerId;
}

/** Signing in again as the same account or person keeps the local copy and the Outbox. */
async function startSession(
  { store, tokenStore, queryClient }: CoreServices,
  token: string,
  identity: Identity,
): Promise<void> {
  const previousIdentity = store.getState().session.identity;
  if (
    previousIdentity &&
    getOwnerId(previousIdentity) !== getOwnerId(identity)
  ) {
    if (selectUnsentEntries(store.getState()).length > 0) {
      throw new UserError(
        'This phone has unsent changes from someone else. Sign in as them to send the changes, or sign out first.',
      );
    }
    store.dispatch(clearLocalData());
    queryClient.removeQueries();
  }
  await tokenStore.writeToken(token);
  store.dispatch(setIdentity(identity));
}

export async function signInWithProof(
  services: CoreServices,
  proof: ApiSchemas['SignInProof'],
): Promise<void> {
  const { token, profile } = await services.api.sendRequest(
    'post',
    '/auth/verify',
    { body: proof },
  );
  await startSession(services, token, { kind: 'account', profile });
}

/** Creates the account of an invited address, which joins the team. */
export async function signUpWithInvitation(
  services: CoreServices,
  signUp: ApiSchemas['InvitationSignUp'],
): Promise<void> {
  const { token, profile } = await services.api.sendRequest(
    'post',
    '/invitations/sign-up',
    { body: signUp },
  );
  await startSession(services, token, { kind: 'account', profile });
}

export async function changeDisplayName(
  { api, store }: CoreServices,
  displayName: string,
): Promise<void> {
  const profile = await api.sendRequest('patch', '/account', {
    body: { display_name: displayName },
  });
  store.dispatch(updateProfile(profile));
}

export async function pairDevice(
  services: CoreServices,
  code: string,
): Promise<void> {
  const session = await services.api.sendRequest('post', '/pairing/redeem', {
    body: {
      code,
      installation_id: services.store.getState().installation.id,
      device_name: services.adapters.deviceName,
    },
  });
  await startSession(services, session.token, {
    kind: 'device',
    deviceId: session.device_id,
    teamId: session.team_id,
    consumerId: session.consumer_id,
  });
}

/** Deletes the local copy, the Outbox, cached responses and the token from this phone. */
export async function endSession({
  adapters,
  store,
  tokenStore,
  queryClient,
}: CoreServices): Promise<void> {
  store.dispatch(clearLocalData());
  queryClient.removeQueries();
  await tokenStore.deleteToken();
  await adapters.sharing.deleteSharedCopy();
}

/** Ends a session that the server has revoked. The Sign-in screen then gives the reason. */
export function endRevokedSession(services: CoreServices): Promise<void> {
  const { identity } = services.store.getState().session;
  if (identity) {
    services.store.dispatch(
      updateRuntime({ revokedIdentityKind: identity.kind }),
    );
  }
  return endSession(services);
}

export function revokeSession(
  { api, store }: CoreServices,
  timeoutMs?: number,
): Promise<void> {
  return api.sendRequest('delete', '/auth/session', {
    query: { installation_id: store.getState().installation.id },
    timeoutMs,
  });
}

/** Works offline too. A token that the server could not revoke is deleted here and expires there. */
export async function signOutUser(services: CoreServices): Promise<void> {
  await Promise.allSettled([revokeSession(services, SIGN_OUT_TIMEOUT_MS)]);
  await endSession(services);
}
