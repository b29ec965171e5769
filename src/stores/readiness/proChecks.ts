import { containsPosition } from '../../domain/map/bounds';
import { formatAge, formatDate, formatDuration } from '../../utils/timeFormat';
import type { AppStores } from '../AppStores';
import { createRouteRemedy, type CheckResult } from './ReadinessCheck';

export function checkMap({
  device,
  entitlement,
  location,
  regions,
}: AppStores): CheckResult {
  if (!entitlement.hasPro) {
    return {
      status: 'skipped',
      detail: 'Comes with Pro. Carry a paper map.',
      remedy: createRouteRemedy('Open', 'Map'),
    };
  }
  const remedy = createRouteRemedy('Open', 'Regions');
  const fix = location.status === 'live' ? location.lastFix : null;
  if (fix === null) {
    return {
      status: 'pending',
      detail: 'Checked once GPS has found you.',
      remedy,
    };
  }
  if (!regions.hasFinishedLoading) {
    return { status: 'pending', detail: 'Checking your maps.', remedy };
  }
  const readyRegion = regions.findReadyRegion(fix);
  if (readyRegion) {
    return {
      status: 'passed',
      detail: `${readyRegion.name} covers this spot.`,
      remedy,
    };
  }
  const incompleteRegion = regions.sortedRegions.find(({ bounds }) =>
    containsPosition(bounds, fix),
  );
  if (incompleteRegion) {
    return {
      status: 'failed',
      detail: `${incompleteRegion.name} is not fully downloaded.`,
      remedy,
    };
  }
  return {
    status: 'failed',
    detail: device.isOnline
      ? 'No map covers this spot.'
      : 'No map covers this spot. Connect to download one.',
    remedy: createRouteRemedy('Download', 'RegionDownload'),
  };
}

export function checkForecast({
  device,
  entitlement,
  forecast,
  preferences,
}: AppStores): CheckResult {
  const remedy = createRouteRemedy('Update', 'Weather');
  const { ageMs, distanceM } = forecast;
  if (!entitlement.hasPro) {
    return {
      status: 'skipped',
      detail: 'Comes with Pro. Check one before you go.',
      remedy,
    };
  }
  if (ageMs === null) {
    return {
      status: 'failed',
      detail: device.isOnline
        ? 'None is saved.'
        : 'None is saved. Connect to download one.',
      remedy: createRouteRemedy('Download', 'Weather'),
    };
  }
  if (forecast.isFarAway && distanceM !== null) {
    return {
      status: 'failed',
      detail: `It is for a place ${preferences.formatter.formatDistance(distanceM).text} away.`,
      remedy,
    };
  }
  const detail = `Updated ${formatAge(ageMs)}.`;
  if (forecast.isStale) {
    return {
      status: 'failed',
      detail: device.isOnline ? detail : `${detail} Connect to update it.`,
      remedy,
    };
  }
  return { status: 'passed', detail, remedy };
}

export function checkSubscription({
  entitlement,
  time,
}: AppStores): CheckResult {
  const { accessEndMs, accessState, hasPro } = entitlement;
  const remedy = createRouteRemedy('Renew', 'Paywall');
  const nowMs = time.coarseNowMs;
  if (!hasPro) {
    return {
      status: 'skipped',
      detail:
        accessState === 'ended'
          ? 'It has ended. The free tools never lock.'
          : 'You are on the free plan, which never locks.',
      remedy,
    };
  }
  if (accessEndMs === null) {
    return { status: 'passed', detail: 'Every tool is open.' };
  }
  if (accessState === 'grace') {
    return {
      status: 'failed',
      detail: `Maps, SOS and the other Pro tools lock in ${formatDuration(accessEndMs - nowMs)}.`,
      remedy,
    };
  }
  return {
    status: 'passed',
    detail: `Works with no signal until ${formatDate(accessEndMs, nowMs)}.`,
  };
}
