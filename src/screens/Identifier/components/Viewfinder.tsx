import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { CameraPreview } from '../../../components/CameraPreview';
import { Chip } from '../../../components/Chip';
import { PhotoFrame } from '../../../components/identifier/PhotoFrame';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

/** The corners of a centred square that lies inside the models' centre crop. */
const GUIDE_PATH =
  'M12 24V16Q12 12 16 12H24M76 12H84Q88 12 88 16V24M88 76V84Q88 88 84 88H76M24 88H16Q12 88 12 84V76';

interface ViewfinderProps extends ComponentProps<typeof CameraPreview> {
  tip: string;
}

export function Viewfinder({ tip, ...cameraProps }: ViewfinderProps) {
  const { colors, isLargeText } = useTheme();
  return (
    <>
      {isLargeText && <AppText variant="captionStrong">{tip}</AppText>}
      <PhotoFrame
        image={<CameraPreview {...cameraProps} />}
        style={styles.frame}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 -10 100 120">
            <G fill="none" strokeLinecap="round">
              <Path d={GUIDE_PATH} stroke={colors.backdrop} strokeWidth={2} />
              <Path d={GUIDE_PATH} stroke={colors.onDanger} strokeWidth={1.2} />
            </G>
          </Svg>
        </View>
        {!isLargeText && <Chip label={tip} />}
      </PhotoFrame>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.sm,
  },
});
