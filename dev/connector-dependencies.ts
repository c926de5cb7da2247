import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createDependencies, type ConnectorDependencies } from '../connector/src/dependencies';
import { getFunctionsUrl, LOOPBACK_HOST } from './addresses';
import { ROOT_DIRECTORY } from './processes';

const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/@expo-google-fonts/inter');

/** The dependencies of a connector that runs from its source and pairs with the emulators. */
export function createDevConnectorDependencies(): ConnectorDependencies {
  return createDependencies({
    // npm runs a script in the package's root, and keeps the caller's directory in INIT_CWD.
    workingDirectory: process.env.INIT_CWD ?? process.cwd(),
    defaultServerUrl: getFunctionsUrl(process.env.DEV_HOST ?? LOOPBACK_HOST),
    fonts: {
      regular: readFileSync(path.join(FONT_DIRECTORY, '400Regular/Inter_400Regular.ttf')),
      semibold: readFileSync(path.join(FONT_DIRECTORY, '600SemiBold/Inter_600SemiBold.ttf')),
    },
  });
}
