/** Everything outside the `Char` production of XML 1.0, which no escape can represent. */
const FORBIDDEN_CHARACTERS =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Escapes `text` for use as element content. */
export function escapeXmlText(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}
