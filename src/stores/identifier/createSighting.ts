import type { LocationFix } from '../../domain/geodesy/LocationFix';
import type { Identification } from '../../domain/identifier/Identification';
import { BACKGROUND_LABEL } from '../../domain/identifier/parseLabel';
import {
  getPhotoFileName,
  type Sighting,
} from '../../storage/records/sighting';
import { toIsoString } from '../../utils/timeFormat';

/** A file in the photo directory, and when and where it was taken or picked. */
export interface SightingPhoto {
  sightingId: string;
  timeMs: number;
  fix: Pick<LocationFix, 'lat' | 'lon' | 'accuracyM'> | null;
}

export function createSighting(
  { sightingId, timeMs, fix }: SightingPhoto,
  { candidates, hazardTaxa, isUncertain }: Identification,
): Sighting {
  const [topCandidate = { ...BACKGROUND_LABEL, confidence: 0 }] = candidates;
  return {
    id: sightingId,
    photoUri: getPhotoFileName(sightingId),
    label: topCandidate.commonName,
    confidence: topCandidate.confidence,
    toxic: hazardTaxa.length > 0,
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    accuracyM: fix?.accuracyM ?? null,
    t: toIsoString(timeMs),
    candidates,
    hazardTaxa,
    isUncertain,
  };
}
