import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { FontScaleLimit } from '../../../theme/FontScaleLimit';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

/** The button does not scroll, so larger text would take height from every step. */
const MAX_OPTION_FONT_SCALE = 1.25;

interface OptionButtonProps {
  label: string;
  icon?: IconName;
  onPress(): void;
}

/** Stays above every step, so that a wrong region or age is noticed. */
export function OptionButton({ label, icon, onPress }: OptionButtonProps) {
  return (
    <Touchable
      aria-label={`Change from ${label}`}
      onPress={onPress}
      style={styles.button}
    >
      <FontScaleLimit maxFontScale={MAX_OPTION_FONT_SCALE}>
        {icon && <Icon name={icon} color="accentText" />}
        <AppText variant="bodyStrong" color="accentText" style={styles.label}>
          {label}
        </AppText>
        <Icon name="chevron-down" color="accentText" />
      </FontScaleLimit>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});
