import type { KeychainAdapter } from '../../platform/adapters';

/** Caches the token. A failed read is not cached, because a locked keychain opens later. */
export function createTokenStore(keychain: KeychainAdapter): KeychainAdapter {
  let cachedToken: string | null = null;
  return {
    async readToken() {
      cachedToken ??= await keychain.readToken();
      return cachedToken;
    },
    async writeToken(token) {
      await keychain.writeToken(token);
      cachedToken = token;
    },
    async deleteToken() {
      await keychain.deleteToken();
      cachedToken = null;
    },
  };
}
