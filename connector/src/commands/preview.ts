import { addBalancingAdjustments, concatRecords } from '@chukta/importers';

import type { ConnectorDependencies } from '../dependencies';
import { readBooks, resolveFilePaths } from '../read-books';
import { toBooksOptions, type FileOptions } from './file-options';

export function previewFiles(paths: string[], options: FileOptions, dependencies: ConnectorDependencies): void {
  const books = readBooks(resolveFilePaths(paths, dependencies), toBooksOptions(options), dependencies.getNow());
  const records = addBalancingAdjustments(concatRecords([...books.recordsBySource.values()]));
  dependencies.writeOutput(JSON.stringify(records, null, 2));
  for (const note of books.notes) dependencies.writeError(note);
}
