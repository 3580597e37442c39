import type { ApiSchemas } from '../../src/domain/types';
import { type ApiCaller, type BackendUrls, signInCaller } from './apiCaller';
import {
  fetchLatestMessage,
  getLinkToken,
  type InboxMessage,
} from './inboxClient';

export async function sendInvitation(
  urls: BackendUrls,
  inviter: ApiCaller,
  teamId: string,
  invitation: ApiSchemas['NewInvitation'],
): Promise<InboxMessage> {
  await inviter.sendRequest('post', '/teams/{team_id}/invitations', {
    path: { team_id: teamId },
    body: invitation,
  });
  return fetchLatestMessage(urls.inboxUrl, invitation.email);
}

/** Invites an address, signs in with it and accepts. Returns the new member. */
export async function addMember(
  urls: BackendUrls,
  inviter: ApiCaller,
  teamId: string,
  newInvitation: ApiSchemas['NewInvitation'],
): Promise<ApiCaller> {
  const message = await sendInvitation(urls, inviter, teamId, newInvitation);
  const member = await signInCaller(urls, newInvitation.email);
  const { invitation } = await member.sendRequest(
    'post',
    '/invitations/preview',
    { body: { token: getLinkToken(message) } },
  );
  await member.sendRequest('post', '/invitations/{invitation_id}/accept', {
    path: { invitation_id: invitation.id },
  });
  return member;
}
