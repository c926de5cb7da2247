import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { assertNoQuestion, IMPORT_FILE_EXTENSIONS, readFiles, type InputFile } from '@chukta/importers';
import { partition, sortBy, uniq } from 'es-toolkit';

import { ConnectorError, getErrorCode } from './connector-error';
import { getLocalDate, type ConnectorDependencies } from './dependencies';

export type BooksOptions = Omit<Parameters<typeof readFiles>[1], 'today'>;
export type Books = ReturnType<typeof readFiles>;

export interface DirectoryFile {
  filePath: string;
  size: number;
  mtimeMs: number;
}

/** Hidden files, and the lock files of open Excel workbooks. */
const IGNORED_NAME_PATTERN = /^(\.|~\$)/;

/** Where two of `filePaths` disagree, the later one stands. */
export function readBooks(filePaths: string[], options: BooksOptions, now: Date): Books {
  const books = readFiles(loadFiles(filePaths), { ...options, today: getLocalDate(now) });
  assertNoQuestion(books);
  return books;
}

/** Returns the files at `inputPaths`, with each directory replaced by the exports in it. */
export function resolveFilePaths(inputPaths: string[], dependencies: ConnectorDependencies): string[] {
  const absolutePaths = inputPaths.map((inputPath) => path.resolve(dependencies.workingDirectory, inputPath));
  return uniq(absolutePaths.flatMap((inputPath) => expandPath(inputPath, dependencies)));
}

/** Lists the files directly in `directory`, oldest first. */
export function listDirectoryFiles(directory: string): DirectoryFile[] {
  return accessPath(directory, () => {
    const names = readdirSync(directory).filter((name) => !IGNORED_NAME_PATTERN.test(name));
    const files = names.flatMap((name) => {
      const filePath = path.join(directory, name);
      const stats = statSync(filePath, { throwIfNoEntry: false });
      return stats?.isFile() ? { filePath, size: stats.size, mtimeMs: stats.mtimeMs } : [];
    });
    return sortBy(files, ['mtimeMs', 'filePath']);
  });
}

export function isExport({ filePath }: DirectoryFile): boolean {
  return IMPORT_FILE_EXTENSIONS.includes(path.extname(filePath).toLowerCase());
}

function expandPath(inputPath: string, { writeError }: ConnectorDependencies): string[] {
  if (!accessPath(inputPath, () => statSync(inputPath)).isDirectory()) return [inputPath];
  const [exports, otherFiles] = partition(listDirectoryFiles(inputPath), isExport);
  if (exports.length === 0) throw new ConnectorError(`${inputPath} holds no XML, CSV or XLSX file. Export into it.`);
  for (const { filePath } of otherFiles) writeError(`Left out ${filePath}, which is not an XML, CSV or XLSX file.`);
  return exports.map(({ filePath }) => filePath);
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
    if (code === 'ENOTDIR') throw new ConnectorError(`${inputPath} is not a folder. Check the path.`);
    throw new ConnectorError(`${inputPath} cannot be read (${code}). Check that you are allowed to open it.`);
  }
}
