/** At 4 bytes each, this leaves room for an extension in a 255-byte name. */
const MAX_CODE_POINT_COUNT = 60;
const DEFAULT_BASE_NAME = 'Backbearing';

/** Reserved by a file system or in a `file://` URL, or not encodable as UTF-8. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%\p{Cc}\p{Cs}]/gu;

/** Returns a base name that cannot leave its directory or be hidden. */
export function sanitizeFileName(text: string): string {
  const safeText = text.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = [...safeText]
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return baseName === '' ? DEFAULT_BASE_NAME : baseName;
}
