import { CONSUMER_READERS, MEMBERS } from './fixture.js';

function buildTeamRule(path) {
  return {
    action: 'read the whole team',
    allowed: MEMBERS,
    send: ({ api }, { teamId }) => api.get(path).query({ team_id: teamId }),
  };
}

function buildConsumerRule(path, query = {}) {
  return {
    action: 'read the consumer',
    allowed: CONSUMER_READERS,
    send: ({ api }, { teamId, consumer }) =>
      api
        .get(path)
        .query({ team_id: teamId, consumer_id: consumer.id, ...query }),
  };
}

function buildExportRules(path) {
  return [buildTeamRule(path), buildConsumerRule(path)];
}

export const REPORT_RULES = {
  'get /reports/team': [buildTeamRule('/reports/team')],
  'get /reports/person': [buildConsumerRule('/reports/person')],
  'get /reports/week': [
    buildConsumerRule('/reports/week', { week_start: '2027-01-04' }),
  ],
  'get /reports/pdf': buildExportRules('/reports/pdf'),
  'get /reports/csv': buildExportRules('/reports/csv'),
  'get /history/csv': buildExportRules('/history/csv'),
};
