import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { ContourBackground } from './ContourBackground';
import { Gradient } from './Gradient';

interface TotalCardProps {
  value: string;
  unit: string;
  caption: string;
}

/** The sum of a list, above its rows. A `Measurement` can be spread into it. */
export function TotalCard({ value, unit, caption }: TotalCardProps) {
  return (
    <View accessible style={styles.card}>
      <Gradient
        topColor="tileTop"
        bottomColor="tileBottom"
        borderRadius={RADIUS.card}
      />
      <ContourBackground />
      <AppText variant="display">
        {value}
        <AppText variant="button">{` ${unit}`}</AppText>
      </AppText>
      <AppText>{caption}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
