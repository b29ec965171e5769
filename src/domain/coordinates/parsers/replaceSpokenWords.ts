import { GRID_WORDS } from '../radioSpelling';

const PLAIN_DIGIT_WORDS = 'ZERO ONE TWO THREE FOUR FIVE SIX SEVEN EIGHT NINE';

const SYMBOLS_BY_WORD = new Map([
  ...Object.entries(GRID_WORDS).map(
    ([symbol, word]) => [word.toUpperCase(), symbol] as const,
  ),
  ...PLAIN_DIGIT_WORDS.split(' ').map(
    (word, digit) => [word, String(digit)] as const,
  ),
  ['ALPHA', 'A'],
  ['JULIET', 'J'],
  ['WHISKY', 'W'],
  ['XRAY', 'X'],
]);

function isDigitWord(word: string): boolean {
  return /\d/.test(SYMBOLS_BY_WORD.get(word) ?? '');
}

/** Converts `TREE SIX DECIMAL FIFE` to `36.5`, and `GOLF FOXTROT` to `G F`. */
export function replaceSpokenWords(text: string): string {
  const tokens = text.match(/X-RAY|[A-Z]+|[^A-Z]+/g) ?? [];
  const isSpaceWithinNumber = (token: string, index: number) =>
    token === ' ' &&
    isDigitWord(tokens[index - 1] ?? '') &&
    isDigitWord(tokens[index + 1] ?? '');

  return tokens
    .filter((token, index) => !isSpaceWithinNumber(token, index))
    .map((token) => SYMBOLS_BY_WORD.get(token) ?? token)
    .join('')
    .replace(/(\d) ?(?:DECIMAL|POINT|DOT) ?(?=\d)/g, '$1.')
    .replace(/(?:MINUS|NEGATIVE) ?(?=\d)/g, '-');
}
