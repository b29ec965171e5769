import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../theme/metrics';
import { useSkyColors } from '../../../theme/skyColors';
import { ProjectedView, type ProjectionProps } from './ProjectedView';

const TICK_HEIGHT_PX = 16;
const DIAL_OFFSET_Y_PX = -12;

/** Above the stars, where it cannot meet a horizon label. */
const CONSTELLATION_OFFSET_Y_PX = -28;

interface LabelProps extends ProjectionProps {
  name: string;
}

export function HorizonLabel({ name, ...projection }: LabelProps) {
  const colors = useSkyColors();
  return (
    <ProjectedView {...projection} offsetYPx={-TICK_HEIGHT_PX / 2}>
      <View style={[styles.tick, { backgroundColor: colors.line }]} />
      <AppText variant="label" style={{ color: colors.star }}>
        {name}
      </AppText>
    </ProjectedView>
  );
}

export function DialLabel({ name, ...projection }: LabelProps) {
  const colors = useSkyColors();
  return (
    <ProjectedView
      {...projection}
      testID={`dialLabel${name}`}
      offsetYPx={DIAL_OFFSET_Y_PX}
    >
      <AppText
        variant="heading"
        style={{ color: name === 'N' ? colors.target : colors.star }}
      >
        {name}
      </AppText>
    </ProjectedView>
  );
}

export function ConstellationLabel({ name, ...projection }: LabelProps) {
  const colors = useSkyColors();
  return (
    <ProjectedView {...projection} offsetYPx={CONSTELLATION_OFFSET_Y_PX}>
      <AppText variant="caption" style={{ color: colors.line }}>
        {name}
      </AppText>
    </ProjectedView>
  );
}

const styles = StyleSheet.create({
  tick: { width: 2, height: TICK_HEIGHT_PX, marginBottom: SPACING.xs },
});
