import { expect, test } from 'vitest';
import { createAppClient } from './support/testServer.js';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

test("the iOS file names the app and its links' paths", async () => {
  const api = createAppClient({ APPLE_TEAM_ID: 'ABCDE12345' });

  const { body } = await api.get(APPLE_PATH).expect(200);

  expect(body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.app.steplark'],
      components: [{ '/': '/sign-in' }, { '/': '/invitation' }],
    },
  ]);
});

test('the Android file lists every certificate', async () => {
  const fingerprints = ['AB', '0F'].map(byte => Array(32).fill(byte).join(':'));
  const api = createAppClient({
    ANDROID_CERT_FINGERPRINTS: fingerprints.join(', '),
  });

  const { body } = await api.get(ANDROID_PATH).expect(200);

  expect(body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.steplark',
    sha256_cert_fingerprints: fingerprints,
  });
});

test.each([APPLE_PATH, ANDROID_PATH])(
  '%s is absent without its setting',
  async path => {
    const api = createAppClient({
      APPLE_TEAM_ID: undefined,
      ANDROID_CERT_FINGERPRINTS: undefined,
    });

    await api.get(path).expect(404);
  },
);
