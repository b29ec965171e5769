import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText color="textMuted" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
