import type { IconName } from '../components/Icon';
import type { ParameterlessRouteName } from '../navigation/routes';

export interface Tool {
  route: ParameterlessRouteName;
  name: string;
  icon: IconName;
  summary: string;
  /** Search words and phrases, separated by commas. */
  keywords: string;
  /** Spans two columns of the Home grid. */
  isWide?: boolean;
}

export interface ToolSection {
  title: string;
  tools: readonly Tool[];
}

export const TOOL_SECTIONS: readonly ToolSection[] = [
  {
    title: 'Emergency',
    tools: [
      {
        route: 'Sos',
        name: 'SOS',
        icon: 'alarm-light-outline',
        summary: 'Signal for help with light and sound',
        keywords: 'distress, strobe, beacon, flash, morse, rescue',
      },
      {
        route: 'FirstAid',
        name: 'First Aid',
        icon: 'medical-bag',
        summary: 'Illustrated steps for injury and illness',
        keywords: 'medical, hurt, injured',
      },
      {
        route: 'Position',
        name: 'Position',
        icon: 'map-marker-radius-outline',
        summary: 'Your coordinates, ready to read out',
        keywords:
          'where am I, location, gps, grid, mgrs, utm, plus code, latitude, longitude',
      },
      {
        route: 'CheckIn',
        name: 'Check-in',
        icon: 'timer-check-outline',
        summary: 'An alarm if you are not back in time',
        keywords: 'timer, overdue, back by, watchdog, plan',
        isWide: true,
      },
      {
        route: 'MedicalId',
        name: 'Medical ID',
        icon: 'card-account-details-outline',
        summary: 'What a rescuer needs to know about you',
        keywords: 'blood type, medications, emergency contacts, lock screen',
      },
    ],
  },
  {
    title: 'Navigate',
    tools: [
      {
        route: 'Map',
        name: 'Topo Maps',
        icon: 'map-outline',
        summary: 'Offline maps, waypoints and routes',
        keywords: 'map, download, region, contour, terrain, gpx, import',
        isWide: true,
      },
      {
        route: 'AnchorCompass',
        name: 'Anchor Compass',
        icon: 'compass-outline',
        summary: 'A needle that points back to camp',
        keywords: 'bearing, heading, direction, car, navigate',
      },
      {
        route: 'Odometer',
        name: 'Odometer',
        icon: 'speedometer',
        summary: 'Record distance and climb, then retrace',
        keywords: 'track, breadcrumb, trail, way back, speed',
      },
      {
        route: 'Trips',
        name: 'Trips',
        icon: 'map-marker-path',
        summary: 'Every track, with its elevation chart',
        keywords: 'history, saved, hikes, gpx, export',
      },
      {
        route: 'SkyFinder',
        name: 'Sky Finder',
        icon: 'star-four-points-outline',
        summary: 'Find true north from the stars',
        keywords: 'polaris, north star, southern cross, night',
      },
    ],
  },
  {
    title: 'Conditions',
    tools: [
      {
        route: 'Weather',
        name: 'Weather',
        icon: 'weather-partly-cloudy',
        summary: 'A 7-day forecast that stays with you offline',
        keywords: 'rain, wind, temperature',
      },
      {
        route: 'Barometer',
        name: 'Barometer',
        icon: 'gauge',
        summary: 'Altitude, pressure and storm warnings',
        keywords: 'altimeter, elevation, height',
      },
      {
        route: 'SunMoon',
        name: 'Sun & Moon',
        icon: 'theme-light-dark',
        summary: 'Daylight, moon phase and fishing times',
        keywords: 'sunrise, sunset, dusk, dawn, dark, solunar, hunting',
      },
    ],
  },
  {
    title: 'Field guides',
    tools: [
      {
        route: 'Identifier',
        name: 'Identifier',
        icon: 'leaf',
        summary: 'Photograph plants and wildlife for hazard warnings',
        keywords: 'identify, camera, animal, bird, insect, sightings',
        isWide: true,
      },
      {
        route: 'Knots',
        name: 'Knots',
        icon: 'lasso',
        summary: 'Knots and lashings, step by step',
        keywords: 'rope, cord',
      },
    ],
  },
];

export const TOOLS: readonly Tool[] = TOOL_SECTIONS.flatMap(
  (section) => section.tools,
);
