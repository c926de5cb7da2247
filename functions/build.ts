import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { pick } from 'es-toolkit';
import { buildSync } from 'esbuild';

import { BUNDLE_OPTIONS, EXTERNAL_PACKAGES } from './bundle-options';
import manifest from './package.json';

const outputDirectory = path.join(__dirname, 'dist');

buildSync({ ...BUNDLE_OPTIONS, entryPoints: [path.join(__dirname, 'src/index.ts')], outdir: outputDirectory });

const deployedManifest = {
  name: 'chukta-functions',
  private: true,
  main: 'index.js',
  dependencies: pick(manifest.dependencies, EXTERNAL_PACKAGES),
};
writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(deployedManifest, null, 2));
