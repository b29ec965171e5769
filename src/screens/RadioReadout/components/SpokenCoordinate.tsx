import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  formatAllCoordinates,
  formatCoordinateTitle,
  formatPreferredCoordinate,
  type Notation,
} from '../../../domain/coordinates/notations';
import { spellCoordinate } from '../../../domain/coordinates/radioSpelling';
import type { LatLon } from '../../../domain/geodesy/LatLon';
import { useStores } from '../../../hooks/useStores';
import { FontScaleLimit } from '../../../theme/FontScaleLimit';
import { SPACING } from '../../../theme/metrics';
import { SpokenGroupRow } from './SpokenGroupRow';

/** Larger text would break a group of digits across lines. */
const MAX_READOUT_FONT_SCALE = 1.2;

const OPTION_LABELS: Record<Notation, string> = {
  plusCode: 'Plus',
  mgrs: 'MGRS',
  utm: 'UTM',
  latLon: 'Deg',
  decimalMinutes: 'Deg min',
};

/** `position` in one format at a time, with the control that selects it. */
export const SpokenCoordinate = observer(function SpokenCoordinate({
  position,
}: {
  position: LatLon;
}) {
  const { coordOrder } = useStores().preferences.settings;
  const [selectedNotation, setSelectedNotation] = useState<Notation | null>(
    null,
  );
  const coordinates = formatAllCoordinates(position, coordOrder);
  const coordinate =
    coordinates.find(({ notation }) => notation === selectedNotation) ??
    formatPreferredCoordinate(position, coordOrder);

  return (
    <FontScaleLimit maxFontScale={MAX_READOUT_FONT_SCALE}>
      <SegmentedControl
        label="Format"
        options={coordinates.map(({ notation }) => ({
          value: notation,
          label: OPTION_LABELS[notation],
        }))}
        selectedValue={coordinate.notation}
        onChange={setSelectedNotation}
      />
      <ListCard>
        <AppText
          role="heading"
          variant="heading"
          color="accentText"
          style={styles.title}
        >
          {formatCoordinateTitle(coordinate)}
        </AppText>
        {spellCoordinate(coordinate, position).map((group) => (
          <SpokenGroupRow key={group.label} {...group} />
        ))}
      </ListCard>
    </FontScaleLimit>
  );
});

const styles = StyleSheet.create({ title: { paddingVertical: SPACING.sm } });
