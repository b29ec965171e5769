import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { getFloatingShadow } from '../theme/getFloatingShadow';
import { ICON_SIZE, MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Adds a round surface, for use over a map or camera view. */
  isFloating?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFloating,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating]}
    >
      <Icon name={icon} size={ICON_SIZE.large} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  floating: {
    backgroundColor: colors.surface,
    boxShadow: getFloatingShadow(colors),
  },
}));
