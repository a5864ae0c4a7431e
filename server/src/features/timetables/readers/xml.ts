import { SaxesParser } from 'saxes';

import { createLimitError, createUnreadableError } from './errors';
import { normalizeText } from './text';

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
  line: number;
}

/** Bounds the memory of the tree; a .fet file of 20 MB has about 600,000. */
const MAX_ELEMENT_COUNT = 1_000_000;

function removeNamespacePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Returns a nameless document element whose child is the root. `xml` is decoded, so its declared encoding is ignored. */
export function parseXml(xml: string): XmlElement {
  if (xml.includes('<!ENTITY')) {
    throw createUnreadableError(
      'This XML file declares entities, which are not allowed. Export it again from your timetable program.',
    );
  }
  const document: XmlElement = { name: '', attributes: {}, children: [], text: '', line: 1 };
  const ancestors: XmlElement[] = [];
  let current = document;
  let elementCount = 0;
  const appendText = (text: string): void => {
    current.text += normalizeText(text);
  };

  const parser = new SaxesParser<{ xmlns: false }>();
  parser.on('opentag', ({ name, attributes }) => {
    if (++elementCount > MAX_ELEMENT_COUNT) throw createLimitError(MAX_ELEMENT_COUNT, 'XML elements');
    const element: XmlElement = {
      name: removeNamespacePrefix(name),
      attributes: Object.fromEntries(
        Object.entries(attributes).map(([key, value]) => [removeNamespacePrefix(key), normalizeText(value)]),
      ),
      children: [],
      text: '',
      line: parser.line,
    };
    current.children.push(element);
    ancestors.push(current);
    current = element;
  });
  parser.on('closetag', () => (current = ancestors.pop() ?? document));
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('error', (error) => {
    const message = `This XML file is damaged or incomplete (line ${parser.line}). Export it again.`;
    throw createUnreadableError(message, error);
  });
  parser.write(xml.trimStart()).close();
  return document;
}

/** The descendants of `parent` at the tag names of `path`. */
export function selectElements(parent: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (elements, name) => elements.flatMap(({ children }) => children.filter((child) => child.name === name)),
    [parent],
  );
}

/** The non-empty texts of the children of `parent` that have one of `names`. */
export function getChildTexts(parent: XmlElement, ...names: string[]): string[] {
  return parent.children.filter(({ name, text }) => text && names.includes(name)).map(({ text }) => text);
}

export function getChildText(parent: XmlElement, ...names: string[]): string {
  return getChildTexts(parent, ...names)[0] ?? '';
}
