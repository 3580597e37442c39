import { AxiosError } from 'axios';
import { injectFaults, NO_FAULTS } from '../../dev/faultInjection';
import { EMPTY_TABLES, isLiveRow } from '../../src/domain/localCopy';
import { ApiRefusal } from './ApiRefusal';
import { AUTH_ROUTES, PUBLIC_ROUTES } from './authRoutes';
import { MEDIA_ROUTES } from './mediaRoutes';
import { MESSAGE_ROUTES } from './messageRoutes';
import { SYNC_ROUTES } from './syncRoutes';
import { PUBLIC_TEAM_ROUTES, TEAM_ROUTES } from './teamRoutes';

/** A route key can have path parameters, as in "delete /devices/:id". */
function matchRoute(routes, { method, url }) {
  for (const routeKey of Object.keys(routes)) {
    const pattern = routeKey.replace(/:(\w+)/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(`${method} ${url}`);
    if (match) {
      return { routeKey, params: { ...match.groups } };
    }
  }
  throw new Error(`no in-memory route matches ${method} ${url}`);
}

/** The API without a network or a database. A contract test keeps it equal to the real server. */
export class InMemoryServer {
  switches = { ...NO_FAULTS };
  /** When set, every Outbox entry is rejected with this error code. */
  entryErrorCode = null;
  /** A test can add a route, or replace one, under the key "<method> <path>". */
  routes = {
    ...PUBLIC_ROUTES,
    ...AUTH_ROUTES,
    ...MEDIA_ROUTES,
    ...MESSAGE_ROUTES,
    ...SYNC_ROUTES,
    ...PUBLIC_TEAM_ROUTES,
    ...TEAM_ROUTES,
  };
  tables = { ...EMPTY_TABLES };
  version = 1;
  callersByToken = new Map();
  /** The bytes and kind of each uploaded file, by ref. */
  media = new Map();
  signInLinks = [];
  pairingCodes = [];
  invitations = new Map();
  appliedEntryIds = new Set();
  changeListeners = [];
  transport = injectFaults(
    config => this.handleRequest(config),
    () => this.switches,
  );

  /** Stores rows as if another phone had written them. */
  putRows(table, rows) {
    this.replaceTable(table, {
      ...this.tables[table],
      ...Object.fromEntries(rows.map(row => [row.id, row])),
    });
  }

  replaceTable(table, rowsById) {
    this.tables[table] = rowsById;
    this.version += 1;
    this.changeListeners.splice(0).forEach(listener => listener());
  }

  listLiveRows(table) {
    return Object.values(this.tables[table]).filter(isLiveRow);
  }

  async handleRequest(config) {
    const { routeKey, params } = matchRoute(this.routes, config);
    try {
      const caller =
        routeKey in PUBLIC_ROUTES || routeKey in PUBLIC_TEAM_ROUTES
          ? null
          : this.authenticateCaller(config.headers.Authorization);
      const body = config.data && JSON.parse(config.data);
      const data = await this.routes[routeKey](this, {
        caller,
        body,
        params,
        query: config.params ?? {},
        signal: config.signal,
      });
      return {
        status: data ? 200 : 204,
        data: data && JSON.stringify(data),
        headers: {},
        config,
      };
    } catch (error) {
      if (error instanceof ApiRefusal) {
        const data = { error: { code: error.message, message: error.message } };
        throw new AxiosError(
          error.message,
          AxiosError.ERR_BAD_REQUEST,
          config,
          null,
          { status: 400, data, headers: {} },
        );
      }
      throw error;
    }
  }

  authenticateCaller(authorization = '') {
    const caller = this.callersByToken.get(
      authorization.replace('Bearer ', ''),
    );
    if (!caller) {
      throw new ApiRefusal('unauthenticated');
    }
    if (this.tables.devices[caller.deviceId]?.deleted_at) {
      throw new ApiRefusal('access_revoked');
    }
    return caller;
  }
}
