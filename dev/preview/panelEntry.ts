import { createSection } from './controls/controlElements';
import { CONTROL_SECTIONS } from './controls/controlSections';
import { createScenarioControls } from './controls/scenarioControls';

const REFRESH_INTERVAL_MS = 50;

const phoneFrame = document.querySelector('iframe') as HTMLIFrameElement;
const panel = document.querySelector('aside') as HTMLElement;
let refreshTimerId: number | undefined;

async function renderPanel(phoneWindow: Window): Promise<void> {
  const phone = await phoneWindow.phoneReady;
  const sections = [
    createSection('Scenario', createScenarioControls(phoneWindow.scenarios)),
    ...Object.entries(CONTROL_SECTIONS).map(([title, createControls]) =>
      createSection(title, createControls(phone)),
    ),
  ];
  const refreshPanel = () => sections.forEach((section) => section.refresh());
  panel.replaceChildren(...sections.map((section) => section.element));
  refreshPanel();
  window.clearInterval(refreshTimerId);
  refreshTimerId = window.setInterval(refreshPanel, REFRESH_INTERVAL_MS);
}

phoneFrame.addEventListener('load', () => {
  renderPanel(phoneFrame.contentWindow as Window).catch((error: unknown) => {
    panel.textContent = `The app did not start. ${String(error)}`;
  });
});
phoneFrame.src = `phone.html${location.search}`;
