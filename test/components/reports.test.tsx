import { computeReport, DomainError, reportsApi, type ReportName } from '@chukta/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { buildAccount, buildCustomer, buildInvoice, buildPayment } from '../support/builders';
import { advanceTime, createBackend, pressControl, renderApp } from '../support/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createReportBackend(options?: Parameters<typeof createBackend>[0]) {
  const backend = createBackend(options);
  for (const name of Object.keys(reportsApi) as ReportName[]) {
    backend.handlers[name] = (request) => computeReport(name, request, { reader: backend.documents, now: new Date() });
  }
  return backend;
}

async function openDemoReports() {
  const backend = createBackend();
  await backend.setUser(null);
  await backend.setOnline(false);
  await renderApp(backend, '/welcome');
  await pressControl(/^Explore demo/);
  await pressControl(/^Reports/, 'tab');
}

it.each([
  ['sales', 'No sales yet'],
  ['forecast', 'Nothing to forecast'],
  ['ageing', 'Nothing is owed'],
  ['ledger', 'No ledger entries yet'],
  ['projection', 'Nothing to project'],
  ['health', 'No customers yet'],
  ['collections', 'Nothing to measure yet'],
  ['reminders', 'No reminders in this period'],
])('shows the empty state of the %s report', async (name, expectedTitle) => {
  await renderApp(createReportBackend({ accounts: [] }), `/reports/${name}`);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('opens every report in the demo without a connection', async () => {
  await openDemoReports();

  for (const [controlName, expectedText] of [
    [/^Details/, /^In 2026–27 you sold/],
    [/^Cash forecast/, /^Likely between/],
    [/^Ageing/, /^By customer/],
    [/^Ledger/, /entries, with debits of/],
    [/^Customer health/, /^These 5 customers owe/],
    [/^Collections/, /^Collection effectiveness index/],
    [/^Reminders/, /reminders were sent/],
    [/^Projected collections/, /^By week/],
  ] as const) {
    await pressControl(controlName);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    await pressControl('Back');
  }
});

it("shows a customer's opening and closing balance in the ledger", async () => {
  await openDemoReports();
  await pressControl(/^Ledger/);

  await pressControl('Customer, All customers');
  await pressControl('Coral Coast Trading LLC');

  expect(await screen.findByText('Closing balance')).toBeOnTheScreen();
});

it('opens the invoices behind an ageing bucket', async () => {
  await renderApp(createReportBackend(), '/reports/ageing');

  await pressControl('31–60 days, ₹1,000');

  expect(await screen.findByText('INV-1 · Due 1 Dec 2026')).toBeOnTheScreen();
});

it('shows a projected amount in whole rupees', async () => {
  const accounts = [buildAccount({ invoices: [buildInvoice({ amount: 1250_60 })] })];
  await renderApp(createReportBackend({ accounts }), '/reports/projection');

  await pressControl(/^8 Jan – 14 Jan, ₹1,251,/);

  expect(await screen.findByRole('button', { name: /^Kaveri Hardware, ₹1,251,/ })).toBeOnTheScreen();
});

it('opens the customers behind a grade', async () => {
  await renderApp(createReportBackend(), '/reports/health');

  await pressControl(/^Not enough history, ₹1,000/);

  expect(await screen.findByText('1 open invoice')).toBeOnTheScreen();
});

it('shows ageing as of the end of last month', async () => {
  const accounts = [buildAccount({ invoices: [buildInvoice()], payments: [buildPayment({ date: '2027-01-05' })] })];
  await renderApp(createReportBackend({ accounts }), '/reports/ageing');

  await pressControl('Past date', 'radio');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Owed to you on 31 Dec 2026, ₹1,000' })).toBeOnTheScreen();
});

it('shares a table as a CSV file in which a name that starts with = stays text', async () => {
  const accounts = [buildAccount({ customer: buildCustomer({ name: '=शर्मा' }), invoices: [buildInvoice()] })];
  await renderApp(createReportBackend({ role: 'Viewer', accounts }), '/reports/ageing');

  await pressControl('Export as CSV');

  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect((await new File(uri).text()).split('\r\n').slice(1)).toEqual([
    `"'=शर्मा",0,0,1000,0,0,1000,`,
    'Total,0,0,1000,0,0,1000,',
  ]);
});

describe('the cash forecast', () => {
  it('says that it goes by due dates until there is enough history', async () => {
    await renderApp(createReportBackend(), '/reports/forecast');

    expect(await screen.findByText(/^For now this goes by due dates/)).toBeOnTheScreen();
  });

  it('changes its horizon', async () => {
    await renderApp(createReportBackend(), '/reports/forecast');

    await pressControl('90 days', 'radio');

    expect(screen.getByText('Expected by 8 Apr')).toBeOnTheScreen();
  });

  it('shows the day that is touched on the chart', async () => {
    await renderApp(createReportBackend(), '/reports/forecast');

    fireEvent(await screen.findByLabelText(/is expected by 7 Feb/), 'responderRelease', {
      nativeEvent: { locationX: 0 },
    });

    expect(screen.getByText('Expected by 9 Jan')).toBeOnTheScreen();
  });

  it('loads on a retry after a failure', async () => {
    const backend = createReportBackend();
    const { getCashForecast } = backend.handlers;
    backend.handlers.getCashForecast = () => Promise.reject(new DomainError('server-error', 'simulated failure'));
    await renderApp(backend, '/reports/forecast');
    await advanceTime(3000);

    backend.handlers.getCashForecast = getCashForecast;
    await pressControl('Try again');

    expect(await screen.findByText('Expected by 7 Feb')).toBeOnTheScreen();
  });

  it('shows its last result after a restart without a connection', async () => {
    const backend = createReportBackend();
    await renderApp(backend, '/reports/forecast');
    await advanceTime(3000);

    await backend.setOnline(false);
    await renderApp(backend, '/reports/forecast');

    expect(await screen.findByText('Expected by 7 Feb')).toBeOnTheScreen();
  });
});
