import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { ProgressBar } from '../../../components/ProgressBar';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';

interface ImportProgressProps {
  title: string;
  fileName: string;
}

export const ImportProgress = observer(function ImportProgress({
  title,
  fileName,
}: ImportProgressProps) {
  const { progressPct } = useStores().gpxImport;
  return (
    <View style={styles.container}>
      <Figure isLarge align="center" value={String(progressPct)} unit="%" />
      <ProgressBar label={title} progress={progressPct / 100} />
      <View>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center" numberOfLines={2}>
          {fileName}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
