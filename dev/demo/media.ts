import { createReadStream } from 'node:fs';
import path from 'node:path';
import axios from 'axios';
import { generateId } from '../../src/domain/ids';
import type { MediaKind } from '../../src/domain/types';
import { convertToRequestError } from '../../src/services/api/requestError';
import type { ApiCaller } from './apiCaller';

/** Streams a file to the server, as a phone does, and returns its ref. */
export async function uploadMedia(
  caller: ApiCaller,
  teamId: string,
  filePath: string,
  kind: MediaKind,
): Promise<string> {
  const ref = generateId() + path.extname(filePath);
  try {
    await axios.post(`${caller.apiUrl}/media`, createReadStream(filePath), {
      params: { ref, team_id: teamId, kind },
      headers: {
        Authorization: `Bearer ${caller.token}`,
        'Content-Type': 'application/octet-stream',
      },
      // Following redirects would buffer the body.
      maxRedirects: 0,
    });
  } catch (error) {
    throw convertToRequestError(error);
  }
  return ref;
}
