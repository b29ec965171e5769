import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const THUMB_ANIMATION = { duration: 120 };

interface ToggleRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Draws its own switch, because the system's is white in the night theme. */
export function ToggleRow({
  title,
  detail,
  icon,
  isOn,
  onChange,
}: ToggleRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_ANIMATION) },
      { scale: withTiming(isOn ? 1 : 0.7, THUMB_ANIMATION) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      detail={detail}
      leading={icon && <Icon name={icon} />}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View
            style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
          />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const useStyles = createThemedStyles(({ colors, name }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.textMuted,
  },
  thumbOn: { backgroundColor: name === 'dark' ? colors.text : colors.surface },
}));
