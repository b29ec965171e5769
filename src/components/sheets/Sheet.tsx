import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { HeaderTitle } from '../layout/HeaderTitle';
import { Overlay } from '../layout/Overlay';

export const IsInSheetContext = createContext(false);

export interface SheetVisibilityProps {
  isVisible: boolean;
  onClose(): void;
}

export interface SheetProps extends SheetVisibilityProps {
  title: string;
  /**
   * Replaces `onClose` for the close and back buttons. With it, the sheet
   * ignores swipes and taps outside.
   */
  onRequestClose?(): void;
  /**
   * Mounted only while visible. Keep a text field's state in a component inside
   * the sheet: the portal delivers props one render late, which moves the cursor.
   */
  children: ReactNode;
}

export function Sheet({
  isVisible,
  onClose,
  onRequestClose,
  title,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const isDismissible = onRequestClose === undefined;
  const requestClose = onRequestClose ?? onClose;

  useEffect(
    () =>
      isVisible ? navigation?.addListener('blur', () => onClose()) : undefined,
    [isVisible, navigation, onClose],
  );

  if (!isVisible) {
    return null;
  }
  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => (isDismissible ? onClose() : Keyboard.dismiss())}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        enablePanDownToClose={isDismissible}
        enableOverDrag={false}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.sm}
        onClose={onClose}
        style={styles.sheet}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={[0]}
        >
          {/* A sticky child loses its style to the wrapper that `ScrollView` adds. */}
          <View>
            <View style={styles.header}>
              <HeaderTitle>{title}</HeaderTitle>
              <IconButton icon="close" label="Close" onPress={requestClose} />
            </View>
          </View>
          <View
            style={[
              styles.content,
              { paddingBottom: insets.bottom + SPACING.lg },
            ]}
          >
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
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
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    backgroundColor: colors.backgroundTop,
  },
}));
