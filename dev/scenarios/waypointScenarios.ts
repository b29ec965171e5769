import {
  createSpiralWaypoints,
  createWaypoint,
  seedWaypoints,
} from '../sampleData/seedWaypoints';
import type { Scenario } from './Scenario';

const route = 'Waypoints';
const OPEN_ADD_SHEET = { press: 'Add waypoint' };
const OPEN_CAMP = { press: 'Camp' };

const IMPORTED_WAYPOINT = createWaypoint({
  name: 'Laurel Branch ford below the second fall',
  lat: 36.4969,
  lon: -84.2541,
  elevationM: 1012,
  icon: 'crossing',
  description: 'Knee deep in spring. Use the log 50 m upstream after rain.',
});

export const WAYPOINT_SCENARIOS: Scenario[] = [
  { name: 'waypoints/populated', route },
  { name: 'waypoints/empty', route, records: 'empty' },
  { name: 'waypoints/noFix', route, fix: null },
  {
    name: 'waypoints/thousands',
    route,
    records: 'empty',
    setUp: (services) => seedWaypoints(services, createSpiralWaypoints(5000)),
  },
  { name: 'waypoints/detail', route, steps: [OPEN_CAMP] },
  {
    name: 'waypoints/imported',
    route,
    setUp: (services) => seedWaypoints(services, [IMPORTED_WAYPOINT]),
    steps: [{ press: 'Laurel Branch' }],
  },
  {
    name: 'waypoints/onMap',
    route,
    steps: [OPEN_CAMP, { press: 'Show on map' }],
  },
  { name: 'waypoints/add', route, steps: [OPEN_ADD_SHEET] },
  { name: 'waypoints/addNoFix', route, fix: null, steps: [OPEN_ADD_SHEET] },
  { name: 'waypoints/edit', route, steps: [OPEN_CAMP, { press: 'Edit' }] },
  {
    name: 'waypoints/formErrors',
    route,
    steps: [
      OPEN_ADD_SHEET,
      { press: 'Type coordinates' },
      { press: 'Save waypoint' },
    ],
  },
  {
    name: 'waypoints/formKeyboard',
    route,
    isKeyboardOpen: true,
    steps: [
      OPEN_ADD_SHEET,
      { press: 'At my position' },
      { fill: 'Name', text: 'Lunch spot' },
    ],
  },
  { name: 'waypoints/menu', route, steps: [{ press: 'Waypoint options' }] },
];
