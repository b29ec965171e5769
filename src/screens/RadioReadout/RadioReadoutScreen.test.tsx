import { screen } from '@testing-library/react-native';
import { createFix } from '../../../dev/fakes/FakeLocationSource';
import { LONDON } from '../../../test/support/positions';
import {
  pressButton,
  renderApp,
  runInAct,
  selectOption,
} from '../../../test/support/renderApp';
import { MS_PER_MINUTE } from '../../utils/timeConstants';

const LONDON_GROUP = 'First four: Niner, Charlie, Tree, X-ray';
const DEFAULT_POSITION_GROUP = 'First four: Ait, Six, Ait, Quebec';

async function renderInLondon() {
  const app = await renderApp({ route: 'RadioReadout' });
  await runInAct(() => app.services.location.emitFix(LONDON));
  return app;
}

describe('RadioReadoutScreen', () => {
  it('spells only the selected format', async () => {
    await renderInLondon();

    await selectOption('MGRS');

    expect(
      screen.getByLabelText('Easting: Niner, Niner, Fife, Six, Seven'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText(LONDON_GROUP)).toBeNull();
  });

  it('keeps the value when a new fix arrives', async () => {
    const { services } = await renderInLondon();

    await runInAct(() => services.location.emitFix());

    expect(screen.getByLabelText(LONDON_GROUP)).toBeOnTheScreen();
  });

  it('shows the new fix after Update position', async () => {
    const { services } = await renderInLondon();
    await runInAct(() => services.location.emitFix());

    await pressButton('Update position');

    expect(screen.getByLabelText(DEFAULT_POSITION_GROUP)).toBeOnTheScreen();
  });

  it('warns when a newer fix is somewhere else', async () => {
    const { services } = await renderInLondon();

    await runInAct(() =>
      services.location.emitFix({ ...LONDON, lat: 51.5052 }),
    );

    expect(screen.getByText(/GPS now puts you 500 m away/)).toBeOnTheScreen();
  });

  it('offers no update while new fixes agree', async () => {
    const { services } = await renderInLondon();

    await runInAct(() =>
      services.location.emitFix({ ...LONDON, lat: 51.5008 }),
    );

    expect(screen.queryByText('Update position')).toBeNull();
  });

  it('marks the frozen fix stale while new fixes arrive', async () => {
    const { services } = await renderInLondon();

    await runInAct(() => services.clock.skipBy(3 * MS_PER_MINUTE));
    await runInAct(() => services.location.emitFix(LONDON));

    expect(screen.getByText('Stale · 3 min ago')).toBeOnTheScreen();
  });

  it('reads out the fix in the route parameters', async () => {
    const { services } = await renderApp({
      route: 'RadioReadout',
      params: { fix: createFix(LONDON) },
    });

    await runInAct(() => services.location.emitFix());

    expect(screen.getByLabelText(LONDON_GROUP)).toBeOnTheScreen();
  });

  it('keeps the screen awake until it closes', async () => {
    const { services } = await renderInLondon();
    expect(services.device.isKeptAwake).toBe(true);

    await pressButton('Go back');

    expect(services.device.isKeptAwake).toBe(false);
  });
});
