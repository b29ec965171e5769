import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { View } from 'react-native';
import type { Knot } from '../../data/knots/Knot';
import { KNOT_STEPS } from '../../data/knots/knotSteps';
import { createKnotDrawing } from '../../domain/knots/knotDrawing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import { getElement } from '../../utils/arrays';
import { ListRow } from '../ListRow';
import { KnotPicture } from './KnotPicture';

const THUMBNAIL_SIZE = 96;
const COMPACT_THUMBNAIL_SIZE = 76;

export const KnotRow = observer(function KnotRow({ knot }: { knot: Knot }) {
  const styles = useStyles();
  const { preferences } = useStores();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const drawing = useMemo(() => {
    const steps = KNOT_STEPS[knot.id];
    return createKnotDrawing({
      ...getElement(steps, steps.length - 1).diagram,
      arrows: [],
    });
  }, [knot.id]);

  return (
    <ListRow
      title={knot.name}
      detail={knot.summary}
      leading={
        <View aria-hidden style={styles.thumbnail}>
          <KnotPicture
            drawing={drawing}
            size={isCompact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
            isMirrored={preferences.settings.isLeftHanded ?? false}
          />
        </View>
      }
      onPress={() => navigation.navigate('KnotGuide', { knotId: knot.id })}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    backgroundColor: colors.successSurface,
  },
}));
