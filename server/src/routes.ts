import { accountRoutes } from './account/routes.js';
import { accountDeletionRoutes } from './accountDeletion/routes.js';
import { appLinkRoutes } from './appLinks/routes.js';
import { authRoutes } from './auth/routes.js';
import { deviceRoutes } from './devices/routes.js';
import { healthRoutes } from './health/routes.js';
import { historyRoutes } from './history/routes.js';
import type { Route } from './http/route.js';
import { invitationRoutes } from './invitations/routes.js';
import { missedItemRoutes } from './missedItems/routes.js';
import { mediaRoutes } from './media/routes.js';
import { messageRoutes } from './messages/routes.js';
import { outboxRoutes } from './outbox/routes.js';
import { pairingRoutes } from './pairing/routes.js';
import { reportRoutes } from './reports/routes.js';
import { syncRoutes } from './sync/routes.js';
import { teamRoutes } from './teams/routes.js';

export const ROUTES: Route[] = [
  ...accountRoutes,
  ...accountDeletionRoutes,
  ...appLinkRoutes,
  ...authRoutes,
  ...deviceRoutes,
  ...healthRoutes,
  ...historyRoutes,
  ...invitationRoutes,
  ...missedItemRoutes,
  ...mediaRoutes,
  ...messageRoutes,
  ...outboxRoutes,
  ...pairingRoutes,
  ...reportRoutes,
  ...syncRoutes,
  ...teamRoutes,
];
