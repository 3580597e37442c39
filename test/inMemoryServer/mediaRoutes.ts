import { hash } from 'node:crypto';
import { ApiRefusal } from './ApiRefusal';

function getFile(server, ref) {
  if (!server.media.has(ref)) {
    throw new ApiRefusal('not_found');
  }
  return server.media.get(ref);
}

function getMetadata(server, ref) {
  const { bytes, kind } = getFile(server, ref);
  return {
    ref,
    kind,
    byte_count: bytes.length,
    sha256: hash('sha256', bytes),
    duration_seconds: null,
  };
}

// This server's transport carries only JSON, so file content travels as { base64 }.
export const MEDIA_ROUTES = {
  'post /media'(server, { query: { ref, kind }, body }) {
    if (!server.media.has(ref)) {
      server.media.set(ref, {
        kind,
        bytes: Buffer.from(body.base64, 'base64'),
      });
    }
    return getMetadata(server, ref);
  },

  'post /media/reservations'(server, { body }) {
    return { missing_refs: body.refs.filter(ref => !server.media.has(ref)) };
  },

  'get /media/:ref/metadata'(server, { params }) {
    return getMetadata(server, params.ref);
  },

  'get /media/:ref'(server, { params }) {
    return { base64: getFile(server, params.ref).bytes.toString('base64') };
  },
};
