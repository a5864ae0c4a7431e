import { EntityDecoder } from '@nodable/entities';
import { XMLParser, type XMLMetaData } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';

import { createLimitError, createUnreadableError } from './errors';
import { normalizeText } from './text';

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
  line: number;
}

/** A node of fast-xml-parser's `preserveOrder` output, whose first key is its tag name. */
type ParsedNode = Record<string | symbol, unknown>;

/** Bounds the parser's memory; a .fet file of 20 MB has about 600,000. */
const MAX_ELEMENT_COUNT = 1_000_000;
const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';
const METADATA_KEY = XMLParser.getMetaDataSymbol() as symbol;

function parseNodes(xml: string): ParsedNode[] {
  if (xml.includes('<!ENTITY')) {
    throw createUnreadableError(
      'This XML file declares entities, which are not allowed. Export it again from your timetable program.',
    );
  }
  if (xml.split(/<[^/]/, MAX_ELEMENT_COUNT + 2).length - 1 > MAX_ELEMENT_COUNT) {
    throw createLimitError(MAX_ELEMENT_COUNT, 'XML elements');
  }
  try {
    SyntaxValidator.validate(xml.trimStart());
    return new XMLParser({
      preserveOrder: true,
      captureMetaData: true,
      ignoreAttributes: false,
      attributeNamePrefix: '',
      ignorePiTags: true,
      removeNSPrefix: true,
      parseTagValue: false,
      entityDecoder: new EntityDecoder(),
      jPath: false,
    }).parse(xml) as ParsedNode[];
  } catch (error) {
    const location = error instanceof Error && 'line' in error ? ` (line ${String(error.line)})` : '';
    throw createUnreadableError(`This XML file is damaged or incomplete${location}. Export it again.`, error);
  }
}

/** Returns a nameless document element whose child is the root. */
export function parseXml(text: string): XmlElement {
  // The parser's offsets refer to text with normalized line endings.
  const xml = text.replace(/\r\n?/g, '\n');
  let line = 1;
  let nextNewlineIndex = xml.indexOf('\n');

  const convertNode = (node: ParsedNode): XmlElement => {
    const startIndex = (node[METADATA_KEY] as XMLMetaData | undefined)?.startIndex ?? 0;
    for (; nextNewlineIndex >= 0 && nextNewlineIndex < startIndex; line++) {
      nextNewlineIndex = xml.indexOf('\n', nextNewlineIndex + 1);
    }
    const [name = ''] = Object.keys(node);
    const attributes = (node[ATTRIBUTES_KEY] ?? {}) as Record<string, string>;
    for (const [key, value] of Object.entries(attributes)) attributes[key] = normalizeText(value);
    const element: XmlElement = { name, attributes, children: [], text: '', line };
    for (const child of node[name] as ParsedNode[]) {
      const childText = child[TEXT_KEY];
      if (typeof childText === 'string') element.text += normalizeText(childText);
      else element.children.push(convertNode(child));
    }
    return element;
  };
  return convertNode({ '': parseNodes(xml) });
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
