import type { LandscapeColors } from '../../../theme/landscapeColors';

export interface SceneProps {
  colors: LandscapeColors;
}
