import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Logo } from '../../../components/Logo';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';

export function AppVersion() {
  const { appVersion } = useStores().services.device;
  return (
    <View style={styles.container}>
      <Logo size={44} />
      <AppText variant="heading">Backbearing</AppText>
      <AppText variant="caption" color="textMuted">
        Version {appVersion}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
});
