import { ActivityIndicator, View } from 'react-native';
import { useAsyncPress } from '../hooks/useAsyncPress';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ICON_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Action extends Required<ButtonAction> {
  isDestructive?: boolean;
}

function ActionButton({ label, icon, isDestructive, onPress }: Action) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isBusy, handlePress } = useAsyncPress(label, onPress);
  const color = isDestructive ? 'dangerText' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => void handlePress()}
      style={styles.action}
    >
      <View style={styles.icon}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon name={icon} color={color} />
        )}
      </View>
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Secondary actions side by side, each an icon above one word. */
export function ActionRow({ actions }: { actions: readonly Action[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <ActionButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: {
    flexGrow: 1,
    flexBasis: isLargeText ? '40%' : 0,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  icon: { minHeight: ICON_SIZE.medium, justifyContent: 'center' },
}));
