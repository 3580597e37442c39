import type { TemplateContent } from '../mail/template.js';

export const LINK_LIFETIME_MINUTES = 15;

export function buildSignInMail(url: string, code: string): TemplateContent {
  return {
    heading: 'Sign in to Steplark',
    paragraphs: [
      'Open this e-mail on the phone that has Steplark, then tap the button.',
    ],
    button: { label: 'Sign in', url },
    code: {
      label: 'On another phone or tablet, type this code:',
      value: `${code.slice(0, 4)} ${code.slice(4)}`,
    },
    footer: `The link and the code work once, for ${LINK_LIFETIME_MINUTES} minutes. If you didn't ask for them, you can ignore this e-mail.`,
  };
}

export function buildSignInPage(token: string): TemplateContent {
  return {
    heading: 'Finish signing in',
    paragraphs: ['Tap the button on the phone that has Steplark.'],
    button: {
      label: 'Open Steplark',
      url: `steplark://sign-in?token=${encodeURIComponent(token)}`,
    },
    footer:
      'Is Steplark on another phone or tablet? Type the code from the e-mail there instead.',
  };
}
