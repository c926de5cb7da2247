// Builds every production bundle and fails when one holds development code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/addresses';
import { runProcess, runScript } from '../../dev/processes';
import { exportProductionPhones, exportProductionWeb } from '../../dev/exports';

const OUTPUT_DIRECTORIES = [
  'dist/phones/_expo/static/js/ios',
  'dist/phones/_expo/static/js/android',
  'dist/web/_expo/static/js/web',
  'functions/dist',
  'connector/dist',
];
const DEVELOPMENT_SOURCE_PATTERN = /^(\.\.\/|\/)*(dev|test|bench)\/|\.test\.tsx?$/;
const DEVELOPMENT_STRINGS = [PROJECT_ID, 'owner@example.com', `${LOOPBACK_HOST}:${PORTS.functions}`];

function listFiles(directory: string, extensionPattern: RegExp): string[] {
  return readdirSync(directory)
    .filter((name) => extensionPattern.test(name))
    .map((name) => path.join(directory, name));
}

function listProblems(directory: string): string[] {
  const sources: string[] = listFiles(directory, /\.map$/).flatMap(
    (file) => JSON.parse(readFileSync(file, 'utf8')).sources,
  );
  // The pattern above would match nothing if the source maps named the project's files in another form.
  if (!sources.some((source) => /^(\.\.\/|\/)*core\/src\//.test(source))) return ['no source map lists core/src'];

  const code = listFiles(directory, /\.[cm]?js$/)
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  return [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...DEVELOPMENT_STRINGS.filter((text) => code.includes(text)),
  ];
}

runScript(async () => {
  await Promise.all([exportProductionPhones(), exportProductionWeb()]);
  await runProcess('npm', ['run', 'build', '--workspace', 'functions', '--workspace', 'connector']);

  const problems = OUTPUT_DIRECTORIES.flatMap((directory) =>
    listProblems(directory).map((problem) => `${directory}: ${problem}`),
  );
  if (problems.length > 0) throw new Error(`Production bundles hold development code:\n${problems.join('\n')}`);
  console.log(`${OUTPUT_DIRECTORIES.length} passed, 0 failed`);
});
