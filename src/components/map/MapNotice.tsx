import { useState } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getFloatingShadow } from '../../theme/getFloatingShadow';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import type { Notice } from '../Banner';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../sheets/Sheet';
import { Touchable } from '../Touchable';

/** A banner of one line, so that the map stays visible. A press opens its message and action. */
export function MapNotice({ icon, title, message, action }: Notice) {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable
        aria-label={title}
        aria-live="polite"
        style={styles.banner}
        onPress={() => setIsSheetVisible(true)}
      >
        <Icon name={icon} color="warningText" />
        <AppText variant="bodyStrong" color="warningText" style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-right" color="warningText" />
      </Touchable>
      <Sheet
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText>{message}</AppText>
        {action && (
          <Button
            {...action}
            onPress={() => {
              setIsSheetVisible(false);
              return action.onPress();
            }}
          />
        )}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningSurface,
    boxShadow: getFloatingShadow(colors),
  },
  title: { flexShrink: 1 },
}));
