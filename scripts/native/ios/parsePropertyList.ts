import type { Element } from '@xmldom/xmldom';
import { parseXml } from '../parseXml';

export type PropertyList = Record<string, unknown>;

/** Throws on a duplicate key, a key without a value or an unknown element. */
export function parsePropertyList(text: string): PropertyList {
  const [dictionary] = getChildElements(parseXml(text));
  if (dictionary?.tagName !== 'dict') {
    throw new Error('The root value must be a <dict>');
  }
  return parseDictionary(dictionary);
}

function getChildElements(element: Element): Element[] {
  return [...element.childNodes].filter(
    (node): node is Element => node.nodeType === node.ELEMENT_NODE,
  );
}

function parseDictionary(element: Element): PropertyList {
  const dictionary: PropertyList = {};
  const children = getChildElements(element);
  for (let index = 0; index < children.length; index += 2) {
    const [keyElement, valueElement] = children.slice(index, index + 2);
    if (keyElement?.tagName !== 'key') {
      throw new Error(`Expected <key>, received <${keyElement?.tagName}>`);
    }
    const key = keyElement.textContent ?? '';
    if (valueElement === undefined || valueElement.tagName === 'key') {
      throw new Error(`Key ${key} has no value`);
    }
    if (Object.hasOwn(dictionary, key)) {
      throw new Error(`Key ${key} is duplicated`);
    }
    dictionary[key] = parseValue(valueElement);
  }
  return dictionary;
}

function parseValue(element: Element): unknown {
  switch (element.tagName) {
    case 'dict':
      return parseDictionary(element);
    case 'array':
      return getChildElements(element).map(parseValue);
    case 'true':
    case 'false':
      return element.tagName === 'true';
    case 'integer':
    case 'real':
      return Number(element.textContent);
    case 'string':
    case 'data':
    case 'date':
      return element.textContent;
    default:
      throw new Error(`<${element.tagName}> is not a property list value`);
  }
}
