import { getMoonPosition, getPosition } from 'suncalc';
import { NAMED_STARS } from '../../data/sky/namedStars';
import type { LatLon } from '../geodesy/LatLon';
import type { SkyDirection } from './skyDirection';
import { createStarLocator } from './starPositions';

/** Something in the sky that gives a direction. */
export interface SkyTarget extends SkyDirection {
  id: 'polaris' | 'southPole' | 'sun' | 'moon';
  name: string;
}

export function computePoleTarget(position: LatLon, timeMs: number): SkyTarget {
  if (position.lat < 0) {
    return {
      id: 'southPole',
      name: 'South pole',
      azimuthDeg: 180,
      altitudeDeg: -position.lat,
    };
  }
  return {
    id: 'polaris',
    name: 'Polaris',
    ...createStarLocator(position, timeMs)(NAMED_STARS.Polaris),
  };
}

/** The pole, and the sun and moon while they are up. The first is the easiest to use. */
export function computeSkyTargets(
  position: LatLon,
  timeMs: number,
): SkyTarget[] {
  const date = new Date(timeMs);
  const sun = getPosition(date, position.lat, position.lon);
  const moon = getMoonPosition(date, position.lat, position.lon);
  const bodies: SkyTarget[] = [
    {
      id: 'sun',
      name: 'Sun',
      azimuthDeg: sun.azimuth,
      altitudeDeg: sun.altitude,
    },
    {
      id: 'moon',
      name: 'Moon',
      azimuthDeg: moon.azimuth,
      altitudeDeg: moon.altitude,
    },
  ];
  const risenBodies = bodies.filter((body) => body.altitudeDeg > 0);
  const pole = computePoleTarget(position, timeMs);
  return sun.altitude > 0 ? [...risenBodies, pole] : [pole, ...risenBodies];
}
