// Lengths are in points. Each function draws at `pdf.y` and moves it below what it drew.
import { LIGHT_COLORS, type Colors } from '@/constants/colors';

import { drawLine, wrapText, type TextStyle } from './pdf-text';

export const PAGE_MARGIN = 40;
/** A4, less the margins. */
export const CONTENT_WIDTH = 515;

const FOOTER_HEIGHT = 16;
const CELL_PADDING = 5;
const LINE_HEIGHT_RATIO = 1.45;
const BASELINE_RATIO = 1.08;
const SECTION_GAP = 20;
/** Enough for a heading, a table's header and its first rows. */
const MIN_SECTION_HEIGHT = 120;

interface Cell extends TextStyle {
  text: string;
  width: number;
}

export interface Column extends Pick<Cell, 'width' | 'isRightAligned'> {
  title: string;
}

export type TableRow = (Pick<Cell, 'text'> & Partial<Cell>)[];

interface RowOptions {
  verticalPadding?: number;
  background?: keyof Colors;
  onPageBreak?: () => void;
}

/** Draws `cells` side by side, on a new page if they do not fit on this one. */
export function drawRow(pdf: PDFKit.PDFDocument, cells: Cell[], options: RowOptions = {}): void {
  const { verticalPadding = 0, background, onPageBreak } = options;
  const wrappedCells = cells.map((cell) => ({ ...cell, lines: wrapText(pdf, cell.text, getTextWidth(cell), cell) }));
  const textHeight = Math.max(...wrappedCells.map(({ lines, size }) => lines.length * size * LINE_HEIGHT_RATIO));
  const height = textHeight + 2 * verticalPadding;
  if (height > getRemainingHeight(pdf)) {
    pdf.addPage();
    onPageBreak?.();
  }

  const top = pdf.y;
  if (background) pdf.rect(PAGE_MARGIN, top, CONTENT_WIDTH, height).fill(LIGHT_COLORS[background]);
  let left = PAGE_MARGIN + CELL_PADDING;
  for (const cell of wrappedCells) {
    for (const [index, line] of cell.lines.entries()) {
      const baseline = top + verticalPadding + cell.size * (index * LINE_HEIGHT_RATIO + BASELINE_RATIO);
      drawLine(pdf, line, { left, width: getTextWidth(cell), baseline }, cell);
    }
    left += cell.width;
  }
  pdf.y = top + height;
}

export function drawParagraph(pdf: PDFKit.PDFDocument, text: string, style: TextStyle): void {
  drawRow(pdf, [{ ...style, text, width: CONTENT_WIDTH }]);
}

export function drawRule(pdf: PDFKit.PDFDocument, color: keyof Colors, thickness: number): void {
  pdf
    .moveTo(PAGE_MARGIN, pdf.y)
    .lineTo(PAGE_MARGIN + CONTENT_WIDTH, pdf.y)
    .lineWidth(thickness)
    .stroke(LIGHT_COLORS[color]);
}

export function drawHeading(pdf: PDFKit.PDFDocument, text: string): void {
  if (getRemainingHeight(pdf) < MIN_SECTION_HEIGHT) pdf.addPage();
  else pdf.y += SECTION_GAP;
  drawRow(pdf, [{ text, width: CONTENT_WIDTH, size: 12, isBold: true }], { verticalPadding: 4 });
}

/** Repeats the header on each page. A cell takes its column's width and alignment unless it has its own. */
export function drawTable(pdf: PDFKit.PDFDocument, columns: Column[], rows: TableRow[]): void {
  const toCells = (row: TableRow): Cell[] =>
    row.map((cell, index) => ({ size: 8, width: 0, ...columns[index], ...cell }));
  const header = toCells(columns.map(({ title }) => ({ text: title, isBold: true, color: 'primary' })));
  const drawHeader = (): void => drawRow(pdf, header, { verticalPadding: CELL_PADDING, background: 'primarySoft' });

  drawHeader();
  for (const row of rows) {
    drawRow(pdf, toCells(row), { verticalPadding: CELL_PADDING, onPageBreak: drawHeader });
    drawRule(pdf, 'border', 0.5);
  }
}

/** Call it last, on a document created with `bufferPages`. */
export function drawFooters(
  pdf: PDFKit.PDFDocument,
  text: string,
  formatPageNumber: (pageNumber: number, pageCount: number) => string,
): void {
  const { count: pageCount } = pdf.bufferedPageRange();
  const style: TextStyle = { size: 8, color: 'textSecondary' };
  const position = {
    left: PAGE_MARGIN + CELL_PADDING,
    width: getTextWidth({ width: CONTENT_WIDTH }),
    baseline: pdf.page.height - PAGE_MARGIN,
  };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    drawLine(pdf, text, position, style);
    drawLine(pdf, formatPageNumber(pageIndex + 1, pageCount), position, { ...style, isRightAligned: true });
  }
}

function getTextWidth({ width }: Pick<Cell, 'width'>): number {
  return width - 2 * CELL_PADDING;
}

function getRemainingHeight(pdf: PDFKit.PDFDocument): number {
  return pdf.page.height - PAGE_MARGIN - FOOTER_HEIGHT - pdf.y;
}
