import { AxiosError } from 'axios';
import { injectFaults, NO_FAULTS } from '../../dev/faultInjection';
import { EMPTY_TABLES, isLiveRow } from '../../src/domain/localCopy';
import { ApiRefusal } from './ApiRefusal';
import { AUTH_ROUTES, PUBLIC_ROUTES } from './authRoutes';
import { SYNC_ROUTES } from './syncRoutes';

/** The API without a network or a database. A contract test keeps it equal to the real server. */
export class InMemoryServer {
  switches = { ...NO_FAULTS };
  /** When set, every Outbox entry is rejected with this error code. */
  entryErrorCode = null;
  /** A test can add a route, or replace one, under the key "<method> <path>". */
  routes = { ...PUBLIC_ROUTES, ...AUTH_ROUTES, ...SYNC_ROUTES };
  tables = { ...EMPTY_TABLES };
  version = 1;
  callersByToken = new Map();
  signInLinks = [];
  pairingCodes = [];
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
    const routeKey = `${config.method} ${config.url}`;
    try {
      const caller =
        routeKey in PUBLIC_ROUTES
          ? null
          : this.authenticateCaller(config.headers.Authorization);
      const body = config.data && JSON.parse(config.data);
      const data = await this.routes[routeKey](this, {
        caller,
        body,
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
