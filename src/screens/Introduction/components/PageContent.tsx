import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { getLandscapeColors } from '../../../theme/landscapeColors';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { IntroductionPage } from '../introductionPages';

export function PageContent({
  title,
  text,
  Scene,
  timeOfDay,
}: IntroductionPage) {
  const theme = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <>
      <View aria-hidden style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>
          <Scene colors={getLandscapeColors(theme.name, timeOfDay)} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant={isNarrowWindow ? 'heading' : 'title'}>
          {title}
        </AppText>
        <AppText
          variant={isNarrowWindow || theme.isLargeText ? 'body' : 'step'}
        >
          {text}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    minHeight: 180,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
  },
  text: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
