import type { ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStores } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon } from '../Icon';
import { PhotoFrame } from './PhotoFrame';

interface SightingImageProps {
  sightingId: string;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** An icon shows until the photo loads, and stays if its file is missing. */
export function SightingImage({
  sightingId,
  ...frameProps
}: SightingImageProps) {
  const { sightings } = useStores();
  const styles = useStyles();
  return (
    <PhotoFrame
      image={
        <View style={styles.background}>
          <Icon name="image-outline" color="textMuted" />
          <Image
            aria-hidden
            source={{ uri: sightings.getPhotoUri(sightingId) }}
            resizeMode="cover"
            style={StyleSheet.absoluteFill}
          />
        </View>
      }
      {...frameProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
