import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Gradient } from '../../../components/Gradient';
import type { MedicalSummary } from '../../../domain/medicalId/medicalId';
import { useStores } from '../../../hooks/useStores';
import { RADIUS, SPACING } from '../../../theme/metrics';

export const LockScreenPreview = observer(function LockScreenPreview({
  summary,
}: {
  summary: MedicalSummary;
}) {
  const { preferences, time } = useStores();
  return (
    <View style={styles.preview}>
      <Gradient
        topColor="tileTop"
        bottomColor="tileBottom"
        borderRadius={RADIUS.card}
      />
      <AppText role="heading" variant="label" align="center">
        Lock screen preview
      </AppText>
      <AppText aria-hidden variant="display" align="center">
        {preferences.formatter.formatTime(time.coarseNowMs)}
      </AppText>
      <Card style={styles.notification}>
        <AppText variant="bodyStrong">{summary.title}</AppText>
        <AppText variant="caption">{summary.lines.join('\n')}</AppText>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { gap: SPACING.xs, padding: SPACING.md },
  notification: { gap: SPACING.xs },
});
