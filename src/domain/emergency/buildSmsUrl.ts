/** An empty `recipient` lets the user choose one. */
export function buildSmsUrl(
  recipient: string,
  body: string,
  platform: 'ios' | 'android',
): string {
  // Messages on iOS expects "&" where RFC 5724 has "?".
  const separator = platform === 'ios' ? '&' : '?';
  return `sms:${recipient}${separator}body=${encodeURIComponent(body)}`;
}
