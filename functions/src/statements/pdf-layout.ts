// Lengths are in points. Each function draws at `pdf.y` and moves it below what it drew.
import { sumBy } from 'es-toolkit';

import { LIGHT_COLORS, type Colors } from '@/constants/colors';

import { drawLine, getFittingSize, wrapText, type TextStyle } from './pdf-text';

export const PAGE_MARGIN = 40;
/** A4, less the margins. */
export const CONTENT_WIDTH = 515;
const PANEL_PADDING = 12;
const PANEL_RADIUS = 8;
export const PANEL_CONTENT_WIDTH = CONTENT_WIDTH - 2 * PANEL_PADDING;

const HEADER_BASELINE = 30;
const FOOTER_HEIGHT = 16;
const CELL_PADDING = 5;
const LINE_HEIGHT_RATIO = 1.45;
const BASELINE_RATIO = 1.08;
const SECTION_GAP = 20;
/** Enough for a heading, a table's header and its first rows. */
const MIN_SECTION_HEIGHT = 120;

export interface Cell extends TextStyle {
  text: string;
  width: number;
  /** `text` has one amount on each line. An amount that is too wide shrinks, since a wrapped one reads as two. */
  isAmount?: boolean;
}

interface RowLayout {
  cells: (Cell & { lines: string[] })[];
  height: number;
}

export interface Column extends Pick<Cell, 'width' | 'isRightAligned' | 'isAmount'> {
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
  const layout = layOutRow(pdf, cells);
  const height = layout.height + 2 * verticalPadding;
  if (height > getRemainingHeight(pdf)) {
    pdf.addPage();
    onPageBreak?.();
  }

  if (background) pdf.rect(PAGE_MARGIN, pdf.y, CONTENT_WIDTH, height).fill(LIGHT_COLORS[background]);
  pdf.y += verticalPadding;
  drawCells(pdf, layout, PAGE_MARGIN);
  pdf.y += verticalPadding;
}

/** Draws `rows`, each `PANEL_CONTENT_WIDTH` wide, on a rounded background. It never breaks the page. */
export function drawPanel(pdf: PDFKit.PDFDocument, rows: Cell[][], background: keyof Colors): void {
  const layouts = rows.map((cells) => layOutRow(pdf, cells));
  const height = sumBy(layouts, (layout) => layout.height) + 2 * PANEL_PADDING;

  pdf.roundedRect(PAGE_MARGIN, pdf.y, CONTENT_WIDTH, height, PANEL_RADIUS).fill(LIGHT_COLORS[background]);
  pdf.y += PANEL_PADDING;
  for (const layout of layouts) drawCells(pdf, layout, PAGE_MARGIN + PANEL_PADDING);
  pdf.y += PANEL_PADDING;
}

function drawRule(pdf: PDFKit.PDFDocument): void {
  pdf
    .moveTo(PAGE_MARGIN, pdf.y)
    .lineTo(PAGE_MARGIN + CONTENT_WIDTH, pdf.y)
    .lineWidth(0.5)
    .stroke(LIGHT_COLORS.border);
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
    drawRule(pdf);
  }
}

/** Draws `header` from the second page on, and the footer on each. Call it last, on a document with `bufferPages`. */
export function drawMarginTexts(
  pdf: PDFKit.PDFDocument,
  { header, footer }: { header: string; footer: string },
  formatPageNumber: (pageNumber: number, pageCount: number) => string,
): void {
  const { count: pageCount } = pdf.bufferedPageRange();
  const style: TextStyle = { size: 8, color: 'textSecondary' };
  const width = getTextWidth({ width: CONTENT_WIDTH });
  const footerPosition = { left: PAGE_MARGIN + CELL_PADDING, width, baseline: pdf.page.height - PAGE_MARGIN };
  const [headerLine = ''] = wrapText(pdf, header, width, style);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    if (pageIndex > 0) drawLine(pdf, headerLine, { ...footerPosition, baseline: HEADER_BASELINE }, style);
    drawLine(pdf, footer, footerPosition, style);
    drawLine(pdf, formatPageNumber(pageIndex + 1, pageCount), footerPosition, { ...style, isRightAligned: true });
  }
}

function layOutRow(pdf: PDFKit.PDFDocument, row: Cell[]): RowLayout {
  const cells = row.map((cell) => {
    if (!cell.isAmount) return { ...cell, lines: wrapText(pdf, cell.text, getTextWidth(cell), cell) };
    const lines = cell.text.split('\n');
    return { ...cell, lines, size: getFittingSize(pdf, lines, getTextWidth(cell), cell) };
  });
  return { cells, height: Math.max(...cells.map(({ lines, size }) => lines.length * size * LINE_HEIGHT_RATIO)) };
}

function drawCells(pdf: PDFKit.PDFDocument, { cells, height }: RowLayout, rowLeft: number): void {
  const top = pdf.y;
  let left = rowLeft + CELL_PADDING;
  for (const cell of cells) {
    for (const [index, line] of cell.lines.entries()) {
      const baseline = top + cell.size * (index * LINE_HEIGHT_RATIO + BASELINE_RATIO);
      drawLine(pdf, line, { left, width: getTextWidth(cell), baseline }, cell);
    }
    left += cell.width;
  }
  pdf.y = top + height;
}

function getTextWidth({ width }: Pick<Cell, 'width'>): number {
  return width - 2 * CELL_PADDING;
}

function getRemainingHeight(pdf: PDFKit.PDFDocument): number {
  return pdf.page.height - PAGE_MARGIN - FOOTER_HEIGHT - pdf.y;
}
