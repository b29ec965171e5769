import { View } from 'react-native';
import { WAYPOINT_ICONS } from '../../data/waypointIcons';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ICON_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface WaypointIconPickerProps {
  selectedIconId: string;
  onChange(iconId: string): void;
}

export function WaypointIconPicker({
  selectedIconId,
  onChange,
}: WaypointIconPickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" aria-hidden>
        Icon
      </AppText>
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {WAYPOINT_ICONS.map(({ id, label, glyph }) => {
          const isSelected = id === selectedIconId;
          const color = isSelected ? 'surface' : 'text';
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(id)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon name={glyph} size={ICON_SIZE.large} color={color} />
              <AppText variant="caption" color={color} numberOfLines={1}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  field: { gap: SPACING.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: {
    width: isLargeText ? '33.3%' : '20%',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card - 3,
  },
  selectedOption: { backgroundColor: colors.successText },
}));
