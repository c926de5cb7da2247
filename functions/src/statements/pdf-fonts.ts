// PDFKit has no font fallback, so text is measured and drawn in runs of one script each.

/** Unicode's names. Text in any other script takes the Latin font. */
const INDIAN_SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
] as const;

type Script = 'Latin' | (typeof INDIAN_SCRIPTS)[number];

export interface TextRun {
  text: string;
  script: Script;
}

const SCRIPT_PATTERNS = INDIAN_SCRIPTS.map((script) => ({
  script,
  pattern: new RegExp(`(?:\\p{Script_Extensions=${script}}\\p{Join_Control}? ?)+`, 'u'),
}));
const INDIAN_RUN_PATTERN = new RegExp(`(${SCRIPT_PATTERNS.map(({ pattern }) => pattern.source).join('|')})`, 'u');

/** PDFKit reads a font's file only when text uses it. */
export function registerFonts(pdf: PDFKit.PDFDocument): void {
  const regularPathsByScript: Record<Script, string> = {
    Latin: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    Devanagari: require.resolve('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
    Bengali: require.resolve('@expo-google-fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf'),
    Gujarati: require.resolve('@expo-google-fonts/noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf'),
    Gurmukhi: require.resolve('@expo-google-fonts/noto-sans-gurmukhi/400Regular/NotoSansGurmukhi_400Regular.ttf'),
    Kannada: require.resolve('@expo-google-fonts/noto-sans-kannada/400Regular/NotoSansKannada_400Regular.ttf'),
    Malayalam: require.resolve('@expo-google-fonts/noto-sans-malayalam/400Regular/NotoSansMalayalam_400Regular.ttf'),
    Oriya: require.resolve('@expo-google-fonts/noto-sans-oriya/400Regular/NotoSansOriya_400Regular.ttf'),
    Tamil: require.resolve('@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf'),
    Telugu: require.resolve('@expo-google-fonts/noto-sans-telugu/400Regular/NotoSansTelugu_400Regular.ttf'),
  };
  for (const [script, path] of Object.entries(regularPathsByScript)) {
    pdf.registerFont(getFontName(script, false), path);
    pdf.registerFont(getFontName(script, true), path.replaceAll('400Regular', '600SemiBold'));
  }
}

export function getFontName(script: string, isBold = false): string {
  return `${script}-${isBold ? 'bold' : 'regular'}`;
}

export function listRuns(line: string): TextRun[] {
  return line
    .split(INDIAN_RUN_PATTERN)
    .filter((text) => text !== '')
    .map((text) => ({ text, script: SCRIPT_PATTERNS.find(({ pattern }) => pattern.test(text))?.script ?? 'Latin' }));
}
