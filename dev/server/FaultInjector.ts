import {AxiosError} from 'axios';

import {HttpError} from './HttpError';
import type {RouteName} from './routeTypes';

type Fault =
  'hang' | 'unreachable' | {status: number; code?: string; message?: string};

/** The key "*" applies to each route that has no fault of its own. */
export type Faults = Partial<Record<RouteName | '*', Fault>>;

export class FaultInjector {
  private faults: Faults = {};
  private readonly changeListeners: (() => void)[] = [];

  setFaults(faults: Faults): void {
    this.faults = faults;
    this.changeListeners.splice(0).forEach(listener => listener());
  }

  async applyFault(route: RouteName, timeoutMs?: number): Promise<void> {
    const fault = this.faults[route] ?? this.faults['*'];
    if (fault === 'hang') {
      await this.waitForChange(timeoutMs);
      return this.applyFault(route, timeoutMs);
    }
    if (fault === 'unreachable') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    if (fault !== undefined) {
      throw new HttpError(
        fault.status,
        fault.code ?? 'unexpected_error',
        fault.message ?? 'Something went wrong. Try again.',
      );
    }
  }

  private waitForChange(timeoutMs?: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const error = new AxiosError(
        `timeout of ${timeoutMs}ms exceeded`,
        AxiosError.ECONNABORTED,
      );
      this.changeListeners.push(resolve);
      setTimeout(() => reject(error), timeoutMs);
    });
  }
}
