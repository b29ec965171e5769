import type { FakeServices } from '../fakes/createFakeServices';
import { DEFAULT_POSITION } from '../fakes/FakeLocationSource';
import { SAMPLE_REGION, seedRegion } from '../sampleData/seedRegions';
import type { Scenario } from './Scenario';

const LIST = { route: 'Regions' } as const;
const EDITOR = {
  route: 'RegionDownload',
  params: { view: { center: DEFAULT_POSITION, zoom: 14 } },
  setUp: ({ network }: FakeServices) => network.setOnline(true),
} as const;
const OPEN_MENU = { press: `Options for ${SAMPLE_REGION.name}` };
const START_DOWNLOAD = [{ press: 'Download' }, { press: 'Start download' }];

export const REGION_SCENARIOS: Scenario[] = [
  { ...LIST, name: 'regions/populated' },
  { ...LIST, name: 'regions/empty', records: 'empty' },
  {
    ...LIST,
    name: 'regions/downloading',
    setUp(services) {
      services.network.setOnline(true);
      services.tiles.isStalled = true;
      seedRegion(services, { state: 'downloading', progress: 0.45 });
      seedRegion(services, {
        id: 'queued',
        name: 'North Cumberland Wildlife Area, east end',
        state: 'queued',
        progress: 0,
        createdAt: '2027-10-16T20:00:00Z',
      });
    },
  },
  {
    ...LIST,
    name: 'regions/failed',
    setUp(services) {
      services.tiles.packs.clear();
      seedRegion(services, {
        state: 'failed',
        failureReason: 'network',
        progress: 0.7,
      });
    },
  },
  { ...LIST, name: 'regions/menu', steps: [OPEN_MENU] },
  { ...LIST, name: 'regions/delete', steps: [OPEN_MENU, { press: 'Delete' }] },
  { ...EDITOR, name: 'regionDownload/selecting' },
  {
    ...EDITOR,
    name: 'regionDownload/drawing',
    steps: [{ press: 'Draw a new box' }],
  },
  {
    ...EDITOR,
    name: 'regionDownload/zoomRange',
    steps: [{ press: 'Zoom 10' }],
  },
  { ...EDITOR, name: 'regionDownload/offline', setUp: undefined },
  {
    ...EDITOR,
    name: 'regionDownload/tooLarge',
    params: { view: { center: DEFAULT_POSITION, zoom: 7.5 } },
  },
  {
    ...EDITOR,
    name: 'regionDownload/lowStorage',
    setUp({ device, network }) {
      network.setOnline(true);
      device.freeSpaceBytes = 530e6;
    },
  },
  {
    ...EDITOR,
    name: 'regionDownload/naming',
    isKeyboardOpen: true,
    steps: [{ press: 'Download' }],
  },
  {
    ...EDITOR,
    name: 'regionDownload/stalled',
    run({ services }) {
      services.tiles.isStalled = true;
    },
    steps: START_DOWNLOAD,
  },
  {
    ...EDITOR,
    name: 'regionDownload/ready',
    steps: [...START_DOWNLOAD, { waitForText: 'Ready offline' }],
  },
  {
    ...EDITOR,
    name: 'regionDownload/packLimit',
    params: { view: { center: { lat: 36.59, lon: -84.245 }, zoom: 9.7 } },
    steps: [...START_DOWNLOAD, { waitForText: 'Over the Mapbox limit' }],
  },
];
