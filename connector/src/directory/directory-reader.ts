import type { ConnectorProblem } from '@chukta/core';
import { ImportError } from '@chukta/importers';
import { isEqual, pick } from 'es-toolkit';

import { ConnectorError, SourceError } from '../connector-error';
import type { ConnectorDependencies } from '../dependencies';
import { formatCount } from '../format-count';
import { isExport, listDirectoryFiles, readBooks, type DirectoryFile } from '../read-books';
import type { DirectorySource } from '../state/pairings';
import type { SyncUpdate } from '../sync/outbox';
import { planFileUpdate } from '../sync/plan-file-update';
import type { ReadContext, SourceReader } from '../sync/source-reader';

/** A half-written CSV file is valid CSV, so files count as complete only after this many polls without a change. */
const MIN_STABLE_POLL_COUNT = 5;

/** Follows a directory of scheduled exports. It polls, because network drives do not report changes reliably. */
export class DirectoryReader implements SourceReader {
  readonly isLive = false;
  private previousFiles: DirectoryFile[] = [];
  private stablePollCount = 0;
  private rereadsAll = false;

  constructor(
    private readonly source: DirectorySource,
    private readonly dependencies: ConnectorDependencies,
  ) {}

  requestRescan(): void {
    this.rereadsAll = true;
  }

  readUpdate({ state, status }: ReadContext): SyncUpdate | null {
    const files = convertErrors('directory-unreadable', () => listDirectoryFiles(this.source.path)).filter(isExport);
    this.stablePollCount = isEqual(files, this.previousFiles) ? this.stablePollCount + 1 : 0;
    this.previousFiles = files;
    const changedFiles = files.filter(
      (file) => this.rereadsAll || state.fileVersions[file.filePath] !== getVersion(file),
    );
    const newestFile = changedFiles.at(-1);
    if (!newestFile || this.stablePollCount < MIN_STABLE_POLL_COUNT) return null;

    const filePaths = changedFiles.map(({ filePath }) => filePath);
    const mapping = pick(this.source, ['dateOrder', 'decimalMark']);
    const options = { history: state.history, mapping, shouldSettleUnlisted: true };
    const books = convertErrors('file-unreadable', () => readBooks(filePaths, options, this.dependencies.getNow()));
    const fileVersions = Object.fromEntries(files.map((file) => [file.filePath, getVersion(file)]));
    const update = convertErrors('file-unreadable', () => planFileUpdate(books, { ...state, fileVersions }, false));

    this.rereadsAll = false;
    status.addActivity(`${formatCount(filePaths.length, 'file')} read`);
    status.addWarning(`${formatCount(books.notes.length, 'note')} about the files`, books.notes);
    return { ...update, readAt: new Date(newestFile.mtimeMs).toISOString() };
  }
}

function getVersion({ size, mtimeMs }: DirectoryFile): string {
  return `${size}/${mtimeMs}`;
}

function convertErrors<T>(problem: ConnectorProblem, operation: () => T): T {
  try {
    return operation();
  } catch (error) {
    if (error instanceof ImportError && error.reason === 'question-unanswered') {
      throw new SourceError(problem, `${error.message} Dates and amounts can be set here, under Change.`);
    }
    const isExpected = error instanceof ConnectorError || error instanceof ImportError;
    throw isExpected ? new SourceError(problem, error.message) : error;
  }
}
