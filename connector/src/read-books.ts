import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getDateInTimeZone } from '@chukta/core';
import { readTallyFiles, type InputFile, type TallyImportResult, type TallyReadOptions } from '@chukta/importers';
import { partition, uniq } from 'es-toolkit';

import { ConnectorError, getErrorCode } from './connector-error';
import type { ConnectorDependencies } from './dependencies';

/** Reads the files and the directories at `inputPaths`. */
export function readBooks(
  inputPaths: string[],
  options: Omit<TallyReadOptions, 'today'>,
  dependencies: ConnectorDependencies,
): TallyImportResult {
  const filePaths = inputPaths
    .map((inputPath) => path.resolve(dependencies.workingDirectory, inputPath))
    .flatMap((inputPath) => accessPath(inputPath, () => listFilePaths(inputPath, dependencies)));
  // The computer that holds the books is taken to be in the company's time zone.
  const today = getDateInTimeZone(dependencies.getNow(), Intl.DateTimeFormat().resolvedOptions().timeZone);

  return readTallyFiles(loadFiles(uniq(filePaths)), { ...options, today });
}

function listFilePaths(inputPath: string, { writeError }: ConnectorDependencies): string[] {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  const filePaths = readdirSync(inputPath)
    .filter((name) => !name.startsWith('.'))
    .map((name) => path.join(inputPath, name))
    .filter((filePath) => statSync(filePath).isFile());

  const [xmlPaths, otherPaths] = partition(filePaths, (filePath) => path.extname(filePath).toLowerCase() === '.xml');
  if (xmlPaths.length === 0) throw new ConnectorError(`${inputPath} holds no XML file. Export from Tally into it.`);
  for (const otherPath of otherPaths) writeError(`Left out ${otherPath}, which is not an XML file.`);
  return xmlPaths;
}

/** Loads on demand, so that only one file's bytes are in memory at a time. */
function* loadFiles(filePaths: string[]): Generator<InputFile> {
  for (const filePath of filePaths) yield { name: filePath, bytes: accessPath(filePath, () => readFileSync(filePath)) };
}

function accessPath<T>(inputPath: string, operation: () => T): T {
  try {
    return operation();
  } catch (error) {
    const code = getErrorCode(error);
    if (code === undefined) throw error;
    if (code === 'ENOENT') throw new ConnectorError(`${inputPath} does not exist. Check the path.`);
    throw new ConnectorError(`${inputPath} cannot be read (${code}). Check that you are allowed to open it.`);
  }
}
