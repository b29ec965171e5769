import type { FakeServices } from '../fakes/createFakeServices';
import {
  createSampleGpx,
  SAMPLE_GPX_FILE_NAME,
} from '../sampleData/createSampleGpx';
import type { Scenario, ScenarioContext } from './Scenario';

async function offerSampleFile({ documentPicker }: FakeServices) {
  documentPicker.setNextDocument(SAMPLE_GPX_FILE_NAME, await createSampleGpx());
}

async function importFile({ stores }: ScenarioContext) {
  await stores.gpxImport.chooseFile();
  await stores.gpxImport.savePreview();
}

const PREVIEW = {
  route: 'GpxImport',
  setUp: offerSampleFile,
  run: ({ stores }) => stores.gpxImport.chooseFile(),
} satisfies Partial<Scenario>;

function createErrorScenario(
  name: string,
  text: string,
  sizeBytes?: number,
): Scenario {
  return {
    ...PREVIEW,
    name: `gpxImport/${name}`,
    setUp: ({ documentPicker }) =>
      documentPicker.setNextDocument('route.gpx', text, sizeBytes),
  };
}

export const GPX_IMPORT_SCENARIOS: Scenario[] = [
  { name: 'gpxImport/start', route: 'GpxImport' },
  {
    name: 'gpxImport/reading',
    route: 'GpxImport',
    setUp: async ({ documentPicker }) =>
      documentPicker.setNextStalledDocument(
        SAMPLE_GPX_FILE_NAME,
        await createSampleGpx(),
      ),
    steps: [{ press: 'Choose a GPX file' }],
  },
  { ...PREVIEW, name: 'gpxImport/preview' },
  { ...PREVIEW, name: 'gpxImport/previewEnd', steps: [{ scrollToEnd: true }] },
  { ...PREVIEW, name: 'gpxImport/saved', run: importFile },
  {
    ...PREVIEW,
    name: 'gpxImport/onMap',
    run: importFile,
    steps: [{ press: 'Show on map' }],
  },
  {
    ...PREVIEW,
    name: 'gpxImport/mapDownload',
    records: 'empty',
    async run(context) {
      context.services.network.setOnline(true);
      await importFile(context);
    },
    steps: [{ press: 'Download the map' }],
  },
  {
    ...PREVIEW,
    name: 'gpxImport/duplicate',
    async run(context) {
      await importFile(context);
      await context.stores.gpxImport.chooseFile();
    },
  },
  {
    ...PREVIEW,
    name: 'gpxImport/diskFull',
    async run(context) {
      context.services.storage.isDiskFull = true;
      await importFile(context);
      context.services.storage.isDiskFull = false;
    },
  },
  createErrorScenario('truncated', '<gpx><trk><trkseg><trkpt lat="36.5'),
  createErrorScenario('notGpx', '<kml><Document/></kml>'),
  createErrorScenario('tooLarge', '', 82_000_000),
  createErrorScenario(
    'invalidPoint',
    '<gpx>\n<wpt lat="36,5" lon="-84,2"/></gpx>',
  ),
];
