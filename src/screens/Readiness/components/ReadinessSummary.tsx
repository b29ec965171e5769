import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type {
  CheckStatus,
  ReadinessCheck,
} from '../../../stores/readiness/ReadinessCheck';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/numbers';
import { ProgressRing } from './ProgressRing';

function getHeadline(failedCount: number, pendingCount: number): string {
  if (failedCount > 0) {
    return `${formatCount(failedCount, 'thing')} to do`;
  }
  return pendingCount > 0 ? 'Still checking' : 'You are ready';
}

export function ReadinessSummary({
  checks,
}: {
  checks: readonly ReadinessCheck[];
}) {
  const styles = useStyles();
  const countChecks = (status: CheckStatus) =>
    checks.filter((check) => check.status === status).length;
  const passedCount = countChecks('passed');
  const totalCount = checks.length - countChecks('skipped');

  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <ProgressRing passedCount={passedCount} totalCount={totalCount} />
      <View style={styles.text}>
        <AppText variant="title">
          {getHeadline(countChecks('failed'), countChecks('pending'))}
        </AppText>
        <AppText color="textMuted">{`${passedCount} of ${totalCount} checks passed`}</AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  card: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
}));
