import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { context } from 'esbuild';

import firebaseConfig from '../firebase.dev.json';
import { BUNDLE_OPTIONS } from '../functions/bundle-options';
import { PORTS, PROJECT_ID } from './addresses';
import { startFakes } from './fakes';
import { requireFreePort, requireProgram } from './prerequisites';
import { ROOT_DIRECTORY, startProcess } from './processes';

const LOCAL_CONFIG_FILE = 'firebase.local.json';
// The CLI prefixes the functions' own output with `>`.
const PROBLEM_LINE_PATTERN = /^>|error|failed/i;
const ROUTINE_LINE_PATTERN = /"severity":"DEBUG"|MOTD/;

/** Starts the fakes and the Firebase emulators on `host`. Call it inside `runScript`, which stops them. */
export async function startBackend(host: string): Promise<void> {
  requireProgram('java', 'Install Java 17 or later; the Firestore emulator runs on it.');
  requireProgram('firebase', 'Install the Firebase CLI: npm install --global firebase-tools@14');
  for (const [name, port] of Object.entries(PORTS)) await requireFreePort(name, host, port);

  await Promise.all([startFakes(), watchFunctions(), writeLocalConfig(host)]);
  await startEmulators(host);
}

async function watchFunctions(): Promise<void> {
  const directory = path.join(__dirname, 'functions');
  const build = await context({
    ...BUNDLE_OPTIONS,
    entryPoints: [path.join(directory, 'index.ts')],
    outdir: path.join(directory, 'dist'),
  });
  await build.rebuild();
  await build.watch();
}

/** The CLI takes an emulator's host from its config file only. */
function writeLocalConfig(host: string): Promise<void> {
  const config = structuredClone(firebaseConfig);
  for (const name of ['auth', 'firestore', 'functions'] as const) config.emulators[name].host = host;
  return writeFile(path.join(ROOT_DIRECTORY, LOCAL_CONFIG_FILE), JSON.stringify(config));
}

function startEmulators(host: string): Promise<void> {
  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    LOCAL_CONFIG_FILE,
  ];
  // Detached, so that Ctrl-C reaches the CLI once, from `runScript`, and not from the terminal as well.
  const child = startProcess('firebase', args, {
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
    env: { DEV_HOST: host, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
  });

  return new Promise((resolve, reject) => {
    child.once('exit', () => reject(new Error('The Firebase emulators stopped. firebase-debug.log has the cause.')));
    if (!child.stdout) return;
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve();
      if (PROBLEM_LINE_PATTERN.test(line) && !ROUTINE_LINE_PATTERN.test(line)) console.log(line);
    });
  });
}
