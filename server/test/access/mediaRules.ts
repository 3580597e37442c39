import { sendPhoto, uploadItemPicture } from '../support/media.js';
import { CONSUMER_READERS, DEVICES, EDITORS, MEMBERS } from './fixture.js';

async function addTaskPicture({ owner, item }) {
  return { ref: await uploadItemPicture(owner, item) };
}

export const MEDIA_RULES = {
  'post /media': [
    {
      action: 'upload a file',
      allowed: [...EDITORS, ...DEVICES],
      send: caller => sendPhoto(caller),
    },
  ],
  'post /media/reservations': [
    {
      action: "reserve the team's file",
      allowed: [...MEMBERS, ...DEVICES],
      prepare: addTaskPicture,
      send: ({ api }, { ref }) =>
        api.post('/media/reservations').send({ refs: [ref] }),
      isGranted: ({ body }) => body.missing_refs.length === 0,
    },
  ],
  'get /media/:ref/metadata': [
    {
      action: "read the metadata of the consumer's picture",
      allowed: CONSUMER_READERS,
      prepare: addTaskPicture,
      send: ({ api }, { ref }) => api.get(`/media/${ref}/metadata`),
    },
  ],
  'get /media/:ref': [
    {
      action: "download the consumer's picture",
      allowed: CONSUMER_READERS,
      prepare: addTaskPicture,
      send: ({ api }, { ref }) => api.get(`/media/${ref}`),
    },
  ],
};
