import { setImmediate } from 'node:timers/promises';
import {
  createFakeServices,
  simulateProcessExit,
} from '../../../dev/fakes/createFakeServices';
import { AppStores } from '../../../src/stores/AppStores';

/** The services whose state outlives the process. Their calls are the kill points. */
const PERSISTENT_SERVICE_NAMES = [
  'keychain',
  'notifications',
  'photoFiles',
  'storage',
  'systemAlarms',
  'tiles',
];

/** Keeps a loop, such as the 62 notifications of a check-in, from receiving nearly every kill. */
const REPEATED_CALL_WEIGHT = 0.05;
const MAX_LATENCY_MICROTASK_COUNT = 8;

function waitForever() {
  return new Promise(() => undefined);
}

/**
 * One launch of the stores on `phone`. After a kill it receives no result,
 * event or timer, and its calls no longer reach `phone`.
 */
export class AppProcess {
  /** Applies before and after each persistent call, and after each wait. */
  killProbability = 0;
  /** By call name, such as `storage.setMany`. */
  failureProbabilities = {};
  /** Null while the process runs. */
  killPoint = null;

  constructor(phone, random) {
    this.phone = phone;
    this.random = random;
    this.reachableServices = phone;
    this.exit = new Promise((resolve) => {
      this.resolveExit = resolve;
    });
    this.stores = new AppStores(
      Object.fromEntries(
        Object.keys(phone).map((name) => [name, this.createProxy(name)]),
      ),
    );
  }

  async launchStores() {
    await this.stores.initialize();
    await this.waitUntilIdle();
  }

  /** Timers that become due run once, as in a suspended process. */
  async skipTime(durationMs) {
    await this.waitUntilIdle();
    await this.phone.clock.skipBy(durationMs);
    await this.waitUntilIdle();
    this.visitKillPoint('while idle');
    await this.stopIfKilled();
  }

  async waitUntilIdle() {
    await setImmediate();
    await this.stopIfKilled();
  }

  killProcess(killPoint) {
    if (this.killPoint === null) {
      this.killPoint = killPoint;
      this.reachableServices = createFakeServices();
      simulateProcessExit(this.phone);
      this.resolveExit(setImmediate());
    }
  }

  private stopIfKilled() {
    return this.killPoint === null ? undefined : waitForever();
  }

  private visitKillPoint(killPoint, weight = 1) {
    if (this.random.getBoolean(weight * this.killProbability)) {
      this.killProcess(killPoint);
    }
  }

  private createProxy(serviceName) {
    const isPersistent = PERSISTENT_SERVICE_NAMES.includes(serviceName);
    return new Proxy(this.phone[serviceName], {
      get: (service, memberName) => {
        if (typeof service[memberName] !== 'function') {
          return service[memberName];
        }
        return (...parameters) => {
          const callService = () =>
            this.reachableServices[serviceName][memberName](...parameters);
          return isPersistent
            ? this.interceptCall(`${serviceName}.${memberName}`, callService)
            : callService();
        };
      },
    });
  }

  /** Calls take effect in order, and their results arrive in a random order. */
  private async interceptCall(callName, callService) {
    const weight = callName === this.lastCallName ? REPEATED_CALL_WEIGHT : 1;
    this.lastCallName = callName;
    this.visitKillPoint(`before ${callName}`, weight);
    try {
      if (this.random.getBoolean(this.failureProbabilities[callName] ?? 0)) {
        throw new Error(`Injected failure of ${callName}`);
      }
      return await callService();
    } finally {
      let latency = Promise.resolve();
      const turnCount = this.random.getInteger(0, MAX_LATENCY_MICROTASK_COUNT);
      for (let turnIndex = 0; turnIndex < turnCount; turnIndex++) {
        latency = latency.then();
      }
      await latency;
      this.visitKillPoint(`after ${callName}`, weight);
      await this.stopIfKilled();
    }
  }
}
