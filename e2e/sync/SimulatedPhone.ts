import axios, { AxiosError } from 'axios';
import { injectFaults, NO_FAULTS } from '../../dev/faultInjection';
import { selectDayItems } from '../../src/redux/selectors/day';
import { selectRow } from '../../src/redux/selectors/rows';
import { RequestError } from '../../src/services/api/requestError';
import { refreshClock } from '../../src/services/clock';
import { createCoreServices } from '../../src/services/coreServices';
import { pullChanges } from '../../src/services/sync/pullChanges';
import { pushOutbox } from '../../src/services/sync/pushOutbox';
import { handleSyncError } from '../../src/services/sync/syncErrors';
import {
  createMemoryKeychain,
  createMemoryStorage,
} from '../../test/memoryAdapters';
import { environment } from '../support/environment';

const sendHttpRequest = axios.getAdapter('http');

/** The app's store, storage and sync code, with a network and a clock that the test controls. */
export class SimulatedPhone {
  isOffline = false;
  clockOffsetMs = 0;
  /** Every error other than a network failure. */
  errors = [];
  /** Called with the Outbox entries of each batch that the server has processed. */
  onBatch = _entries => {};
  #responseFault = null;
  #delayedOperations = [];

  adapters = {
    deviceName: 'Test phone',
    server: {
      url: environment.apiUrl,
      transport: injectFaults(
        config => this.#sendRequest(config),
        () => ({ ...NO_FAULTS, isOffline: this.isOffline }),
      ),
    },
    clock: {
      getTime: () => Date.now() + this.clockOffsetMs,
      getTimeZone: () => environment.timeZone,
    },
    crashReporter: { reportError: error => this.errors.push(error) },
    keychain: createMemoryKeychain(),
    sharing: { deleteSharedCopy: async () => {} },
    storage: createMemoryStorage(),
  };

  getState() {
    return this.services.store.getState();
  }

  /** Omits isOverdue, which depends on this phone's clock. */
  selectList(person) {
    const state = this.getState();
    return selectDayItems(state, selectRow(state, 'consumers', person.id)).map(
      ({ isOverdue, ...dayItem }) => dayItem,
    );
  }

  dispatch(action) {
    return this.services.store.dispatch(action);
  }

  /** Starts a new process from storage. The previous one never receives its delayed responses. */
  async launchApp() {
    await this.services?.persistence.saveState();
    this.#delayedOperations = [];
    this.services = createCoreServices(this.adapters);
    await this.services.persistence.loadState();
    this.dispatch(refreshClock());
    return this;
  }

  /** Runs pushOutbox or pullChanges, and handles its failure as the sync service does. */
  async runOperation(operation) {
    try {
      await operation(this.services);
    } catch (error) {
      handleSyncError(this.services, error);
      if (error instanceof RequestError && error.code !== 'unreachable') {
        this.errors.push(error);
      }
    }
  }

  async syncChanges() {
    await this.runOperation(pushOutbox);
    await this.runOperation(pullChanges);
  }

  /** The server processes the operation's first request, and the connection then fails. */
  async loseResponse(operation) {
    this.#responseFault = () =>
      Promise.reject(new AxiosError('response lost', AxiosError.ERR_NETWORK));
    await this.runOperation(operation);
    this.#responseFault = null;
  }

  /** The server processes the operation's first request now. Its response waits for deliverResponses. */
  async delayResponse(operation) {
    await new Promise(resolve => {
      const completion = this.runOperation(operation).then(resolve);
      this.#responseFault = () =>
        new Promise(deliverResponse => {
          this.#delayedOperations.push({ deliverResponse, completion });
          resolve();
        });
    });
    this.#responseFault = null;
  }

  async deliverResponses() {
    for (const operation of this.#delayedOperations.splice(0)) {
      operation.deliverResponse();
      await operation.completion;
    }
  }

  async #sendRequest(config) {
    const response = await sendHttpRequest({ ...config, proxy: false });
    if (config.url === '/outbox') {
      this.onBatch(JSON.parse(config.data).entries);
    }
    await this.#responseFault?.();
    return response;
  }
}
