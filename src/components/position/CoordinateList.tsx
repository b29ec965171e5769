import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { CoordinateFormat } from '../../domain/coordinates/CoordinateFormat';
import { formatDecimalMinutes } from '../../domain/coordinates/degrees';
import {
  formatCoordinate,
  formatCoordinateTitle,
  NOTATION_NAMES,
} from '../../domain/coordinates/notations';
import type { LocationFix } from '../../domain/geodesy/LocationFix';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { SectionLabel } from '../SectionLabel';
import { CoordinateText } from './CoordinateText';
import { usePositionSharing } from './usePositionSharing';

interface CoordinateCardProps {
  fix: LocationFix;
  format: CoordinateFormat;
}

function CoordinateCard({ fix, format }: CoordinateCardProps) {
  const { copyCoordinate } = usePositionSharing();
  const coordinate = formatCoordinate(fix, format);

  if (coordinate === null) {
    return (
      <Card>
        <SectionLabel>{NOTATION_NAMES[format]}</SectionLabel>
        <AppText color="textMuted">UPS region — use lat/lon</AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.values}>
        <SectionLabel>{formatCoordinateTitle(coordinate)}</SectionLabel>
        <CoordinateText>{coordinate.value}</CoordinateText>
        {format === 'latLon' && (
          <AppText variant="coordinateSmall">
            {formatDecimalMinutes(fix)}
          </AppText>
        )}
      </View>
      <IconButton
        icon="content-copy"
        label={`Copy ${coordinate.name}`}
        color="textMuted"
        onPress={() => copyCoordinate(coordinate, fix)}
      />
    </Card>
  );
}

/** `fix` in every format, in the user's order, each with a copy button. */
export const CoordinateList = observer(function CoordinateList({
  fix,
}: {
  fix: LocationFix;
}) {
  const { coordOrder } = useStores().preferences.settings;
  return (
    <View style={styles.list}>
      {coordOrder.map((format) => (
        <CoordinateCard key={format} fix={fix} format={format} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
  },
  values: { flex: 1, gap: 2, marginLeft: SPACING.md },
});
