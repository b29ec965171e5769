import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useStores } from '../../../hooks/useStores';
import type { Settings } from '../../../storage/records/settings';
import type { ThemeName } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { ICON_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { ThemeSwatch } from './ThemeSwatch';

interface ThemeOption {
  value: Settings['theme'];
  label: string;
  swatches: ThemeName[];
  /** Replaces the swatches in the night theme, which shows only red. */
  icon: IconName;
}

const THEME_OPTIONS: ThemeOption[] = [
  {
    value: 'system',
    label: 'System',
    swatches: ['light', 'dark'],
    icon: 'theme-light-dark',
  },
  {
    value: 'light',
    label: 'Light',
    swatches: ['light'],
    icon: 'weather-sunny',
  },
  {
    value: 'dark',
    label: 'Dark',
    swatches: ['dark'],
    icon: 'moon-waning-crescent',
  },
  { value: 'night', label: 'Night', swatches: ['night'], icon: 'eye-outline' },
];

export const ThemePicker = observer(function ThemePicker() {
  const { preferences } = useStores();
  const { theme, batterySaverOn } = preferences.settings;
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Theme" style={styles.options}>
        {THEME_OPTIONS.map(({ value, label, swatches, icon }) => {
          const isSelected = value === theme;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => void preferences.updateSettings({ theme: value })}
              style={styles.option}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                {theme === 'night' ? (
                  <Icon name={icon} size={ICON_SIZE.large} />
                ) : (
                  swatches.map((name) => (
                    <ThemeSwatch key={name} themeName={name} />
                  ))
                )}
              </View>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon name="check" size={ICON_SIZE.small} color="onAccent" />
                </View>
              )}
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                align="center"
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {batterySaverOn && (theme === 'system' || theme === 'light') && (
        <Hint icon="battery-heart-outline">
          Battery saver keeps the screen dark.
        </Hint>
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: isLargeText ? '50%' : '25%',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  frame: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedFrame: { borderColor: colors.accent },
  checkMark: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
