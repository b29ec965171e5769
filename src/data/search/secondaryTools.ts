import type { Tool } from '../tools';

/** Screens that search can open but that have no tile on Home. */
export const SECONDARY_TOOLS: readonly Tool[] = [
  {
    route: 'GetHelp',
    name: 'Get help',
    icon: 'phone-alert-outline',
    summary: 'Call, text or radio for rescue',
    keywords:
      'lost, I am lost, stranded, emergency, call for help, rescue, ambulance, 911, 112, 999, 000, 111',
  },
  {
    route: 'CprMetronome',
    name: 'CPR metronome',
    icon: 'heart-pulse',
    summary: 'The beat for chest compressions',
    keywords: 'rhythm, rate, beat',
  },
  {
    route: 'Regions',
    name: 'Offline maps',
    icon: 'download-outline',
    summary: 'The areas that you have downloaded',
    keywords: 'regions, downloads, delete map',
  },
  {
    route: 'Waypoints',
    name: 'Waypoints',
    icon: 'map-marker-multiple-outline',
    summary: 'Your saved places, nearest first',
    keywords: 'pins, markers, places',
  },
  {
    route: 'Routes',
    name: 'Routes',
    icon: 'routes',
    summary: 'Import and follow a planned route',
    keywords: 'import gpx, follow route',
  },
  {
    route: 'Sightings',
    name: 'Sightings',
    icon: 'image-multiple-outline',
    summary: 'Plants and wildlife that you have saved',
    keywords: 'photos',
  },
  {
    route: 'Readiness',
    name: 'Ready to go',
    icon: 'clipboard-check-outline',
    summary: 'A checklist for the trailhead',
    keywords: 'checklist, prepare, permissions',
  },
  {
    route: 'BatterySaver',
    name: 'Battery saver',
    icon: 'battery-heart-variant',
    summary: 'Make the charge last longer',
    keywords: 'low battery, low power',
  },
  {
    route: 'Settings',
    name: 'Settings',
    icon: 'cog-outline',
    summary: 'Units, theme, storage and subscription',
    keywords:
      'miles, metric, dark mode, night vision, backup, restore, calibrate, privacy, pro',
  },
];
