export function sendDeviceStatus(client, consumers) {
  return client.api.put('/device-status').send({
    installation_id: client.installationId,
    name: 'iPhone',
    notifications_enabled: true,
    exact_alarms_enabled: false,
    alerts_end_date: '2027-01-20',
    consumers: consumers.map(consumer => ({
      id: consumer.id,
      list_version: 3,
    })),
  });
}

export function signOutClient(client) {
  return client.api
    .delete('/auth/session')
    .query({ installation_id: client.installationId });
}
