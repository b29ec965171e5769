import { SPECIES_MODEL_NAMES } from '../../src/domain/identifier/ImageModel';
import { FLY_AGARIC_SVG, toDataUri } from '../sampleData/sampleDrawings';
import {
  SAMPLE_PHOTOS,
  setUpSamplePhoto,
  type SamplePhoto,
} from '../sampleData/samplePhotos';
import type { Scenario } from './Scenario';
import { createPermissionSetUp } from './sharedStates';

const DETAIL = {
  route: 'SightingDetail',
  params: { sightingId: 'foxglove' },
} as const;

function createResultScenario(name: string, photo: SamplePhoto): Scenario {
  return {
    name: `identifier/${name}`,
    route: 'Identifier',
    setUp: (services) => setUpSamplePhoto(services, photo),
    async run({ stores }) {
      await stores.identifier.chooseSubject(photo.subject);
      await stores.identifier.identifyPickedPhoto();
    },
  };
}

/** A build that has every model, whether or not they have been downloaded. */
function createCaptureScenario(
  name: string,
  setUp?: Scenario['setUp'],
): Scenario {
  return {
    name: `identifier/${name}`,
    route: 'Identifier',
    setUp(services) {
      setUpSamplePhoto(services, SAMPLE_PHOTOS.foxglove);
      setUp?.(services);
    },
  };
}

export const IDENTIFIER_SCENARIOS: Scenario[] = [
  {
    name: 'identifier/realModels',
    route: 'Identifier',
    run: ({ stores }) =>
      stores.identifier.identifyPhoto(toDataUri(FLY_AGARIC_SVG)),
  },
  createCaptureScenario('camera'),
  { ...createCaptureScenario('help'), steps: [{ press: 'About Identifier' }] },
  createCaptureScenario('noSpeciesModels', ({ models }) => {
    models.missingModelNames = SPECIES_MODEL_NAMES;
  }),
  createCaptureScenario(
    'cameraNotAsked',
    createPermissionSetUp({ camera: 'notAsked' }),
  ),
  createCaptureScenario(
    'cameraDenied',
    createPermissionSetUp({ camera: 'denied' }),
  ),
  createCaptureScenario('cameraFailed', ({ CameraView }) => {
    CameraView.hardware.sessionError = new Error('The camera is in use');
  }),
  {
    ...createCaptureScenario('photoFailed'),
    run: ({ stores }) => stores.identifier.identifyPhoto('data:,'),
  },
  {
    ...createCaptureScenario('identifying', ({ models }) => {
      models.runBarrier = new Promise(() => undefined);
    }),
    run: ({ stores }) => void stores.identifier.identifyPickedPhoto(),
  },
  {
    ...createCaptureScenario('modelFailed', ({ models }) => {
      models.runError = new Error('Out of memory');
    }),
    run: ({ stores }) => stores.identifier.identifyPickedPhoto(),
  },
  createResultScenario('toxic', SAMPLE_PHOTOS.foxglove),
  createResultScenario('lookalike', SAMPLE_PHOTOS.wildCarrot),
  {
    ...createResultScenario('lookalikeSheet', SAMPLE_PHOTOS.wildCarrot),
    steps: [{ press: 'Lookalikes' }],
  },
  createResultScenario('uncertain', SAMPLE_PHOTOS.snake),
  createResultScenario('fungus', SAMPLE_PHOTOS.fungus),
  createResultScenario('toxicityUnknown', SAMPLE_PHOTOS.daisy),
  {
    ...createResultScenario('wrongSubject', {
      ...SAMPLE_PHOTOS.fungus,
      subject: 'plant',
    }),
    steps: [{ scrollToText: 'Closest matches' }],
  },
  {
    ...createResultScenario('saved', SAMPLE_PHOTOS.foxglove),
    steps: [{ press: 'Enlarge photo' }, { press: 'Save sighting' }],
  },
  {
    ...createCaptureScenario(
      'locationDenied',
      createPermissionSetUp({ location: 'denied' }),
    ),
    run: ({ stores }) => stores.identifier.identifyPickedPhoto(),
    steps: [{ scrollToEnd: true }],
  },
  { name: 'identifier/locked', route: 'Identifier', isPro: false },

  { name: 'sightings/populated', route: 'Sightings' },
  { name: 'sightings/empty', route: 'Sightings', records: 'empty' },
  { ...DETAIL, name: 'sightings/detail' },
  { ...DETAIL, name: 'sightings/noLocation', params: { sightingId: 'daisy' } },
  { ...DETAIL, name: 'sightings/delete', steps: [{ press: 'Delete' }] },
  { ...DETAIL, name: 'sightings/notFound', records: 'empty' },
];
