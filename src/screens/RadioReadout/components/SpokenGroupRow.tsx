import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { SpokenGroup } from '../../../domain/coordinates/radioSpelling';
import { SPACING } from '../../../theme/metrics';

export function SpokenGroupRow({ label, characters }: SpokenGroup) {
  const words = characters.map(({ word }) => word).join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${words}`}
      style={styles.group}
    >
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <View style={styles.characters}>
        {characters.map(({ symbol, word }, index) => (
          <View key={index} style={styles.character}>
            <AppText variant="coordinateLarge">{symbol}</AppText>
            <AppText variant="captionStrong" color="accentText">
              {word}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: SPACING.sm },
  characters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  character: { minWidth: 36, alignItems: 'center' },
});
