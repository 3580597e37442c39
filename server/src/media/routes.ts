import { authenticateCaller } from '../auth/callers.js';
import { ApiError } from '../http/errors.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { defineRoute } from '../http/route.js';
import { canWriteTeam } from '../teams/access.js';
import { getUploaderId, getVisibleMedia, listCallerTeamIds } from './access.js';
import { sendMediaFile } from './download.js';
import { reserveMedia } from './queries.js';
import {
  mediaMetadataSchema,
  mediaParamsSchema,
  reservationResultSchema,
  reservationSchema,
  uploadQuerySchema,
} from './schemas.js';
import { receiveUpload } from './upload.js';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload a file. Repeating an upload changes nothing',
    authenticate: authenticateCaller,
    query: uploadQuerySchema,
    hasBinaryBody: true,
    result: mediaMetadataSchema,
    async handle({ caller, query, request }, services) {
      if (!canWriteTeam(caller, query.team_id)) {
        throw new ApiError(
          'forbidden',
          `caller may not edit team ${query.team_id}`,
        );
      }
      await consumeRateLimit(services.pool, {
        name: 'uploads_per_caller',
        key: getUploaderId(caller),
      });
      return mediaMetadataSchema.parse(
        await receiveUpload(services, caller, query, request),
      );
    },
  }),
  defineRoute({
    method: 'post',
    path: '/media/reservations',
    summary:
      'Keep files for rows that are about to be sent, and list those that must be uploaded again',
    authenticate: authenticateCaller,
    body: reservationSchema,
    result: reservationResultSchema,
    async handle({ caller, body }, { pool }) {
      const teamIds = await listCallerTeamIds(pool, caller);
      const rows = await reserveMedia(pool, teamIds, body.refs);
      const storedRefs = new Set(rows.map(row => row.ref));
      return { missing_refs: body.refs.filter(ref => !storedRefs.has(ref)) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/:ref/metadata',
    summary: "Read a file's size, checksum and duration",
    authenticate: authenticateCaller,
    params: mediaParamsSchema,
    result: mediaMetadataSchema,
    async handle({ caller, params }, services) {
      return mediaMetadataSchema.parse(
        await getVisibleMedia(services, caller, params.ref),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/:ref',
    summary: 'Download a file, or the part of it in the Range header',
    authenticate: authenticateCaller,
    params: mediaParamsSchema,
    responseContentType: '*/*',
    async handle({ caller, params, response }, services) {
      const media = await getVisibleMedia(services, caller, params.ref);
      await sendMediaFile(services.config, media, response);
    },
  }),
];
