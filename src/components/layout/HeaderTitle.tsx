import { StyleSheet } from 'react-native';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import { AppText } from '../AppText';

/** A header does not scroll, so it grows less than the content under it. */
const MAX_HEADER_FONT_SCALE = 1.5;
const MAX_SHORT_TITLE_LENGTH = 22;

/** The title of a screen or sheet. A long one is set smaller and wraps. */
export function HeaderTitle({ children }: { children: string }) {
  return (
    <FontScaleLimit maxFontScale={MAX_HEADER_FONT_SCALE}>
      <AppText
        role="heading"
        variant={children.length > MAX_SHORT_TITLE_LENGTH ? 'heading' : 'title'}
        style={styles.title}
      >
        {children}
      </AppText>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
