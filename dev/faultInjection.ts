import { type AxiosAdapter, AxiosError } from 'axios';

export interface FaultSwitches {
  isOffline: boolean;
  isRefusing: boolean;
  delayMs: number;
}

export const NO_FAULTS: FaultSwitches = {
  isOffline: false,
  isRefusing: false,
  delayMs: 0,
};

/** Returns `transport` with switches for delay, no connection and a server that refuses. */
export function injectFaults(
  transport: AxiosAdapter,
  getSwitches: () => FaultSwitches,
): AxiosAdapter {
  return async config => {
    const { delayMs, isOffline, isRefusing } = getSwitches();
    if (isOffline) {
      throw new AxiosError(
        'offline switch is on',
        AxiosError.ERR_NETWORK,
        config,
      );
    }
    const timeoutMs = config.timeout || Infinity;
    if (delayMs > 0) {
      await new Promise(resolve =>
        setTimeout(resolve, Math.min(delayMs, timeoutMs)),
      );
    }
    if (delayMs >= timeoutMs) {
      throw new AxiosError(
        `delay exceeds the timeout of ${timeoutMs} ms`,
        AxiosError.ECONNABORTED,
        config,
      );
    }
    if (isRefusing) {
      const response = {
        status: 503,
        statusText: 'Service Unavailable',
        headers: {},
        data: '',
        config,
      };
      throw new AxiosError(
        'refusal switch is on',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return transport(config);
  };
}
