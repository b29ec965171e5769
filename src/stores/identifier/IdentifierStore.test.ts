import { flushMicrotasks } from '../../../dev/fakes/FakeClock';
import {
  SAMPLE_PHOTOS,
  setUpSamplePhoto,
} from '../../../dev/sampleData/samplePhotos';
import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import { MS_PER_MINUTE } from '../../utils/timeConstants';

const POSITION = { lat: 36.51, lon: -84.31 };

async function launchIdentifier() {
  const services = createTestServices();
  setUpSamplePhoto(services, SAMPLE_PHOTOS.foxglove);
  const { stores } = await launchStores(services);
  stores.location.acquire('status');
  return {
    services,
    identifier: stores.identifier,
    sightings: stores.sightings,
  };
}

describe('identifying', () => {
  it.each([
    [[], 'plant'],
    [['plant'], 'animal'],
  ])(
    'with models %j missing, defaults to the %s subject',
    async (missingModelNames, expected) => {
      const { services, identifier } = await launchIdentifier();
      services.models.missingModelNames = missingModelNames;

      await identifier.prepareModels();

      expect(identifier.subject).toBe(expected);
    },
  );

  it('loads each model once', async () => {
    const { services, identifier } = await launchIdentifier();
    const loadModel = jest.spyOn(services.models, 'loadModel');

    await Promise.all([
      identifier.prepareModels(),
      identifier.identifyPickedPhoto(),
    ]);

    expect(loadModel.mock.calls).toEqual([['general'], ['plant']]);
  });

  it('retries a model that failed to load', async () => {
    const { services, identifier } = await launchIdentifier();
    jest
      .spyOn(services.models, 'loadModel')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await identifier.identifyPickedPhoto();
    expect(identifier.state.status).toBe('modelFailed');

    await identifier.repeatIdentification();

    expect(identifier.state.status).toBe('identified');
  });

  it('stays idle when the picker is cancelled', async () => {
    const { services, identifier } = await launchIdentifier();
    services.photoPicker.nextPhotoPath = null;

    await identifier.identifyPickedPhoto();

    expect(identifier.state.status).toBe('idle');
  });

  it('deletes a photo that cannot be decoded', async () => {
    const { services, identifier } = await launchIdentifier();
    jest
      .spyOn(services.imageDecoder, 'decodeImage')
      .mockRejectedValue(new Error('Not a JPEG'));

    await identifier.identifyPickedPhoto();

    expect(await services.photoFiles.listPhotos()).toEqual([]);
  });

  it('deletes a photo that is discarded during decoding', async () => {
    const { services, identifier } = await launchIdentifier();
    const identification = identifier.identifyPhoto('/cache/capture.jpg');

    identifier.discardPhoto();
    await identification;

    expect(await services.photoFiles.listPhotos()).toEqual([]);
  });

  it('ignores the result of a photo that is discarded during inference', async () => {
    const { services, identifier } = await launchIdentifier();
    let finishRun;
    services.models.runBarrier = new Promise(
      (resolve) => (finishRun = resolve),
    );
    const identification = identifier.identifyPickedPhoto();
    await flushMicrotasks();

    identifier.discardPhoto();
    finishRun();
    await identification;

    expect(identifier.state.status).toBe('idle');
  });
});

describe('saving', () => {
  it('stores the label, the warning and a relative photo name', async () => {
    const { services, identifier } = await launchIdentifier();
    await identifier.identifyPickedPhoto();
    await identifier.saveSighting();

    const { stores } = await launchStores(services);
    await stores.sightings.repository.load();

    const [sighting] = stores.sightings.savedSightings;
    expect(sighting).toMatchObject({
      label: 'Purple foxglove',
      confidence: expect.closeTo(0.922),
      toxic: true,
      photoUri: `${sighting.id}.jpg`,
    });
  });

  it('keeps the photo after the result closes', async () => {
    const { services, identifier } = await launchIdentifier();
    await identifier.identifyPickedPhoto();
    await identifier.saveSighting();

    identifier.discardPhoto();

    expect(await services.photoFiles.listPhotos()).toHaveLength(1);
  });

  it('stores the position of the photo, not of the save', async () => {
    const { services, identifier, sightings } = await launchIdentifier();
    services.location.emitFix(POSITION);
    await identifier.identifyPickedPhoto();
    await services.clock.advanceBy(MS_PER_MINUTE);
    services.location.emitFix({ lat: 36.511, lon: -84.311 });

    await identifier.saveSighting();

    expect(sightings.savedSightings[0]).toMatchObject(POSITION);
  });

  it('uses a first fix that arrives just after the photo', async () => {
    const { services, identifier, sightings } = await launchIdentifier();
    await identifier.identifyPickedPhoto();
    services.location.emitFix(POSITION);

    await identifier.saveSighting();

    expect(sightings.savedSightings[0]).toMatchObject(POSITION);
  });

  it('stores no position from a stale fix', async () => {
    const { services, identifier, sightings } = await launchIdentifier();
    services.location.emitFix(POSITION);
    await services.clock.advanceBy(3 * MS_PER_MINUTE);
    await identifier.identifyPickedPhoto();

    await identifier.saveSighting();

    expect(sightings.savedSightings[0]).toMatchObject({ lat: null, lon: null });
  });

  it('closes the result when its sighting is deleted', async () => {
    const { identifier, sightings } = await launchIdentifier();
    await identifier.identifyPickedPhoto();
    await identifier.saveSighting();

    await sightings.deleteSighting(identifier.state.photo.sightingId);

    expect(identifier.state.status).toBe('idle');
  });
});
