import { isMainThread, Worker } from 'node:worker_threads';

import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import semibold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';

import { createDependencies } from './dependencies';
import { runConnector } from './program';

/** The value of CHUKTA_SERVER_URL at build time. */
declare const BUILT_IN_SERVER_URL: string;

/**
 * Under Node's default limit, V8 lets the heap grow to four times its live size before it collects, which takes
 * memory from Tally. A program can set a lower limit only for a worker, so the connector runs in one.
 */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 24 };

const commandArguments = process.argv.slice(2);

function setExitCode(exitCode: number): void {
  process.exitCode = exitCode;
}

if (isMainThread) {
  new Worker(__filename, { argv: commandArguments, resourceLimits: RESOURCE_LIMITS }).on('exit', setExitCode);
} else {
  const dependencies = createDependencies({
    workingDirectory: process.cwd(),
    defaultServerUrl: BUILT_IN_SERVER_URL || undefined,
    fonts: { regular, semibold },
  });
  void runConnector(commandArguments, dependencies).then(setExitCode);
}
