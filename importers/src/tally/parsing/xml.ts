import { escapeRegExp } from 'es-toolkit';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { ImportError } from '../../import-error';
import { ELEMENT_NAMES, type XmlElement } from './elements';

const MAX_FILE_MEGABYTE_COUNT = 250;

// eslint-disable-next-line no-control-regex -- Tally writes these characters, and XML forbids them.
const CONTROL_CHARACTER_PATTERN = /[\x00-\x08\x0B\x0C\x0E-\x1F]|&#4;/g;
const ROOT_START_PATTERN = /<(ENVELOPE|RESPONSE)[\s>]/;
const USED_NAME_PATTERN = `(?:${ELEMENT_NAMES.map(escapeRegExp).join('|')})[ />]`;
const UNUSED_LEAF_PATTERN = new RegExp(
  String.raw`<(?!${USED_NAME_PATTERN})([\w.]+)(?: TYPE="[\w ]*")?(?:/>|>[^<]*</\1>)\s*`,
  'g',
);

const parser = new XMLParser({
  // A report's row is a run of sibling elements, so their order matters.
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  // Numeric character references are decoded only with this option.
  htmlEntities: true,
  jPath: false,
});

/** A node as the parser returns it: a text, or an element whose first key is its name. */
type OrderedNode = { '#text'?: string; ':@'?: XmlElement['attributes'] } & Record<string, unknown>;

/** Returns the root element, ENVELOPE or RESPONSE, of a complete Tally document. */
export function parseXml(bytes: Uint8Array): XmlElement {
  if (bytes.length > MAX_FILE_MEGABYTE_COUNT * 1_000_000) {
    const message = `The file is larger than ${MAX_FILE_MEGABYTE_COUNT} MB. Export shorter periods, one file for each.`;
    throw new ImportError('file-too-large', message);
  }
  const text = decodeText(bytes).replace(CONTROL_CHARACTER_PATTERN, '').trim();
  assertCompleteDocument(text);

  const reducedText = text.replace(UNUSED_LEAF_PATTERN, '');
  // The parser accepts unbalanced tags, which would hide rows inside their neighbours.
  if (XMLValidator.validate(reducedText) !== true) throw createInvalidXmlError(text);
  const [root] = toElements(parseNodes(reducedText));
  if (root?.name !== 'ENVELOPE' && root?.name !== 'RESPONSE') throw createUnknownFormatError();
  return root;
}

export function createUnknownFormatError(): ImportError {
  return new ImportError(
    'format-unknown',
    'This is not a Tally export that Chukta reads. Export the masters, the Day Book or Bills Receivable as XML.',
  );
}

/** XML starts with a BOM or an ASCII character, so its first two bytes give the encoding. */
function decodeText(bytes: Uint8Array): string {
  let encoding = 'utf-8';
  if (bytes[0] === 0xff || bytes[1] === 0) encoding = 'utf-16le';
  if (bytes[0] === 0xfe || bytes[0] === 0) encoding = 'utf-16be';
  try {
    // With `stream`, a file that ends inside a character decodes, and is then reported as truncated.
    return new TextDecoder(encoding, { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new ImportError('encoding-invalid', 'The file is not UTF-8 or UTF-16 text. Export it from Tally as XML.');
  }
}

function assertCompleteDocument(text: string): void {
  if (text === '') throw new ImportError('file-empty', 'The file is empty. Export it from Tally again.');
  const rootName = ROOT_START_PATTERN.exec(text)?.[1];
  // Tally writes no DOCTYPE, and without one there are no entities to expand.
  if (!rootName || text.includes('<!DOCTYPE')) throw createUnknownFormatError();
  if (!text.includes(`</${rootName}>`)) {
    const message = `The XML is truncated: it ends before </${rootName}>. Export it again and let Tally finish.`;
    throw new ImportError('xml-truncated', message);
  }
}

function createInvalidXmlError(text: string): ImportError {
  const result = XMLValidator.validate(text);
  const position = result === true ? '' : ` at line ${result.err.line}`;
  return new ImportError('xml-invalid', `The XML is damaged${position}. Export it from Tally again.`);
}

function parseNodes(text: string): OrderedNode[] {
  try {
    return parser.parse(text) as OrderedNode[];
  } catch {
    throw createInvalidXmlError(text);
  }
}

function toElements(nodes: OrderedNode[]): XmlElement[] {
  return nodes.filter((node) => node['#text'] === undefined).map(toElement);
}

function toElement(node: OrderedNode): XmlElement {
  const [name = ''] = Object.keys(node);
  const content = node[name] as OrderedNode[];
  const text = content.map((child) => child['#text'] ?? '').join('');
  return { name, attributes: node[':@'] ?? {}, text: text.trim(), children: toElements(content) };
}
