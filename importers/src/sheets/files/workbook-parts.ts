import { unzipSync, type UnzipFileInfo } from 'fflate';
import { SaxesParser } from 'saxes';

import { ImportError } from '../../import-error';

const MAX_PART_MEGABYTE_COUNT = 200;
const CHUNK_BYTE_COUNT = 64_000;

export type Attributes = Partial<Record<string, string>>;

/** Element names come without their namespace prefix. */
interface ElementVisitor {
  onOpen?: (name: string, attributes: Attributes) => void;
  /** `text` is that of an element without children. */
  onClose?: (name: string, attributes: Attributes, text: string) => void;
}

/** Streams the elements of one XML part of the workbook `archive`. A part that is absent has none. */
export function visitPart(archive: Uint8Array, partName: string, visitor: ElementVisitor): void {
  try {
    const [bytes] = Object.values(unzipSync(archive, { filter: (entry) => isRequestedPart(entry, partName) }));
    if (bytes) visitElements(bytes, visitor);
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('spreadsheet-damaged', 'The workbook is damaged or incomplete. Export it again.');
  }
}

function isRequestedPart({ name, originalSize }: UnzipFileInfo, partName: string): boolean {
  if (name.toLowerCase() !== partName.toLowerCase()) return false;
  if (originalSize <= MAX_PART_MEGABYTE_COUNT * 1_000_000) return true;
  throw new ImportError(
    'file-too-large',
    `The workbook unpacks to more than ${MAX_PART_MEGABYTE_COUNT} MB. Export a shorter period.`,
  );
}

function visitElements(bytes: Uint8Array, { onOpen, onClose }: ElementVisitor): void {
  const parser = new SaxesParser({ position: false, xmlns: false });
  let text = '';
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    onOpen?.(removePrefix(name), attributes);
  });
  parser.on('text', (chunk) => (text += chunk));
  parser.on('cdata', (chunk) => (text += chunk));
  parser.on('closetag', ({ name, attributes }) => onClose?.(removePrefix(name), attributes, text));

  const decoder = new TextDecoder();
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    parser.write(decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT), { stream: true }));
  }
  parser.close();
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}
