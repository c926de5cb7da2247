import { collapseWhitespace } from '@chukta/core';
import { sumBy } from 'es-toolkit';

import { LIGHT_COLORS, type Colors } from '@/constants/colors';

import { getFontName, listRuns, type TextRun } from './pdf-fonts';

export interface TextStyle {
  size: number;
  color?: keyof Colors;
  isBold?: boolean;
  /** Right-aligned text has tabular figures. */
  isRightAligned?: boolean;
}

/** Breaks `text` into lines of at most `width` points: between words, and inside a word that is wider than a line. */
export function wrapText(pdf: PDFKit.PDFDocument, text: string, width: number, style: TextStyle): string[] {
  const fitsWidth = (line: string): boolean => measureLine(pdf, line.trimEnd(), style) <= width;
  const singleLine = collapseWhitespace(text).trim();
  if (fitsWidth(singleLine)) return [singleLine];

  const lines: string[] = [];
  let line = '';
  for (const piece of singleLine.split(/(?<= )/).flatMap((word) => (fitsWidth(word) ? word : listGraphemes(word)))) {
    if (!fitsWidth(line + piece)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  }
  return [...lines, line];
}

/** Returns the largest font size, up to `style.size`, at which each of `lines` fits in `width` points. */
export function getFittingSize(pdf: PDFKit.PDFDocument, lines: string[], width: number, style: TextStyle): number {
  const maxLineWidth = Math.max(...lines.map((line) => measureLine(pdf, line, style)));
  return maxLineWidth > width ? (style.size * width) / maxLineWidth : style.size;
}

export function drawLine(
  pdf: PDFKit.PDFDocument,
  line: string,
  { left, width, baseline }: { left: number; width: number; baseline: number },
  style: TextStyle,
): void {
  pdf.fillColor(LIGHT_COLORS[style.color ?? 'text']);
  // Without a line break, each call of `text` moves `pdf.x` to the end of its run.
  pdf.x = style.isRightAligned ? left + width - measureLine(pdf, line, style) : left;
  for (const run of listRuns(line)) {
    // Shaping reorders and joins an Indian script's glyphs, so a viewer needs the actual text to search or copy it.
    if (run.script !== 'Latin') pdf.markContent('Span', { actual: run.text });
    selectFont(pdf, run, style).text(run.text, pdf.x, baseline, getTextOptions(style));
    if (run.script !== 'Latin') pdf.endMarkedContent();
  }
}

function measureLine(pdf: PDFKit.PDFDocument, line: string, style: TextStyle): number {
  return sumBy(listRuns(line), (run) => selectFont(pdf, run, style).widthOfString(run.text, getTextOptions(style)));
}

function selectFont(pdf: PDFKit.PDFDocument, { script }: TextRun, { isBold, size }: TextStyle): PDFKit.PDFDocument {
  return pdf.font(getFontName(script, isBold), size);
}

function getTextOptions({ isRightAligned }: TextStyle): PDFKit.Mixins.TextOptions {
  return { lineBreak: false, baseline: 'alphabetic', features: isRightAligned ? ['tnum'] : undefined };
}

function listGraphemes(word: string): string[] {
  return Array.from(new Intl.Segmenter().segment(word), ({ segment }) => segment);
}
