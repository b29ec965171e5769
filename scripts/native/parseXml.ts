import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';

/** Returns the root element. Throws on markup that the parser would otherwise repair. */
export function parseXml(text: string): Element {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const root = parser.parseFromString(text, 'text/xml').documentElement;
  if (root === null) {
    throw new Error('The document has no root element');
  }
  return root;
}
