import { TOOLS } from '../../src/data/tools';
import { DEEP_LINKS } from '../../src/navigation/deepLinks';
import { pressButton, renderApp, runInAct } from './renderApp';

async function openFromTile(services, route) {
  const { name } = TOOLS.find((tool) => tool.route === route);
  await renderApp({ services });
  await pressButton(new RegExp(`^${name}(, needs Pro)?$`));
}

async function openFromColdLink(services, route) {
  services.links.initialUrl = DEEP_LINKS[route];
  await renderApp({ services });
}

async function openFromWarmLink(services, route) {
  await renderApp({ services });
  await runInAct(() => services.links.emitUrl(DEEP_LINKS[route]));
}

/** Rows for `describe.each`: each way to launch the app and open a tool. */
export const ENTRY_POINTS = [
  ['a Home tile', openFromTile],
  ['a deep link on a cold start', openFromColdLink],
  ['a deep link on a warm start', openFromWarmLink],
];
