import { MAINTENANCE_DELAY_MS } from '../../../src/stores/AppStores';
import { createTestServices } from '../../support/launchStores';
import { AppProcess } from './AppProcess';
import { FAULT_INJECTORS, grantPermissions } from './faults';
import { SeededRandom } from './SeededRandom';

const INTERRUPTED_LAUNCH_PROBABILITY = 0.2;

function tapOnce(action) {
  return action();
}

/** A store may reject the second call. The result is that of the first. */
async function tapTwice(action) {
  const [result] = await Promise.all([
    action(),
    Promise.allSettled([action()]),
  ]);
  return result;
}

async function runSteps(app, workload, faultName) {
  const tap = faultName === 'doubleTaps' ? tapTwice : tapOnce;
  app.killProbability = workload.killProbability;
  while (app.killPoint === null) {
    FAULT_INJECTORS[faultName](app);
    await app.waitUntilIdle();
    await workload.runStep(app, tap);
  }
}

/** A launch with the same fault, which is killed during its recovery. */
async function runInterruptedLaunch(phone, random, faultName) {
  const app = new AppProcess(phone, random);
  app.killProbability = 0.05;
  FAULT_INJECTORS[faultName](app);
  await Promise.race([launchWithMaintenance(app), app.exit]);
  app.killProcess('after the launch');
  await app.exit;
}

async function launchWithMaintenance(app) {
  await app.launchStores();
  await app.skipTime(MAINTENANCE_DELAY_MS);
  return app;
}

/**
 * Repeats `killCount` times on one phone: run `workload.runStep` under a random
 * fault until a random kill, relaunch with no fault, and call `workload.verifyRelaunch`.
 */
export async function runKillTest(workload, seed, killCount) {
  const random = new SeededRandom(seed);
  const phone = createTestServices();
  let app = await launchWithMaintenance(new AppProcess(phone, random));

  for (let killIndex = 0; killIndex < killCount; killIndex++) {
    const faultName = random.pickElement(Object.keys(FAULT_INJECTORS));
    const killedApp = app;
    try {
      await Promise.race([runSteps(app, workload, faultName), app.exit]);
      workload.handleExit?.(killedApp, faultName);
      if (random.getBoolean(INTERRUPTED_LAUNCH_PROBABILITY)) {
        await runInterruptedLaunch(phone, random, faultName);
      }
      grantPermissions(phone);
      app = await launchWithMaintenance(new AppProcess(phone, random));
      await workload.verifyRelaunch(app);
      expect([...app.stores.database.unreadableKeys]).toEqual([]);
    } catch (error) {
      throw new Error(
        `FAULT_SEED=${seed} failed at killIndex ${killIndex}, fault ${faultName}, killPoint ${killedApp.killPoint}`,
        { cause: error },
      );
    }
  }
}
