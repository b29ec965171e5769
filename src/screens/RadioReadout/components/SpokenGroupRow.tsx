import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { SpokenGroup } from '../../../domain/coordinates/radioSpelling';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SPACING } from '../../../theme/metrics';

/** Fits the longest word, "November". */
const MAX_CHARACTER_WIDTH = 72;

export function SpokenGroupRow({ label, lines }: SpokenGroup) {
  const styles = useStyles();
  const words = lines.flat().map(({ word }) => word);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${words.join(', ')}`}
      style={styles.group}
    >
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {lines.map((characters, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {characters.map(({ symbol, word }, index) => (
            <View key={index} style={styles.character}>
              <AppText variant="coordinateLarge">{symbol}</AppText>
              <AppText variant="captionStrong" color="accentText">
                {word}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ fontScale }) => ({
  group: { gap: 2, paddingVertical: SPACING.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs * fontScale,
  },
  character: {
    flexGrow: 1,
    maxWidth: MAX_CHARACTER_WIDTH * fontScale,
    alignItems: 'center',
  },
}));
