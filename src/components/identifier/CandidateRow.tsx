import { StyleSheet, View } from 'react-native';
import { findHazard } from '../../domain/identifier/findHazard';
import type { Candidate } from '../../domain/identifier/Identification';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { ChipRow } from '../Chip';
import { ProgressBar } from '../ProgressBar';
import { formatConfidence } from './identifierFormat';
import { ToxicityBadge } from './ToxicityBadge';

interface CandidateRowProps {
  candidate: Candidate;
  isEmphasized: boolean;
}

export function CandidateRow({ candidate, isEmphasized }: CandidateRowProps) {
  const { commonName, scientificName, confidence } = candidate;
  const variant = isEmphasized ? 'heading' : 'bodyStrong';
  return (
    <View style={styles.row}>
      <View style={styles.titleLine}>
        <AppText variant={variant} style={styles.name}>
          {commonName}
        </AppText>
        <AppText variant={variant}>{formatConfidence(confidence)}</AppText>
      </View>
      <ChipRow>
        {scientificName !== null && scientificName !== commonName && (
          <AppText variant="caption" color="textMuted">
            {scientificName}
          </AppText>
        )}
        {scientificName !== null && (
          <ToxicityBadge hazard={findHazard(scientificName)} />
        )}
      </ChipRow>
      <ProgressBar
        label={`Confidence in ${commonName}`}
        progress={confidence}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  titleLine: { flexDirection: 'row', gap: SPACING.md },
  name: { flex: 1 },
});
