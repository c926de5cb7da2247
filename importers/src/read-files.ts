import { ImportError, locateErrors } from './import-error';
import { createEmptyImportHistory, type ImportHistory } from './import-history';
import type { ImportResult, InputFile } from './import-result';
import { describeOmittedRows, describeQuestion } from './sheets/describe-rows';
import { detectFileFormat } from './sheets/files/file-format';
import { SheetReader, type SheetReaderOptions, type SheetReport } from './sheets/sheet-reader';
import { readTallyFiles, type TallyReadOptions } from './tally';

export const IMPORT_FILE_EXTENSIONS = ['.xml', '.csv', '.tsv', '.xlsx', '.xls'];

export interface ReadOptions extends SheetReaderOptions, Omit<TallyReadOptions, 'history'> {
  history?: ImportHistory;
}

export interface FilesResult extends ImportResult {
  /** One for each spreadsheet, in the order of the files. */
  sheets: SheetReport[];
  /** The `history` option for the company's next files. */
  history: ImportHistory;
}

/** Reads one company's Tally XML, CSV and XLSX files, oldest first. Throws an ImportError when one is refused. */
export function readFiles(files: Iterable<InputFile>, options: ReadOptions): FilesResult {
  const { history = createEmptyImportHistory() } = options;
  const sheetReader = new SheetReader(history, options);
  const sheets: SheetReport[] = [];

  // A generator, so that only one file's bytes need to be in memory at a time.
  function* readSheetsAndYieldXml(): Generator<InputFile, undefined> {
    for (const file of files) {
      const format = locateErrors(file.name, () => detectFileFormat(file));
      if (format === 'Tally') yield file;
      else sheets.push(locateErrors(file.name, () => sheetReader.readFile(file, format)));
    }
  }
  const xmlFiles = readSheetsAndYieldXml();
  const firstXmlFile = xmlFiles.next().value;
  const tally =
    firstXmlFile && readTallyFiles(prependFile(firstXmlFile, xmlFiles), { ...options, history: history.tally });

  const recordsBySource = sheetReader.getRecordsBySource();
  tally?.recordsBySource.forEach((records, source) => recordsBySource.set(source, records));
  return {
    recordsBySource,
    sheets,
    notes: [...(tally?.notes ?? []), ...sheets.flatMap(listSheetNotes)],
    history: { ...sheetReader.getHistory(), tally: tally?.history ?? history.tally },
  };
}

function* prependFile(firstFile: InputFile, otherFiles: Iterable<InputFile>): Generator<InputFile> {
  yield firstFile;
  yield* otherFiles;
}

function listSheetNotes({ fileName, omittedRows, unreadSheetNames }: SheetReport): string[] {
  const sheetNotes = unreadSheetNames.map((name) => `The sheet "${name}" is not read.`);
  return [...describeOmittedRows(omittedRows), ...sheetNotes].map((note) => `${fileName}: ${note}`);
}

/** For a caller that cannot ask: throws an ImportError that names the command-line option with the answer. */
export function assertNoQuestion({ sheets }: FilesResult): void {
  for (const { fileName, layout } of sheets) {
    if (layout.question)
      throw new ImportError('question-unanswered', `${fileName}: ${describeQuestion(layout.question)}`);
  }
}
