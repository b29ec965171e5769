import { MS_PER_MINUTE } from '../../../src/utils/timeConstants';

const REVOCABLE_PERMISSIONS = ['location', 'notifications', 'alarm', 'motion'];

/** Each function runs before every step of a workload, so a fault can start and end within one launch. */
export const FAULT_INJECTORS = {
  none() {},

  /** `runKillTest` repeats each tap. */
  doubleTaps() {},

  fullDisk(app) {
    const probability = app.random.getBoolean(0.7) ? 1 : 0;
    app.failureProbabilities = {
      'storage.setMany': probability,
      'photoFiles.writeBase64': probability,
      'tiles.downloadPack': probability,
    };
  },

  failedWrites(app) {
    app.failureProbabilities = {
      'storage.setMany': 0.3,
      'storage.removeMany': 0.5,
      'keychain.writeItem': 0.3,
      'keychain.removeItem': 0.3,
      'photoFiles.writeBase64': 0.2,
      'photoFiles.deletePhoto': 0.3,
      'tiles.deletePack': 0.3,
    };
  },

  failedReads(app) {
    const probability = app.random.pickElement([0.1, 0.7]);
    app.failureProbabilities = {
      'storage.getMany': probability,
      'storage.getAllKeys': probability / 10,
      'keychain.readItem': probability,
    };
  },

  failedAlarmCalls(app) {
    app.failureProbabilities = {
      'notifications.schedule': 0.02,
      'notifications.cancel': 0.3,
      'notifications.getScheduledIds': 0.2,
      'systemAlarms.scheduleAlarm': 0.05,
      'systemAlarms.cancelAlarm': 0.05,
    };
  },

  clockJumps({ phone: { clock }, random }) {
    if (random.getBoolean()) {
      const jumpMin = random.pickElement([-1, 1]) * random.getInteger(5, 180);
      clock.setWallClock(clock.getNowMs() + jumpMin * MS_PER_MINUTE);
    }
  },

  revokedPermissions({ phone: { lifecycle, permissions }, random }) {
    lifecycle.setForeground(false);
    permissions.statuses[random.pickElement(REVOCABLE_PERMISSIONS)] =
      random.pickElement(['denied', 'granted']);
    lifecycle.setForeground(true);
  },
};

export function grantPermissions({ permissions }) {
  for (const kind of REVOCABLE_PERMISSIONS) {
    permissions.statuses[kind] = 'granted';
  }
}
