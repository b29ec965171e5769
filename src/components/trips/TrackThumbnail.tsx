import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { THUMBNAIL_SIZE } from '../../domain/track/trackDrawing';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon } from '../Icon';

interface TrackThumbnailProps {
  /** A trip or a route. */
  track: { thumbnailPath: string; distanceM: number };
  sizePx: number;
}

export function TrackThumbnail({ track, sizePx }: TrackThumbnailProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { width: sizePx, height: sizePx }]}>
      {track.thumbnailPath === '' || track.distanceM === 0 ? (
        <Icon name="map-marker-path" color="accentText" />
      ) : (
        <Svg
          width={sizePx}
          height={sizePx}
          viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}
        >
          <Path
            d={track.thumbnailPath}
            fill="none"
            stroke={colors.accentText}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
