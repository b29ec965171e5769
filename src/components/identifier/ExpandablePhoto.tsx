import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { SightingImage } from './SightingImage';

/** Fractions of the window height. The collapsed photo leaves room for the warning. */
const COLLAPSED_HEIGHT_RATIO = 0.18;
const EXPANDED_HEIGHT_RATIO = 0.55;

export function ExpandablePhoto({ sightingId }: { sightingId: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const height =
    useWindowDimensions().height *
    (isExpanded ? EXPANDED_HEIGHT_RATIO : COLLAPSED_HEIGHT_RATIO);
  return (
    <SightingImage sightingId={sightingId} style={[styles.photo, { height }]}>
      <IconButton
        isFloating
        icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
        label={isExpanded ? 'Shrink photo' : 'Enlarge photo'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </SightingImage>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'flex-end', padding: SPACING.sm },
});
