import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import type { Knot } from '../../data/knots/Knot';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import { ListRow } from '../ListRow';
import { KnotIllustration } from './KnotIllustration';
import { useFinishedDrawing } from './useFinishedDrawing';

const THUMBNAIL_SIZE = 96;
const COMPACT_THUMBNAIL_SIZE = 76;

export const KnotRow = observer(function KnotRow({ knot }: { knot: Knot }) {
  const styles = useStyles();
  const { preferences } = useStores();
  const navigation = useAppNavigation();
  const size = useIsCompactLayout() ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  const drawing = useFinishedDrawing(knot.id);

  return (
    <ListRow
      title={knot.name}
      detail={knot.summary}
      leading={
        <View
          aria-hidden
          style={[styles.thumbnail, { width: size, height: size }]}
        >
          {drawing && (
            <KnotIllustration
              drawing={drawing}
              size={size}
              isMirrored={preferences.settings.isLeftHanded ?? false}
            />
          )}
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
