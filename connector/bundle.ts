import path from 'node:path';

import { buildSync } from 'esbuild';

/** Writes the connector as one file with its source map, and returns the file's path. */
export function bundleConnector(outputDirectory: string, serverUrl: string): string {
  const outfile = path.join(outputDirectory, 'chukta-connector.cjs');
  buildSync({
    entryPoints: [path.join(__dirname, 'src/main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    minify: true,
    sourcemap: true,
    loader: { '.ttf': 'binary' },
    // Without its own URL, `open` uses the system's xdg-open.
    define: { BUILT_IN_SERVER_URL: JSON.stringify(serverUrl), 'import.meta.url': 'undefined' },
  });
  return outfile;
}
