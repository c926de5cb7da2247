import { visitPart } from './workbook-parts';

/** What a cell's number format adds to its value. */
export type NumberFormat = 'Plain' | 'Date' | 'Credit' | 'DebitWhenNegative';

/** ECMA-376 part 1, 18.8.30. A workbook does not spell these formats out. */
const BUILT_IN_DATE_FORMAT_IDS = ['14', '15', '16', '17', '22'];

/** Returns the format of each cell style, by the style's index. */
export function readNumberFormats(archive: Uint8Array): NumberFormat[] {
  const codesById = new Map(BUILT_IN_DATE_FORMAT_IDS.map((id) => [id, 'd-m-y']));
  const formats: NumberFormat[] = [];
  let isInCellStyles = false;

  visitPart(archive, 'xl/styles.xml', {
    onOpen(name, { numFmtId = '', formatCode = '' }) {
      if (name === 'numFmt') codesById.set(numFmtId, formatCode);
      if (name === 'cellXfs') isInCellStyles = true;
      if (name === 'xf' && isInCellStyles) formats.push(classifyFormat(codesById.get(numFmtId) ?? ''));
    },
    onClose(name) {
      if (name === 'cellXfs') isInCellStyles = false;
    },
  });
  return formats;
}

/** Tally writes a credit as a positive value with the format `""0.00" Cr"`. */
function classifyFormat(code: string): NumberFormat {
  const [positiveSection = '', negativeSection = ''] = code.replaceAll('\\', '').split(';');
  if (/\bDr\b/i.test(negativeSection)) return 'DebitWhenNegative';
  if (/\bCr\b/i.test(positiveSection)) return 'Credit';
  const placeholders = code.replace(/"[^"]*"|\[[^\]]*\]|\\./g, '');
  return /[dy]/i.test(placeholders) ? 'Date' : 'Plain';
}
