import { useMemo, type PropsWithChildren } from 'react';
import { createTheme, ThemeContext, useTheme } from './theme';

/** Limits the text size inside a fixed shape, such as a dial or the footer. */
export function FontScaleLimit({
  maxFontScale,
  children,
}: PropsWithChildren<{ maxFontScale: number }>) {
  const { name, fontScale } = useTheme();
  const theme = useMemo(
    () => createTheme(name, Math.min(fontScale, maxFontScale)),
    [name, fontScale, maxFontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
