import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/metrics';

/** Equal-width columns for buttons or figures. They stack at large text sizes. */
export function Columns({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  container: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.sm },
  column: isLargeText ? {} : { flex: 1 },
}));
