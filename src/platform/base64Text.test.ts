import fc from 'fast-check';
import { decodeBase64Text, encodeBase64Text } from './base64Text';

const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
const EXAMPLES = { examples: [['100 %u00e9 %41'], ['\uFEFF富士山 🌲\n']] };

describe('encodeBase64Text', () => {
  it('agrees with Buffer on any text', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(encodeBase64Text(text)).toBe(
          Buffer.from(text).toString('base64'),
        );
      }),
      EXAMPLES,
    );
  });
});

describe('decodeBase64Text', () => {
  it('decodes any text that Buffer encoded', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(decodeBase64Text(Buffer.from(text).toString('base64'))).toBe(
          text,
        );
      }),
      EXAMPLES,
    );
  });

  it('rejects bytes that are not UTF-8', () => {
    const base64 = Buffer.from('café', 'latin1').toString('base64');

    expect(() => decodeBase64Text(base64)).toThrow(URIError);
  });
});
