import { StyleSheet, View } from 'react-native';
import { THEME_COLORS, type ThemeName } from '../../../theme/colors';
import { RADIUS, SPACING } from '../../../theme/metrics';

/** A miniature screen in the colours of a theme. It fills its parent. */
export function ThemeSwatch({ themeName }: { themeName: ThemeName }) {
  const colors = THEME_COLORS[themeName];
  return (
    <View style={[styles.screen, { backgroundColor: colors.backgroundTop }]}>
      <View style={[styles.title, { backgroundColor: colors.text }]} />
      <View
        style={[
          styles.tile,
          { backgroundColor: colors.tileTop, borderColor: colors.border },
        ]}
      />
      <View style={[styles.button, { backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignSelf: 'stretch',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  title: { width: '60%', height: 4, borderRadius: RADIUS.round },
  tile: { flex: 1, borderRadius: 4, borderWidth: 1 },
  button: { height: 7, borderRadius: RADIUS.round },
});
