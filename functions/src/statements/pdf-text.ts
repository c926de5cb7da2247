// PDFKit has no font fallback, so a line is measured and drawn in runs of one script each.
import { collapseWhitespace } from '@chukta/core';
import { sumBy } from 'es-toolkit';

import { LIGHT_COLORS, type Colors } from '@/constants/colors';

const DEVANAGARI_RUN_PATTERN = /((?:[\u0900-\u097F]\p{Join_Control}? ?)+)/u;

export interface TextStyle {
  size: number;
  color?: keyof Colors;
  isBold?: boolean;
  /** Right-aligned text has tabular figures. */
  isRightAligned?: boolean;
}

interface TextRun {
  text: string;
  script: 'latin' | 'devanagari';
}

export function registerFonts(pdf: PDFKit.PDFDocument): void {
  const pathsByFontName = {
    'latin-regular': require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    'latin-bold': require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
    'devanagari-regular':
      require.resolve('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
    'devanagari-bold':
      require.resolve('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf'),
  };
  for (const [fontName, path] of Object.entries(pathsByFontName)) pdf.registerFont(fontName, path);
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
    // Shaping reorders and joins Devanagari glyphs, so a viewer needs the actual text to search or copy it.
    if (run.script === 'devanagari') pdf.markContent('Span', { actual: run.text });
    selectFont(pdf, run, style).text(run.text, pdf.x, baseline, getTextOptions(style));
    if (run.script === 'devanagari') pdf.endMarkedContent();
  }
}

function measureLine(pdf: PDFKit.PDFDocument, line: string, style: TextStyle): number {
  return sumBy(listRuns(line), (run) => selectFont(pdf, run, style).widthOfString(run.text, getTextOptions(style)));
}

function selectFont(pdf: PDFKit.PDFDocument, { script }: TextRun, { isBold, size }: TextStyle): PDFKit.PDFDocument {
  return pdf.font(`${script}-${isBold ? 'bold' : 'regular'}`, size);
}

function getTextOptions({ isRightAligned }: TextStyle): PDFKit.Mixins.TextOptions {
  return { lineBreak: false, baseline: 'alphabetic', features: isRightAligned ? ['tnum'] : undefined };
}

function listRuns(line: string): TextRun[] {
  return line
    .split(DEVANAGARI_RUN_PATTERN)
    .map((text, index): TextRun => ({ text, script: index % 2 === 0 ? 'latin' : 'devanagari' }))
    .filter(({ text }) => text !== '');
}

function listGraphemes(word: string): string[] {
  return Array.from(new Intl.Segmenter().segment(word), ({ segment }) => segment);
}
