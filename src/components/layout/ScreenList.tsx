import { FlatList, type FlatListProps } from 'react-native';
import { SCREEN_CONTENT_STYLE } from './ScreenFrame';

/** A virtualized list for a `Screen` with `isScrollable={false}`. */
export function ScreenList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      {...props}
    />
  );
}
