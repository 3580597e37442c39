import { issuePairingCode } from '../support/clients.js';
import { sendDeviceStatus } from '../support/devices.js';
import { CONSUMER_WRITERS, EDITORS, EVERYONE } from './fixture.js';

export const DEVICE_RULES = {
  'post /pairing': [
    {
      action: 'issue a code',
      allowed: EDITORS,
      send: ({ api }, { consumer }) =>
        api.post('/pairing').send({ consumer_id: consumer.id }),
    },
  ],
  'post /pairing/redeem': [
    {
      action: 'redeem a code',
      allowed: EVERYONE,
      async send({ api, installationId }, { owner, consumer }) {
        const code = await issuePairingCode(owner, consumer);
        return api.post('/pairing/redeem').send({
          code,
          installation_id: installationId,
          device_name: 'Phone',
        });
      },
    },
  ],
  'put /device-status': [
    {
      action: "report as the consumer's phone",
      allowed: CONSUMER_WRITERS,
      send: (caller, { consumer }) => sendDeviceStatus(caller, [consumer]),
      isGranted: async (_response, { owner }) =>
        (await owner.readLiveRows('devices')).some(
          device => device.notifications_enabled,
        ),
    },
  ],
  'delete /devices/:device_id': [
    {
      action: 'revoke a phone',
      allowed: EDITORS,
      send: ({ api }, { device }) => api.delete(`/devices/${device.deviceId}`),
    },
  ],
};
