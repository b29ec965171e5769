import type { Alert } from '../../domain/alerts/alert';
import { getPercentComplete } from '../../domain/map/regionRules';
import type { MapRegion } from '../../storage/records/mapRegion';

export function createProgressAlert(region: MapRegion): Alert {
  return {
    kind: 'download',
    severity: 'info',
    title: `Downloading · ${getPercentComplete(region)} %`,
    detail: region.name,
  };
}

export function createFailureAlert(region: MapRegion): Alert {
  return {
    kind: 'download',
    severity: 'warning',
    title:
      region.failureReason === 'missing' ? 'Map is missing' : 'Download failed',
    detail: region.name,
  };
}
