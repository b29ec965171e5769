import { FlatList, type FlatListProps } from 'react-native';
import { SCREEN_CONTENT_STYLE } from './ScreenScrollView';
import { ScrollShadows } from './ScrollShadows';

/** A virtualized list for a `Screen` with `isScrollable={false}`. */
export function ScreenList<Item>(props: FlatListProps<Item>) {
  return (
    <ScrollShadows>
      {(scrollHandlers) => (
        <FlatList
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCREEN_CONTENT_STYLE}
          {...scrollHandlers}
          {...props}
        />
      )}
    </ScrollShadows>
  );
}
