// react-native-fs passes files as base64, and converts text in JavaScript. These
// built-ins are native in Hermes, which has no `TextDecoder`.

/** Throws a `URIError` if `text` has an unpaired surrogate. */
export function encodeBase64Text(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}

/** Throws a `URIError` if the bytes are not UTF-8. */
export function decodeBase64Text(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}
