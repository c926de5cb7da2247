import type { BuildOptions } from 'esbuild';

/**
 * A deployment cannot install a workspace package, so everything except these goes into the bundle. The PDF library
 * and its fonts are read from disk on first use, which keeps them out of every function's cold start.
 */
export const EXTERNAL_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  'pdfkit',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/noto-sans-bengali',
  '@expo-google-fonts/noto-sans-devanagari',
  '@expo-google-fonts/noto-sans-gujarati',
  '@expo-google-fonts/noto-sans-gurmukhi',
  '@expo-google-fonts/noto-sans-kannada',
  '@expo-google-fonts/noto-sans-malayalam',
  '@expo-google-fonts/noto-sans-oriya',
  '@expo-google-fonts/noto-sans-tamil',
  '@expo-google-fonts/noto-sans-telugu',
] as const;

export const BUNDLE_OPTIONS: BuildOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: [...EXTERNAL_PACKAGES],
};
