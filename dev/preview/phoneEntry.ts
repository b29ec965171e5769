import { DEFAULT_SCENARIO } from '../scenarios/homeScenarios';
import type { Scenario } from '../scenarios/Scenario';
import { SCENARIOS } from '../scenarios/scenarios';
import { SimulatedPhone } from './SimulatedPhone';

declare global {
  /** The phone page's interface to the control panel and to Playwright. */
  interface Window {
    scenarios: readonly Scenario[];
    /** Resolves when the app shows the scenario. */
    phoneReady: Promise<SimulatedPhone>;
  }
}

const CLOCK_STORAGE_KEY = 'simulatedNowMs';

function getScenario(name: string): Scenario {
  const scenario = SCENARIOS.find((candidate) => candidate.name === name);
  if (!scenario) {
    throw new Error(
      `scenario must be a name in dev/scenarios/, received "${name}"`,
    );
  }
  return scenario;
}

async function startPhone(container: HTMLElement): Promise<SimulatedPhone> {
  const query = new URLSearchParams(location.search);
  const scenarioName = query.get('scenario');
  const phone = new SimulatedPhone(container);
  const { clock, device, storage } = phone.services;
  device.fontScale = Number(query.get('fontScale') ?? 1);
  // As on a phone, the fonts are available before the first layout.
  await Promise.all([...document.fonts].map((font) => font.load()));

  if (scenarioName === null) {
    await storage.loadEntries();
    await phone.services.photoFiles.loadPhotos();
  }
  if (storage.entries.size > 0) {
    // The clock resumes, so that no stored record is in the future.
    clock.setWallClock(
      Number(localStorage.getItem(CLOCK_STORAGE_KEY) ?? clock.getNowMs()),
    );
    await phone.relaunch();
  } else {
    await phone.loadScenario(
      getScenario(scenarioName ?? DEFAULT_SCENARIO.name),
    );
  }
  window.addEventListener('pagehide', () =>
    localStorage.setItem(CLOCK_STORAGE_KEY, String(clock.getNowMs())),
  );
  return phone;
}

const container = document.body.appendChild(document.createElement('div'));
container.id = 'app';
window.scenarios = SCENARIOS;
window.phoneReady = startPhone(container);
