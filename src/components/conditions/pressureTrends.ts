import type { PressureTrend } from '../../domain/barometer/assessPressure';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../Icon';

export const PRESSURE_TRENDS: Record<
  PressureTrend,
  { label: string; icon: IconName; tone: Tone }
> = {
  fallingFast: { label: 'Falling fast', icon: 'arrow-down', tone: 'danger' },
  falling: { label: 'Falling', icon: 'arrow-bottom-right', tone: 'warning' },
  steady: { label: 'Steady', icon: 'arrow-right', tone: 'neutral' },
  rising: { label: 'Rising', icon: 'arrow-top-right', tone: 'success' },
  risingFast: { label: 'Rising fast', icon: 'arrow-up', tone: 'warning' },
};
