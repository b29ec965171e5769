import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ColorName } from '../theme/colors';
import { ICON_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({
  name,
  size = ICON_SIZE.medium,
  color = 'text',
}: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
