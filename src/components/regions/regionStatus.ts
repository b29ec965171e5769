import { getPercentComplete } from '../../domain/map/regionRules';
import type {
  MapRegion,
  RegionFailureReason,
} from '../../storage/records/mapRegion';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../Icon';

interface RegionStatus {
  icon: IconName;
  tone: Tone;
  label: string;
  advice?: string;
}

const FAILURE_TEXTS: Record<
  RegionFailureReason,
  { label: string; advice: string }
> = {
  network: {
    label: 'Download failed',
    advice: 'The connection was lost. What you have so far is kept.',
  },
  refused: {
    label: 'Download failed',
    advice: 'Mapbox refused the download. Try again later, or update the app.',
  },
  packLimit: {
    label: 'Over the Mapbox limit',
    advice:
      'Mapbox limits how much detailed map one phone can hold. Use less detail, or delete another area and resume.',
  },
  storage: {
    label: 'Not enough storage',
    advice: 'Free some space on this phone, then resume.',
  },
  missing: {
    label: 'Map is missing',
    advice:
      'Its tiles are no longer on this phone. Resume to download it again before you go.',
  },
};

export function describeRegionStatus(
  region: MapRegion,
  isOnline: boolean,
): RegionStatus {
  switch (region.state) {
    case 'ready':
      return { icon: 'check', tone: 'success', label: 'Ready offline' };
    case 'queued':
      return {
        icon: 'clock-outline',
        tone: 'neutral',
        label: isOnline ? 'Queued' : 'Waiting for a connection',
      };
    case 'downloading':
      return {
        icon: 'download-outline',
        tone: 'neutral',
        label: `Downloading · ${getPercentComplete(region)} %`,
      };
    case 'failed':
      return {
        icon: 'alert-outline',
        tone: 'danger',
        ...FAILURE_TEXTS[region.failureReason ?? 'network'],
      };
  }
}
