import { parsePropertyList } from './parsePropertyList';

function parseEntries(entries) {
  return parsePropertyList(`<plist><dict>${entries}</dict></plist>`);
}

it('parses nested values', () => {
  const result = parseEntries(
    '<key>a</key><array><true/><integer>2</integer><dict><key>b</key><string>c &amp; d</string></dict></array>',
  );

  expect(result).toEqual({ a: [true, 2, { b: 'c & d' }] });
});

it.each([
  ['<key>a</key><true/><key>a</key><false/>', 'Key a is duplicated'],
  ['<key>a</key><key>b</key><true/>', 'Key a has no value'],
  ['<string>a</string><true/>', 'Expected <key>, received <string>'],
  ['<key>a</key><bool/>', '<bool> is not a property list value'],
])('rejects %s', (entries, expectedMessage) => {
  expect(() => parseEntries(entries)).toThrow(expectedMessage);
});
