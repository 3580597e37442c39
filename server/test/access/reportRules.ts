import { CONSUMER_READERS, MEMBERS, NOBODY } from './fixture.js';

function buildTeamRule(path) {
  return {
    action: 'read the whole team',
    allowed: MEMBERS,
    send: ({ api }, { teamId }) => api.get(path).query({ team_id: teamId }),
  };
}

function buildConsumerRules(path, query = {}) {
  const requestReport = ({ api, teamId }, consumer) =>
    api
      .get(path)
      .query({ team_id: teamId, consumer_id: consumer.id, ...query });
  return [
    {
      action: 'read the consumer',
      allowed: CONSUMER_READERS,
      send: (caller, { consumer }) => requestReport(caller, consumer),
    },
    {
      action: "read another team's consumer",
      allowed: NOBODY,
      send: (caller, { foreignTeam }) =>
        requestReport(caller, foreignTeam.consumer),
    },
  ];
}

function buildExportRules(path) {
  return [buildTeamRule(path), ...buildConsumerRules(path)];
}

export const REPORT_RULES = {
  'get /reports/team': [buildTeamRule('/reports/team')],
  'get /reports/person': buildConsumerRules('/reports/person'),
  'get /reports/week': buildConsumerRules('/reports/week', {
    week_start: '2027-01-04',
  }),
  'get /reports/pdf': buildExportRules('/reports/pdf'),
  'get /reports/csv': buildExportRules('/reports/csv'),
  // consumer_id is a filter here, so another team's consumer gives a file without rows.
  'get /history/csv': buildExportRules('/history/csv').map(rule => ({
    ...rule,
    isGranted: ({ body }, { consumer }) =>
      atob(body.content_base64).includes(consumer.display_name),
  })),
};
