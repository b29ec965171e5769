import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ICON_SIZE } from '../../../theme/metrics';
import type { TileValue } from '../tileValues';

interface TileReadoutProps {
  value: TileValue;
  variant: 'figure' | 'captionStrong';
  align?: 'right';
}

export function TileReadout({ value, variant, align }: TileReadoutProps) {
  return (
    <View style={align === 'right' && styles.rightAligned}>
      <AppText variant={variant} align={align}>
        {value.text}
      </AppText>
      {value.caption ? (
        <View style={styles.captionRow}>
          {value.captionIcon && (
            <Icon name={value.captionIcon} size={ICON_SIZE.small} />
          )}
          <AppText variant="caption" align={align} style={styles.caption}>
            {value.caption}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  rightAligned: { flex: 1, alignItems: 'flex-end' },
  captionRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  caption: { flexShrink: 1 },
});
