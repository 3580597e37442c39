import { ApiError } from '../http/errors.js';
import { defineRoute } from '../http/route.js';
import { appSiteAssociationSchema, assetLinksSchema } from './schemas.js';

// These equal the values in android/ and ios/.
const APPLICATION_ID = 'app.steplark';
const LINK_PATHS = ['/sign-in', '/invitation'];

export const appLinkRoutes = [
  defineRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Let the iOS app open sign-in and invitation links',
    result: appSiteAssociationSchema,
    async handle(_input, { config }) {
      if (!config.APPLE_TEAM_ID) {
        throw new ApiError('not_found', 'APPLE_TEAM_ID is not set');
      }
      const appIDs = [`${config.APPLE_TEAM_ID}.${APPLICATION_ID}`];
      const components = LINK_PATHS.map(path => ({ '/': path }));
      return { applinks: { details: [{ appIDs, components }] } };
    },
  }),

  defineRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Let the Android app open sign-in and invitation links',
    result: assetLinksSchema,
    async handle(_input, { config }) {
      if (!config.ANDROID_CERT_FINGERPRINTS) {
        throw new ApiError('not_found', 'ANDROID_CERT_FINGERPRINTS is not set');
      }
      return [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APPLICATION_ID,
            sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
          },
        },
      ];
    },
  }),
];
