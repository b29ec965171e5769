import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import { SPACING } from '../../theme/metrics';
import { AlertSlot } from './AlertSlot';
import { LightButton } from './LightButton';
import { SosButton } from './SosButton';

/** The alert list shows the same text at the full system size. */
const MAX_FOOTER_FONT_SCALE = 1.15;

export function Footer() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: Math.max(insets.bottom, SPACING.sm) },
      ]}
    >
      <FontScaleLimit maxFontScale={MAX_FOOTER_FONT_SCALE}>
        <AlertSlot />
        <LightButton />
        <SosButton />
      </FontScaleLimit>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    // The border overlaps the line of `ScrollShadows`.
    marginTop: -1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
