import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  detail?: string;
  /** Usually an `Icon` or an `IconBadge`. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail ? (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={detail ? `${title}, ${detail}` : title}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
      {trailing === undefined && (
        <Icon name="chevron-right" color="textMuted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
