export interface AppLink {
  kind: 'sign-in' | 'invitation';
  token: string;
}

// React Native's URL class parses the path of HTTP(S) URLs only.
const LINK_PATTERN = /\/(sign-in|invitation)\/?\?(?:.*&)?token=([\w-]+)/;

/** Parses `steplark://<kind>?token=…` and its HTTPS form. */
export function parseAppLink(url: string): AppLink | null {
  const [, kind, token] = LINK_PATTERN.exec(url) ?? [];
  return token ? { kind: kind as AppLink['kind'], token } : null;
}
