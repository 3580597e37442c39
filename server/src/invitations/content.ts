import type { TemplateContent } from '../mail/template.js';
import type { Invitation } from './schemas.js';
import type { InvitationFault } from './validity.js';

export const INVITATION_LIFETIME_DAYS = 7;

const ROLE_DESCRIPTIONS: Record<Invitation['role'], string> = {
  caregiver: 'As a caregiver, you can change lists and see what got done.',
  coach: 'As a coach, you can change lists, move tasks and see what got done.',
  viewer: 'As a viewer, you can see lists and what got done.',
};

const FAULT_HEADINGS: Record<InvitationFault, string> = {
  invalid: "This invitation link doesn't work",
  used: 'This invitation was already used',
  cancelled: 'This invitation was cancelled',
  expired: 'This invitation has expired',
};

export function buildInvitationMail(
  invitation: Pick<Invitation, 'team_name' | 'inviter_name' | 'role'>,
  url: string,
): TemplateContent {
  return {
    heading: `${invitation.inviter_name} invited you to ${invitation.team_name}`,
    paragraphs: [
      `Steplark is a to-do list of pictures that speak. ${ROLE_DESCRIPTIONS[invitation.role]}`,
      'Install Steplark on your own phone, then tap the button there. Or sign in to the app with this e-mail address.',
    ],
    button: { label: 'See the invitation', url },
    footer: `The invitation works once, for ${INVITATION_LIFETIME_DAYS} days. It is only for you, so don't forward it. If you didn't expect it, you can ignore this e-mail.`,
  };
}

export function buildInvitationPage(token: string): TemplateContent {
  return {
    heading: 'Join your team',
    paragraphs: ['Tap the button on the phone that has Steplark.'],
    button: {
      label: 'Open Steplark',
      url: `steplark://invitation?token=${encodeURIComponent(token)}`,
    },
    footer:
      'Is Steplark on another phone or tablet? Sign in there with the address that got this e-mail, and the invitation will be waiting.',
  };
}

export function buildFaultPage(fault: InvitationFault): TemplateContent {
  return {
    heading: FAULT_HEADINGS[fault],
    paragraphs: ['Ask the person who invited you to send a new one.'],
    footer: 'Already joined? Open Steplark and sign in.',
  };
}
