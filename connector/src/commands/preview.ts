import { concatRecords } from '@chukta/importers';

import type { ConnectorDependencies } from '../dependencies';
import { readBooks } from '../read-books';

export interface PreviewOptions {
  tallyCompany?: string;
}

export function previewFiles(paths: string[], options: PreviewOptions, dependencies: ConnectorDependencies): void {
  const { recordsBySource, notes } = readBooks(paths, { company: options.tallyCompany }, dependencies);
  dependencies.writeOutput(JSON.stringify(concatRecords([...recordsBySource.values()]), null, 2));
  for (const note of notes) dependencies.writeError(note);
}
