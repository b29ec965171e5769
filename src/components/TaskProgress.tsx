import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Figure } from './Figure';
import { ProgressBar } from './ProgressBar';

interface TaskProgressProps {
  title: string;
  detail: string;
  progressPct: number;
}

/** Fills the screen while a file is read or written. */
export function TaskProgress({
  title,
  detail,
  progressPct,
}: TaskProgressProps) {
  return (
    <View style={styles.container}>
      <Figure isLarge align="center" value={String(progressPct)} unit="%" />
      <ProgressBar label={title} progress={progressPct / 100} />
      <View>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
