import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Action {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

/** Secondary actions side by side, each an icon above one word. */
export function ActionRow({ actions }: { actions: readonly Action[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, isDestructive, onPress }) => {
        const color = isDestructive ? 'dangerText' : 'text';
        return (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => onPress()}
            style={styles.action}
          >
            <Icon name={icon} color={color} />
            <AppText variant="captionStrong" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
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
}));
