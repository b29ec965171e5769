import { checkSwiftSyntax } from './checkSwiftSyntax';

// .ci/run installs the parser and sets this variable.
const parserDirectory = process.env.SWIFT_PARSER_DIRECTORY;
const describeWithParser = parserDirectory ? describe : describe.skip;

describeWithParser('with the Swift parser', () => {
  it('accepts every Swift file of the project', () => {
    expect(checkSwiftSyntax(parserDirectory)).toEqual([]);
  });

  it.each([
    ['an unexpected token', 'let a = 1\nlet b = = 2\n'],
    ['an unclosed parenthesis', 'let a = 1\nfunc run() { print(a }\n'],
  ])('reports the line of %s', (_fault, source) => {
    const files = new Map([['Invalid.swift', source]]);

    expect(checkSwiftSyntax(parserDirectory, files)).toEqual([
      'Invalid.swift:2: Swift syntax error',
    ]);
  });
});
