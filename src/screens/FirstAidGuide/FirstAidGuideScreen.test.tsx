import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
  selectOption,
} from '../../../test/support/renderApp';

function renderGuide(guideId, countryCode = 'US') {
  const services = createTestServices();
  services.device.locale.countryCode = countryCode;
  return renderApp({ services, route: 'FirstAidGuide', params: { guideId } });
}

async function advanceSteps(stepCount) {
  for (let index = 0; index < stepCount; index++) {
    await pressButton(/^Next/);
  }
}

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

describe('FirstAidGuideScreen', () => {
  it('opens on the first step with the signs', async () => {
    await renderGuide('burns');

    expect(queryHeading('Cool for 20 minutes')).toBeVisible();
    expect(queryHeading('How to recognize it')).toBeVisible();
  });

  it('says when to evacuate on the last step', async () => {
    await renderGuide('burns');

    await advanceSteps(3);

    expect(queryHeading('When to evacuate')).toBeVisible();
  });

  it('shows every step and the sources in the list layout', async () => {
    await renderGuide('burns');

    await pressButton('Show as a list');

    expect(screen.getAllByText(/^Step \d of 4$/)).toHaveLength(4);
    expect(queryHeading('Sources')).toBeVisible();
  });

  it('shows no snakebite step before the region is chosen', async () => {
    await renderGuide('snakebite');

    expect(queryHeading('Where did the bite happen?')).toBeVisible();
    expect(screen.queryByText(/^Step \d/)).toBeNull();
  });

  it('replaces the regional advice when the region changes', async () => {
    await renderGuide('snakebite');
    await pressButton(/^North America/);

    await pressButton('Change from North America');
    await pressButton(/^Australia/);

    expect(screen.getByText('Do not wash the bite.')).toBeVisible();
    expect(screen.queryByText(/Do not put on a pressure bandage/)).toBeNull();
  });

  it('opens drowning on its first step', async () => {
    await renderGuide('drowning');

    expect(queryHeading('Reach or throw')).toBeVisible();
  });

  it.each([
    ['US', 'Push 30 times'],
    ['GB', 'Give 5 breaths'],
  ])(
    'in region %s, starts baby CPR with "%s"',
    async (countryCode, expectedTitle) => {
      await renderGuide('childCpr', countryCode);
      await pressButton(/^Baby/);

      await advanceSteps(2);

      expect(queryHeading(expectedTitle)).toBeVisible();
    },
  );

  it('stays on the last step when the chosen region has fewer steps', async () => {
    await renderGuide('choking');
    await pressButton(/^Adult or child/);
    await advanceSteps(4);

    await pressButton('Change from US, others');
    await selectOption('Australia, NZ');

    expect(screen.getByText('Step 4 of 4')).toBeVisible();
  });

  it('offers no region where the steps are the same everywhere', async () => {
    await renderGuide('burns');

    expect(screen.queryByRole('button', { name: /^Change from/ })).toBeNull();
  });

  it('starts the metronome from the compression step', async () => {
    const { stores } = await renderGuide('adultCpr');
    await advanceSteps(3);

    await pressButton('Start metronome');

    expect(stores.metronome.isRunning).toBe(true);
  });

  it.each([
    ['severeBleeding', 'Record tourniquet time', /^Tourniquet today at/],
    ['anaphylaxis', 'Record adrenaline time', /^Adrenaline today at/],
  ])(
    'lists the time recorded in %s after a relaunch',
    async (guideId, buttonName, expectedText) => {
      const { services } = await renderGuide(guideId);
      await advanceSteps(2);
      await pressButton(buttonName);

      await renderApp({ services, route: 'FirstAid' });

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  it('returns from a related guide to the same step', async () => {
    const { navigation } = await renderGuide('adultCpr');
    await advanceSteps(1);
    await pressButton('Recovery position');

    await runInAct(() => navigation.goBack());

    expect(screen.getByText('Step 2 of 8')).toBeVisible();
  });

  it('returns from Get help to the same step', async () => {
    await renderApp({ route: 'GetHelp' });
    await pressButton('Bleeding');
    await advanceSteps(2);

    await pressButton('Get help');
    await pressButton('Go back');

    expect(screen.getByText(/^Step 3 of/)).toBeVisible();
  });

  it('keeps the screen awake', async () => {
    const { services } = await renderGuide('burns');

    expect(services.device.isKeptAwake).toBe(true);
  });
});
