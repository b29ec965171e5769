import { fireEvent, screen } from '@testing-library/react-native';
import {
  SAMPLE_PHOTOS,
  setUpSamplePhoto,
} from '../../../dev/sampleData/samplePhotos';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

const UNCERTAIN_TEXT = 'Uncertain — do not eat or touch';

function renderIdentifier(photoName, setUp = (_services) => undefined) {
  const services = createTestServices();
  setUpSamplePhoto(services, SAMPLE_PHOTOS[photoName]);
  setUp(services);
  return renderApp({ services, route: 'Identifier' });
}

async function renderResult(photoName, setUp = undefined) {
  const app = await renderIdentifier(photoName, setUp);
  await pressButton('Take photo');
  await screen.findByText('Closest matches');
  return app;
}

function getTexts(pattern) {
  return screen.getAllByText(pattern).map(({ props }) => props.children);
}

describe('capture', () => {
  it.each([
    [
      'is denied',
      ({ permissions }) => (permissions.statuses.camera = 'denied'),
    ],
    [
      'is absent',
      ({ permissions }) => (permissions.statuses.camera = 'unavailable'),
    ],
    [
      'fails',
      ({ CameraView }) =>
        (CameraView.hardware.sessionError = new Error('In use')),
    ],
  ])(
    'falls back to the picker when the camera %s',
    async (_description, setUp) => {
      await renderIdentifier('foxglove', setUp);
      expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();

      await pressButton('Pick photo');

      expect(await screen.findByText('Purple foxglove')).toBeVisible();
    },
  );

  it('starts the camera once it is allowed', async () => {
    const { services } = await renderIdentifier(
      'foxglove',
      ({ permissions }) => (permissions.statuses.camera = 'notAsked'),
    );

    await pressButton('Allow camera');

    expect(services.CameraView.hardware.isRunning).toBe(true);
  });

  it('says that a build without the plant model cannot name plants', async () => {
    await renderIdentifier(
      'foxglove',
      ({ models }) => (models.missingModelNames = ['plant']),
    );

    expect(
      await screen.findByText('This build cannot name plants'),
    ).toBeVisible();
  });

  it('reports a photo that cannot be opened', async () => {
    const { services } = await renderIdentifier('foxglove');
    jest
      .spyOn(services.photoPicker, 'pickPhoto')
      .mockRejectedValue(new Error('Not an image'));

    await pressButton('Pick photo');

    expect(screen.getByText('That photo could not be opened')).toBeVisible();
  });

  it('cautions the user when inference fails', async () => {
    await renderIdentifier(
      'foxglove',
      ({ models }) => (models.runError = new Error('Out of memory')),
    );

    await pressButton('Take photo');

    expect(await screen.findByText(/^Do not eat or touch it/)).toBeVisible();
  });
});

describe('result', () => {
  it('lists three scientific names with their confidence', async () => {
    await renderResult('foxglove');

    expect(getTexts(/^<?\d+ %$|^(Digitalis|Lamium|Anacamptis) /)).toEqual([
      '92 %',
      'Digitalis purpurea',
      '3 %',
      'Lamium maculatum',
      '<1 %',
      'Anacamptis morio',
    ]);
  });

  it('puts every warning above the names', async () => {
    await renderResult('wildCarrot');

    expect(getTexts(/^Could |^Wild carrot$/)).toEqual([
      'Could be: Wild carrot and its relatives',
      'Could also be: Poison hemlock',
      'Could also be: Water hemlock',
      'Wild carrot',
    ]);
  });

  it('lists a lookalike that no model can name', async () => {
    await renderResult('wildCarrot');

    await pressButton('Lookalikes');

    expect(await screen.findByText('Water-dropwort')).toBeOnTheScreen();
  });

  it('does not reassure when no hazard is listed', async () => {
    await renderResult('daisy');

    expect(screen.getByText(/^A photo cannot rule out poison/)).toBeVisible();
    expect(screen.queryByText(/safe|edible|harmless/i)).toBeNull();
  });

  it('reads as uncertain below 50 %', async () => {
    await renderResult('snake');

    await runInAct(() =>
      fireEvent.press(screen.getByRole('radio', { name: 'Other animal' })),
    );

    expect(await screen.findByText('38 %')).toBeVisible();
    expect(screen.getByText(UNCERTAIN_TEXT)).toBeVisible();
  });

  it('offers the subject that the general model sees', async () => {
    await renderResult('fungus');

    await pressButton('Check it as a fungus');

    expect(await screen.findByRole('radio', { name: 'Fungus' })).toBeChecked();
    expect(screen.queryByText(UNCERTAIN_TEXT)).toBeNull();
  });

  it.each([
    ['foxglove', 'poisoning'],
    ['wildCarrot', 'poisoning'],
    ['snake', 'snakebite'],
  ])('links %s to the %s guide', async (photoName, guideId) => {
    const { navigation } = await renderResult(photoName);

    await pressButton('First aid');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'FirstAidGuide',
      params: { guideId },
    });
  });

  it('says when a sighting has no location', async () => {
    await renderResult('foxglove');

    await pressButton('Save sighting');

    expect(
      await screen.findByText('Saved without a location'),
    ).toBeOnTheScreen();
  });

  it('reports a save that failed', async () => {
    const { services } = await renderResult('foxglove');
    services.storage.isDiskFull = true;

    await pressButton('Save sighting');

    expect(await screen.findByText(/^Not saved yet\. Free/)).toBeOnTheScreen();
  });

  it('deletes an unsaved photo when the screen closes', async () => {
    const { services } = await renderResult('foxglove');

    await pressButton('Go back');

    expect(await services.photoFiles.listPhotos()).toEqual([]);
  });
});
