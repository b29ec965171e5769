import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

async function searchGuides(query) {
  const field = await screen.findByLabelText('Search first aid');
  await runInAct(() => fireEvent.changeText(field, query));
}

describe('FirstAidScreen', () => {
  it('puts the metronome two taps from Home for a free user', async () => {
    const { navigation } = await renderApp({
      services: createTestServices({ isPro: false }),
    });

    await pressButton(/^First Aid/);
    await pressButton('CPR metronome');

    expect(navigation.getCurrentRoute().name).toBe('CprMetronome');
  });

  it('opens the guide that a lay word finds', async () => {
    const { navigation } = await renderApp({ route: 'FirstAid' });

    await searchGuides('freezing');
    await pressButton(/^Hypothermia/);

    expect(navigation.getCurrentRoute().params).toEqual({
      guideId: 'hypothermia',
    });
  });

  it('offers the basic checks when nothing matches', async () => {
    const { navigation } = await renderApp({ route: 'FirstAid' });

    await searchGuides('xylophone');
    await pressButton('Check a casualty');

    expect(navigation.getCurrentRoute().params).toEqual({
      guideId: 'primaryAssessment',
    });
  });

  it('says that the guides do not replace training', async () => {
    await renderApp({ route: 'FirstAid' });

    expect(
      await screen.findByText(/do not replace first aid training/),
    ).toBeVisible();
  });

  it('deletes a treatment time only after confirmation', async () => {
    const { stores } = await renderApp({ route: 'FirstAid' });
    await runInAct(() => stores.treatmentTimes.recordTreatment('tourniquet'));

    await pressButton(/^Delete Tourniquet/);
    expect(stores.treatmentTimes.treatments).toHaveLength(1);
    await pressButton('Delete time');

    expect(stores.treatmentTimes.treatments).toEqual([]);
  });
});
