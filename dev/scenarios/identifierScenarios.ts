import { SPECIES_MODEL_NAMES } from '../../src/domain/identifier/ImageModel';
import { FLY_AGARIC_SVG, toDataUri } from '../sampleData/sampleDrawings';
import {
  SAMPLE_FINDS,
  scriptFind,
  type SampleFind,
} from '../sampleData/sampleFinds';
import type { Scenario } from './Scenario';

const DETAIL = {
  route: 'SightingDetail',
  params: { sightingId: 'foxglove' },
} as const;

function createResultScenario(name: string, find: SampleFind): Scenario {
  return {
    name: `identifier/${name}`,
    route: 'Identifier',
    setUp: (services) => scriptFind(services, find),
    async run({ stores }) {
      await stores.identifier.chooseSubject(find.subject);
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
      scriptFind(services, SAMPLE_FINDS.foxglove);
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
  createCaptureScenario('cameraNotAsked', ({ permissions }) => {
    permissions.statuses.camera = 'notAsked';
  }),
  createCaptureScenario('cameraDenied', ({ permissions }) => {
    permissions.statuses.camera = 'denied';
  }),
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
  createResultScenario('toxic', SAMPLE_FINDS.foxglove),
  createResultScenario('lookalike', SAMPLE_FINDS.wildCarrot),
  {
    ...createResultScenario('lookalikeSheet', SAMPLE_FINDS.wildCarrot),
    steps: [{ press: 'Lookalikes' }],
  },
  createResultScenario('uncertain', SAMPLE_FINDS.snake),
  createResultScenario('fungus', SAMPLE_FINDS.fungus),
  createResultScenario('toxicityUnknown', SAMPLE_FINDS.daisy),
  {
    ...createResultScenario('wrongSubject', {
      ...SAMPLE_FINDS.fungus,
      subject: 'plant',
    }),
    steps: [{ scrollToText: 'Closest matches' }],
  },
  {
    ...createResultScenario('saved', SAMPLE_FINDS.foxglove),
    steps: [{ press: 'Enlarge photo' }, { press: 'Save sighting' }],
  },
  {
    ...createCaptureScenario('locationDenied', ({ permissions }) => {
      permissions.statuses.location = 'denied';
    }),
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
