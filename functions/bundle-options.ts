import type { BuildOptions } from 'esbuild';

/** A deployment cannot install a workspace package, so everything except these two goes into the bundle. */
export const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

export const BUNDLE_OPTIONS: BuildOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: [...EXTERNAL_PACKAGES],
};
