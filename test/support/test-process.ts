import type { DeviceServices } from '@bootstrap/device-services';

import { interceptSqlConnection, type StorageHooks } from './storage-hooks';

/** Returns one process's view of `device`. Once terminated, it receives no callback and makes no SQL or alert call. */
export function createTestProcess(device: DeviceServices & { hooks: StorageHooks }): {
  services: DeviceServices;
  terminateProcess: () => void;
} {
  let isRunning = true;
  const disposers: (() => unknown)[] = [device.alarm.stopRinging];

  function registerDisposer(dispose: () => void): () => void {
    disposers.push(dispose);
    return dispose;
  }

  function guardCall<Parameters extends unknown[], Result>(call: (...parameters: Parameters) => Promise<Result>) {
    return (...parameters: Parameters) => (isRunning ? call(...parameters) : new Promise<never>(() => {}));
  }

  const { clock, appLifecycle, timerAlerts } = device;
  const services: DeviceServices = {
    ...device,
    async openSqlConnection(fileName) {
      const connection = await device.openSqlConnection(fileName);
      registerDisposer(connection.close);
      return interceptSqlConnection(connection, { ...device.hooks, beforeSql: guardCall(async () => {}) });
    },
    clock: { ...clock, startTimeout: (callback, delayMs) => registerDisposer(clock.startTimeout(callback, delayMs)) },
    appLifecycle: { ...appLifecycle, subscribe: (listener) => registerDisposer(appLifecycle.subscribe(listener)) },
    timerAlerts: {
      ...timerAlerts,
      scheduleAlert: guardCall(timerAlerts.scheduleAlert),
      cancelAlert: guardCall(timerAlerts.cancelAlert),
      subscribeToActions: (listener) => registerDisposer(timerAlerts.subscribeToActions(listener)),
    },
  };

  return {
    services,
    terminateProcess() {
      isRunning = false;
      for (const dispose of disposers) dispose();
    },
  };
}
