import type { MetronomeCue } from '../../domain/metronome/metronome';
import type { IconName } from '../Icon';

interface CueDescription {
  icon: IconName;
  command: string;
  value: string;
  unit: string;
}

export function describeCue({
  action,
  count,
  total,
}: MetronomeCue): CueDescription {
  const value = String(count);
  if (action === 'breath') {
    return {
      icon: 'lungs',
      command: 'Breathe',
      value,
      unit: `of ${total} breaths`,
    };
  }
  const unit = total === null ? 'pushes' : `of ${total}`;
  return { icon: 'heart-pulse', command: 'Push', value, unit };
}
