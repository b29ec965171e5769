import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';

interface PhotoFrameProps {
  /** A photo or camera view that fills the frame. */
  image: ReactNode;
  style: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** Rounds an image's corners, and tints it red in the night theme. */
export function PhotoFrame({ image, style, children }: PhotoFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <View style={[StyleSheet.absoluteFill, styles.image]}>{image}</View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ name, colors }) => ({
  frame: {
    overflow: 'hidden',
    isolation: 'isolate',
    borderRadius: RADIUS.card,
    backgroundColor: name === 'night' ? colors.accent : colors.surfaceMuted,
  },
  image: { mixBlendMode: name === 'night' ? 'multiply' : 'normal' },
}));
