const FORMAT_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Removes the zero-width and text direction marks that apps add to copied text. */
export function removeFormatCharacters(text: string): string {
  return text.replace(FORMAT_CHARACTERS, '');
}
