import { AUTH_RULES } from './authRules.js';
import { DATA_RULES } from './dataRules.js';
import { DEVICE_RULES } from './deviceRules.js';
import { INVITATION_RULES } from './invitationRules.js';
import { MEDIA_RULES } from './mediaRules.js';
import { REPORT_RULES } from './reportRules.js';
import { MESSAGE_ROUTE_RULES } from './messageRules.js';
import { SUBSCRIPTION_RULES } from './subscriptionRules.js';
import { TEAM_RULES } from './teamRules.js';

// Each route has one or more rules:
//   action     completes the test's title, "<callers> can <action>"
//   allowed    the callers who succeed; every other one must be refused and change nothing
//   prepare    optional; returns further properties of the fixture
//   send       makes the request as one caller
//   isGranted  optional; decides for a route that filters its effect instead of refusing
export const ROUTE_RULES = {
  ...AUTH_RULES,
  ...DATA_RULES,
  ...MEDIA_RULES,
  ...REPORT_RULES,
  ...DEVICE_RULES,
  ...INVITATION_RULES,
  ...MESSAGE_ROUTE_RULES,
  ...SUBSCRIPTION_RULES,
  ...TEAM_RULES,
};
