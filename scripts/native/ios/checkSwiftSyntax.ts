import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { findPaths, getText, type ProjectFiles } from '../projectFiles';
import { readIosFiles } from './iosFiles';

interface SyntaxNode {
  hasError: boolean;
  children: SyntaxNode[];
  startPosition: { row: number };
}

interface Parser {
  setLanguage(language: unknown): void;
  parse(source: string): { rootNode: SyntaxNode };
}

function createParser(parserDirectory: string): Parser {
  const loadPackage = createRequire(resolve(parserDirectory, 'package.json'));
  const TreeSitter: new () => Parser = loadPackage('tree-sitter');
  const parser = new TreeSitter();
  parser.setLanguage(loadPackage('tree-sitter-swift'));
  return parser;
}

function findFirstError(node: SyntaxNode): SyntaxNode {
  const child = node.children.find(({ hasError }) => hasError);
  return child === undefined ? node : findFirstError(child);
}

/**
 * Reports the first syntax error of each Swift file. Types are not checked.
 * `parserDirectory` is an npm prefix with tree-sitter and tree-sitter-swift.
 */
export function checkSwiftSyntax(
  parserDirectory: string,
  files: ProjectFiles = readIosFiles(),
): string[] {
  const parser = createParser(parserDirectory);
  return findPaths(files, /\.swift$/).flatMap((path) => {
    const { rootNode } = parser.parse(getText(files, path));
    if (!rootNode.hasError) {
      return [];
    }
    const lineNumber = findFirstError(rootNode).startPosition.row + 1;
    return [`${path}:${lineNumber}: Swift syntax error`];
  });
}
