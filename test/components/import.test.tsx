import {
  createEmptyImportEffects,
  DomainError,
  getImportProgressPath,
  type ImportPreview,
  type SheetQuestion,
} from '@chukta/core';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { advanceTime, COMPANY_ID, createBackend, pressControl, renderApp } from '../support/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    base64 = async () => 'QQ==';
    delete = jest.fn();
  },
}));

function buildPreview(fields: Partial<ImportPreview> = {}, question: SheetQuestion | null = null): ImportPreview {
  return {
    layout: {
      columns: [
        { header: 'Party', example: 'Kaveri Hardware' },
        { header: 'Value', example: '600' },
      ],
      mapping: { kind: 'Invoices', columns: { customer: 0 }, dateOrder: null, decimalMark: null },
      question,
    },
    receivable: 1000_00,
    effects: { ...createEmptyImportEffects(), customerCount: 1, editCount: 1, receivableChange: 600_00 },
    rejectedRowCount: 0,
    skippedCountsByCause: {},
    omittedRows: [],
    unreadSheetNames: [],
    notes: [],
    ...fields,
  };
}

async function chooseFile(previewImport: () => ImportPreview, size = 1) {
  const backend = createBackend();
  backend.handlers.previewImport = () => previewImport();
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'sales.csv', uri: 'file:///sales.csv', size, lastModified: 0 }],
  });
  await renderApp(backend, '/import');
  await pressControl('Choose a file');
  return backend;
}

it('shows the total and each rejected row before anything is imported', async () => {
  const omittedRow = {
    rowNumber: 7,
    cause: 'date-invalid',
    excerpt: 'Lotus · 12',
    column: 'Date',
    value: 'soon',
  } as const;

  const backend = await chooseFile(() => buildPreview({ rejectedRowCount: 1, omittedRows: [omittedRow] }));

  expect(screen.getByText('₹1,600')).toBeOnTheScreen();
  expect(screen.getByText('“soon” under “Date” isn’t a date.')).toBeOnTheScreen();
  expect(backend.listRequests('importFiles')).toEqual([]);
});

it('calls again with the cursor until the import is complete', async () => {
  const backend = await chooseFile(buildPreview);
  backend.handlers.importFiles = ({ cursor }: { cursor: string | null }) => ({ cursor: cursor ? null : 'half' });

  await pressControl('Import');

  expect(backend.listRequests('importFiles')).toMatchObject([{ cursor: null }, { cursor: 'half' }]);
  expect(screen.getByText('Import complete')).toBeOnTheScreen();
});

it('shows the progress that the server reports', async () => {
  const backend = await chooseFile(buildPreview);
  backend.handlers.importFiles = () => new Promise(jest.fn());
  await pressControl('Import');
  const progress = { importId: backend.listRequests('importFiles')[0]?.importId, doneCount: 1, totalCount: 4 };

  await act(async () => backend.documents.setDocuments([[getImportProgressPath(COMPANY_ID), progress]]));
  await advanceTime(100);

  expect(screen.getByText('25%')).toBeOnTheScreen();
});

it('keeps the preview when the import fails', async () => {
  const backend = await chooseFile(buildPreview);
  await backend.setOnline(false);

  await pressControl('Import');

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByText('sales.csv')).toBeOnTheScreen();
});

it('sends the date order that the user picks', async () => {
  const dates = { DayFirst: '2026-04-03', MonthFirst: '2026-03-04' };
  const backend = await chooseFile(() => buildPreview({}, { topic: 'dateOrder', example: '03/04/2026', dates }));

  await pressControl('4 March 2026');

  expect(backend.listRequests('previewImport').at(-1)).toMatchObject({ mapping: { dateOrder: 'MonthFirst' } });
});

it('sends the column that the user picks for a missing field', async () => {
  const backend = await chooseFile(() => buildPreview({}, { topic: 'column', field: 'amount', emptyHeader: null }));

  await pressControl(/^Total amount/);
  await pressControl('2. Value', 'radio');
  await pressControl('Continue');

  expect(backend.listRequests('previewImport').at(-1)).toMatchObject({
    mapping: { columns: { customer: 0, amount: 1 } },
  });
});

it('leaves unlisted bills open when the user declines to settle them', async () => {
  const effects = { ...buildPreview().effects, unlisted: { count: 1, amountsByCurrency: { INR: 700_00 } } };
  const backend = await chooseFile(() => buildPreview({ effects }));

  await pressControl('Mark 1 bill as paid', 'switch');
  await pressControl('Import');

  expect(backend.listRequests('importFiles')).toMatchObject([{ shouldSettleUnlisted: false }]);
});

it('says what to do with a refused file', async () => {
  await chooseFile(() => {
    throw new DomainError('import-workbook-protected', 'the workbook is encrypted');
  });

  expect(screen.getByText(/save a copy without one/)).toBeOnTheScreen();
});

it('refuses a file past the limit without uploading it', async () => {
  const backend = await chooseFile(buildPreview, 10_000_001);

  expect(screen.getByText(/at most 10 MB/)).toBeOnTheScreen();
  expect(backend.listRequests('previewImport')).toEqual([]);
});

it('is closed to a Collector', async () => {
  await renderApp(createBackend({ role: 'Collector' }), '/import');

  expect(screen.queryByText('Bring in your invoices')).toBeNull();
});
