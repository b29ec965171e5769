import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export const IsInSheetContext = createContext(false);

export interface SheetVisibilityProps {
  isVisible: boolean;
  onClose(): void;
}

interface SheetProps extends SheetVisibilityProps {
  title: string;
  /** Ignores swipes and taps outside, so that an accident loses no typed text. */
  isForm?: boolean;
  /**
   * Mounted only while visible. Keep a text field's state in a component inside
   * the sheet: the portal delivers props one render late, which moves the cursor.
   */
  children: ReactNode;
}

export function Sheet({
  isVisible,
  onClose,
  title,
  isForm,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);

  useBackButton(isVisible, onClose);
  useEffect(
    () =>
      isVisible ? navigation?.addListener('blur', () => onClose()) : undefined,
    [isVisible, navigation, onClose],
  );

  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => (isForm ? Keyboard.dismiss() : onClose())}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={null}
          enablePanDownToClose={!isForm}
          enableOverDrag={false}
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACING.sm}
          onClose={onClose}
          style={styles.sheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.lg },
              ]}
            >
              <View style={styles.header}>
                <AppText role="heading" variant="title" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.backgroundTop,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
  },
  title: { flex: 1 },
}));
