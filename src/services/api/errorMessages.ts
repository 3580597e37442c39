import { MAX_ITEMS_PER_LIST } from '../../constants/limits';
import { formatCount } from '../../domain/formatting';
import {
  describeDurationLimit,
  describeSizeLimit,
} from '../../domain/media/limits';
import { RequestError, type RequestErrorCode } from './requestError';

export const ERROR_MESSAGES: Record<RequestErrorCode, string> = {
  unreachable: "Can't reach Steplark. Check the internet connection.",
  timeout: 'Steplark is taking too long to answer.',
  unexpected_response: "Steplark's server isn't available right now.",
  invalid_request: "Steplark's server didn't accept that request.",
  invalid_email:
    "That doesn't look like an e-mail address. Check it for typos.",
  range_too_large:
    'One file holds up to 50,000 entries. Choose one person or fewer dates.',
  link_invalid: "That link doesn't work. Ask for a new one.",
  link_expired: 'That link has expired. Ask for a new one.',
  link_used: 'That link was already used. Ask for a new one.',
  code_invalid: "That code isn't right. Check it and try again.",
  code_expired: 'That code has expired. Ask for a new one.',
  code_used: 'That code was already used. Ask for a new one.',
  invitation_invalid: "That invitation link doesn't work. Ask for a new one.",
  invitation_expired: 'That invitation has expired. Ask for a new one.',
  invitation_used: 'That invitation was already used to join the team.',
  invitation_cancelled: 'That invitation was cancelled. Ask for a new one.',
  account_exists:
    'That address already has an account. Sign in to join the team.',
  already_member: 'Someone with that address is already a member.',
  owner_required: 'A team needs an owner. Make someone else the owner first.',
  unauthenticated: 'This phone has been signed out.',
  forbidden: "You don't have permission to do that.",
  access_revoked: 'This phone was removed from the team.',
  not_found: 'That has been removed.',
  too_many_items: `A list can have up to ${MAX_ITEMS_PER_LIST} items. Remove one first.`,
  consumer_absent: 'That person has the day off, so the item was not moved.',
  day_ended: 'That day was over before the move could be sent.',
  item_completed: 'That item was already done, so it was not moved.',
  steps_changed:
    'Someone else changed the steps at the same time, so theirs were kept.',
  too_many_teams: 'You can be in up to 50 teams. Leave one first.',
  too_many_consumers: 'A team can have up to 1,000 people. Remove one first.',
  too_many_tasks: 'A team can have up to 10,000 tasks. Delete one first.',
  too_many_resources:
    'A team can have up to 2,000 resources. Delete one first.',
  media_quota_exceeded:
    'This team has used its 50 GB for files. A deleted file frees its space after 30 days.',
  payload_too_large: 'That is too large to send.',
  picture_too_large: `A picture is too large. ${describeSizeLimit('picture')}`,
  audio_too_large: `A recording is too large. ${describeSizeLimit('audio')}`,
  video_too_large: `A video is too large. ${describeSizeLimit('video')}`,
  document_too_large: `A document is too large. ${describeSizeLimit('document')}`,
  audio_too_long: `A recording is too long. ${describeDurationLimit('audio')}`,
  video_too_long: `A video is too long. ${describeDurationLimit('video')}`,
  media_invalid: "A file is damaged, or in a format that Steplark can't use.",
  media_missing: 'A file is no longer available. Add it again.',
  range_not_satisfiable: "That part of the file doesn't exist.",
  storage_full:
    'This phone has no room for pictures, recordings or videos. Free up some storage space.',
  transfer_failed: "A file didn't arrive in one piece.",
  rate_limited: 'Too many tries.',
  internal_error: "Steplark's server had a problem.",
  not_ready: "Steplark's server isn't available right now.",
  mail_unavailable:
    "Steplark couldn't send the e-mail. Check the address and try again.",
};

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** An expected refusal whose message is a sentence for the user. */
export class UserError extends Error {}

/** Returns a sentence for the user that names the cause of `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserError) {
    return error.message;
  }
  if (!(error instanceof RequestError)) {
    return UNKNOWN_ERROR_MESSAGE;
  }
  // A newer server can send a code that this version does not have.
  const message = ERROR_MESSAGES[error.code] ?? UNKNOWN_ERROR_MESSAGE;
  return error.retryAfterSeconds
    ? `${message} Try again in ${formatCount(Math.ceil(error.retryAfterSeconds / 60), 'minute')}.`
    : message;
}
