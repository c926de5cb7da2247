import {
  CHANNELS,
  createReminder,
  DomainError,
  getDocumentPath,
  listDefaultFollowupDocuments,
  type FollowupPreview,
  type Reminder,
  type Role,
  type Template,
} from '@chukta/core';
import { act, screen } from '@testing-library/react-native';

import type { FakeBackend } from '../fakes/app-backend';
import { buildAccount, buildContact, buildInvoice } from '../support/builders';
import { advanceTime, COMPANY_ID, createBackend, enterText, pressControl, renderApp } from '../support/render-app';

const account = buildAccount({
  contacts: [buildContact(), buildContact({ id: 'mobile', kind: 'Mobile', value: '+919876543210' })],
  invoices: [buildInvoice(), buildInvoice({ id: 'INV-2' })],
});

const PREVIEW: FollowupPreview = {
  runAt: '2027-01-09T03:30:00.000Z',
  messageCount: 0,
  customerCount: 0,
  heldCount: 1,
  isTruncated: false,
  hasDefaultDueDates: false,
  messages: [],
  holds: [{ customerId: 'customer', customerName: 'Kaveri Hardware', hold: 'sync-old' }],
};

let backend: FakeBackend;

function buildReminder(id: string, fields: Partial<Reminder>): Reminder {
  return {
    ...createReminder({
      id,
      customer: account.customer,
      invoices: account.invoices,
      channel: 'Email',
      templateId: 'email-gentle',
      sentBy: 'user',
      now: new Date(),
    }),
    ...fields,
  };
}

async function openScreen(
  url: string,
  { role = 'Owner' as Role, reminders = [] as Reminder[], preview = PREVIEW } = {},
) {
  backend = createBackend({ role, accounts: [account] });
  backend.documents.setDocuments(listDefaultFollowupDocuments(COMPANY_ID, 'en'));
  backend.documents.setDocuments(
    reminders.map((reminder) => [getDocumentPath(COMPANY_ID, 'reminders', reminder.id), reminder]),
  );
  backend.handlers.listChannels = () => ({
    channels: CHANNELS.filter((channel) => channel !== 'Call'),
    approvedTemplates: {},
  });
  backend.handlers.previewFollowups = () => preview;
  await renderApp(backend, url);
}

describe('the reminder sheet', () => {
  it('offers the configured channels that the contacts allow, offline after a restart', async () => {
    await openScreen('/overdue');
    await advanceTime(10_000);
    await backend.setOnline(false);
    await renderApp(backend, '/overdue');

    await pressControl(/about INV-1/);

    const options = screen.getAllByRole('radio', { name: /E-mail|SMS|WhatsApp|Voice call/ });
    expect(options.map(({ props }) => props.accessibilityLabel)).toEqual(['E-mail', 'SMS']);
  });

  it('sends all overdue invoices on the chosen channel', async () => {
    await openScreen('/overdue');
    await pressControl(/about INV-1/);
    await pressControl('All 2 overdue', 'radio');
    await pressControl('SMS', 'radio');

    await pressControl('Send SMS');

    expect(backend.listRequests('sendReminder').map(({ channel, invoiceId }) => [channel, invoiceId])).toEqual([
      ['SMS', undefined],
    ]);
  });

  it('asks before it passes the cap', async () => {
    await openScreen('/overdue', { reminders: ['a', 'b', 'c'].map((id) => buildReminder(id, { status: 'Sent' })) });
    await pressControl(/about INV-1/);
    await pressControl('Send e-mail');

    await pressControl('Send anyway');

    expect(backend.listRequests('sendReminder')).toMatchObject([{ overrideCap: true }]);
  });

  it('holds a send that meets the cap on replay until it is confirmed', async () => {
    await openScreen('/overdue');
    backend.handlers.sendReminder = () => Promise.reject(new DomainError('weekly-cap-reached', 'cap', { limit: 3 }));
    await pressControl(/about INV-1/);
    await pressControl('Send e-mail');

    await pressControl('1 to confirm');
    await pressControl(/^Send anyway/);

    expect(backend.listRequests('sendReminder')).toMatchObject([{ overrideCap: false }, { overrideCap: true }]);
  });
});

describe('the schedule', () => {
  it('shows who is held before the first step is saved', async () => {
    await openScreen('/follow-ups');

    await pressControl('3 days late, E-mail', 'switch');
    await pressControl('On hold (1)', 'radio');

    expect(screen.getByText(/haven’t synced for 3 days/)).toBeOnTheScreen();
    expect(backend.listRequests('saveFollowupSteps')).toEqual([]);
  });

  it('plans the next run only after the enabled step is saved', async () => {
    await openScreen('/follow-ups');
    backend.handlers.saveFollowupSteps = () => new Promise(() => {});
    await pressControl('3 days late, E-mail', 'switch');

    await pressControl('Turn on follow-ups');

    expect(backend.listRequests('previewFollowups')).toMatchObject([{ trialStepId: 'suggested-2' }]);
  });

  it('asks for credit days first when invoices have no due date', async () => {
    await openScreen('/follow-ups/preview?stepId=suggested-2', { preview: { ...PREVIEW, hasDefaultDueDates: true } });

    await pressControl('Set credit days');
    await enterText('Credit days', '30');
    await pressControl('Continue');

    expect(backend.listRequests('saveFollowupSettings')).toMatchObject([{ settings: { defaultCreditDays: 30 } }]);
  });

  it.each([
    ['121', /up to 120 after\.$/],
    ['3', /already a step/],
  ])('refuses a new e-mail step at %s days', async (dayCount, expectedText) => {
    await openScreen('/follow-ups');
    await pressControl('Add step');
    await enterText('Days', dayCount);

    await pressControl('Save step');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is read-only for a Viewer', async () => {
    await openScreen('/follow-ups', { role: 'Viewer' });

    expect(await screen.findByText('3 days late')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});

describe('the template editor', () => {
  it('names an unknown placeholder', async () => {
    await openScreen('/follow-ups/templates/sms-gentle');
    await enterText('Message', 'Pay {total}');

    await pressControl('Save template');

    expect(screen.getByText(/can’t fill in \{total\}/)).toBeOnTheScreen();
  });

  it('previews an inserted placeholder', async () => {
    await openScreen('/follow-ups/templates/sms-gentle');
    await enterText('Message', 'Pay ');

    await pressControl('Insert Amount');

    expect(screen.getByText(/^Pay Rs\. 25,000\.00/)).toBeOnTheScreen();
  });
});

describe('deleting an edited template', () => {
  const template: Template = {
    id: 'own',
    companyId: COMPANY_ID,
    channel: 'SMS',
    name: 'Diwali',
    body: 'Please pay',
    placeholders: [],
  };

  beforeEach(async () => {
    backend = createBackend();
    backend.documents.setDocuments([[getDocumentPath(COMPANY_ID, 'templates', 'own'), template]]);
    backend.handlers.deleteTemplate = () => new Promise(() => {});
    await renderApp(backend, '/follow-ups/templates/own');
    await enterText('Message', 'Please pay today');
  });

  it('closes the form before the server answers', async () => {
    await pressControl('Delete template');
    await pressControl('Delete template');

    expect(backend.listRequests('deleteTemplate')).toMatchObject([{ templateId: 'own' }]);
    expect(screen.queryByText(/This template is gone|Keep editing/)).not.toBeOnTheScreen();
  });

  it('keeps the typed text when a step uses the template', async () => {
    const step = { id: 'step', companyId: COMPANY_ID, channel: 'SMS', templateId: 'own', offsetDays: 3, enabled: true };
    act(() => backend.documents.setDocuments([[getDocumentPath(COMPANY_ID, 'followupSteps', 'step'), step]]));
    await advanceTime(100);

    await pressControl('Delete template');

    expect(screen.getByText(/^A step uses this message/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Please pay today')).toBeOnTheScreen();
  });
});

it('says that limits saved offline are still to be sent', async () => {
  await openScreen('/follow-ups/limits');
  await backend.setOnline(false);
  await enterText('Credit days', '30');

  await pressControl('Save');

  expect(screen.getByText('Saved. We’ll send it when you’re back online.')).toBeOnTheScreen();
});

it('refuses two different account numbers', async () => {
  await openScreen('/settings/bank');
  await enterText('Account number', '50100123456789');
  await enterText('Account number again', '50100123456780');
  await enterText('IFSC or bank code', 'HDFC0001234');

  await pressControl('Save bank details');

  expect(screen.getByText('The two numbers don’t match.')).toBeOnTheScreen();
});

describe('the history', () => {
  const buildFailure = () => buildReminder('failed', { status: 'Failed', error: 'outcome-unknown', checkAt: null });

  it('retries an unknown outcome after a warning', async () => {
    await openScreen('/reminders', { reminders: [buildFailure()] });

    await pressControl(/^Retry the reminder/);
    await pressControl('Send anyway');

    expect(backend.listRequests('retryReminder')).toMatchObject([{ reminderId: 'failed' }]);
  });

  it('opens the customer of a reminder', async () => {
    await openScreen('/reminders', { reminders: [buildFailure()] });

    await pressControl(/, Failed, /);

    expect(await screen.findByText('Owes you')).toBeOnTheScreen();
  });

  it('warns in the reminder sheet that an unknown outcome may have arrived', async () => {
    await openScreen('/overdue', { reminders: [buildFailure()] });

    await pressControl(/about INV-1/);

    expect(await screen.findByText(/^The last reminder may have arrived/)).toBeOnTheScreen();
  });

  it('shows a Viewer the cause and no retry', async () => {
    await openScreen('/reminders', { role: 'Viewer', reminders: [buildFailure()] });

    expect(await screen.findByText(/may or may not have arrived/)).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });
});
