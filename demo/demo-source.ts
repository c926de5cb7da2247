import {
  DEFAULT_SETTINGS,
  EMPTY_ACTIVITY,
  getCompanyPath,
  getDateInTimeZone,
  getDocumentPath,
  getMembershipId,
  getMembershipPath,
  getNotificationPath,
  getSingletonPath,
  listDefaultFollowupDocuments,
  mergeAccountChanges,
  reconcileAccount,
  STORAGE_FORMAT_VERSION,
  toAccountChanges,
  UNPAIRED_CONNECTOR,
  type AccountContext,
  type CalendarDate,
  type Language,
  type ReconciledAccount,
} from '@chukta/core';
import { subMonths } from 'date-fns/subMonths';
import { kebabCase } from 'es-toolkit';

import { createEntry, listAccountDocuments, type DocumentEntry } from './account-documents';
import { MemorySource } from './memory-source';
import { addSampleNotes } from './sample-notes';
import { listSampleNotifications } from './sample-notifications';
import { createSampleRecords } from './sample-records';
import { simulateFollowups } from './sample-reminders';

export const DEMO_USER_ID = 'demo-user';
export const DEMO_COMPANY_ID = 'demo';
const COMPANY_NAME = 'Demo Traders';
const BASE_CURRENCY = 'INR';

/** Returns the documents that the server would hold after syncing the sample books at `now`. */
export function createDemoSource(now: Date, language: Language = 'en'): MemorySource {
  const source = new MemorySource();
  source.setDocuments([
    ...listCompanyDocuments(DEMO_COMPANY_ID, now, language),
    ...listRecordDocuments(DEMO_COMPANY_ID, now, language),
  ]);
  return source;
}

/** The demo's user is a Viewer, so no screen offers them an edit. */
function listCompanyDocuments(companyId: string, now: Date, language: Language): DocumentEntry[] {
  const createdAt = subMonths(now, 6).toISOString();
  return [
    createEntry(getCompanyPath(companyId), {
      id: companyId,
      formatVersion: STORAGE_FORMAT_VERSION,
      ownerId: 'demo-owner',
      name: COMPANY_NAME,
      taxId: null,
      baseCurrency: BASE_CURRENCY,
      createdAt,
      nextRunAt: now.toISOString(),
    }),
    createEntry(getMembershipPath(companyId, DEMO_USER_ID), {
      id: getMembershipId(companyId, DEMO_USER_ID),
      companyId,
      userId: DEMO_USER_ID,
      role: 'Viewer',
      status: 'Active',
      invitedEmail: null,
      createdAt,
    }),
    createEntry(getSingletonPath(companyId, 'connector'), {
      ...UNPAIRED_CONNECTOR,
      status: 'Online',
      deviceName: 'ACCOUNTS-PC',
      pairedAt: createdAt,
      lastSyncAt: now.toISOString(),
    }),
    createEntry(getSingletonPath(companyId, 'settings'), { ...DEFAULT_SETTINGS, messageLanguage: language }),
    createEntry(getSingletonPath(companyId, 'rates'), { rates: [] }),
    createEntry(getSingletonPath(companyId, 'activity'), EMPTY_ACTIVITY),
    createEntry(getSingletonPath(companyId, 'bankDetail'), {
      accountName: COMPANY_NAME,
      lastFourDigits: '6789',
      bankCode: 'DEMO0001234',
      note: null,
    }),
  ];
}

function listRecordDocuments(companyId: string, now: Date, language: Language): DocumentEntry[] {
  const { timezone, defaultCreditDays } = DEFAULT_SETTINGS;
  const today = getDateInTimeZone(now, timezone);
  const context: AccountContext = { companyId, baseCurrency: BASE_CURRENCY, defaultCreditDays, rates: [], today };

  const changes = toAccountChanges(createSampleRecords(today), {
    ...context,
    source: 'Sync',
    origin: 'Live',
    createId: kebabCase,
  });
  const accounts = mergeAccountChanges([], changes).drafts.map((draft) => reconcileAccount(draft, context));
  const notedAccounts = addSampleNotes(accounts, { ...context, now, timezone });
  const ledger = changes.flatMap((change) => (change.collection === 'ledgerEntries' && change.record) || []);

  return [
    ...listFollowedUpAccounts(
      companyId,
      notedAccounts.map(({ account }) => account),
      { now, today },
      language,
    ),
    ...notedAccounts
      .flatMap(({ notes }) => notes)
      .map((note) => createEntry(getDocumentPath(companyId, 'notes', note.id), note)),
    ...ledger.map((entry) => createEntry(getDocumentPath(companyId, 'ledgerEntries', entry.id), entry)),
  ];
}

/** Returns the documents of `accounts` and of the suggested schedule, as they stand after months of follow-ups. */
function listFollowedUpAccounts(
  companyId: string,
  accounts: ReconciledAccount[],
  time: { now: Date; today: CalendarDate },
  language: Language,
): DocumentEntry[] {
  const setup = listDefaultFollowupDocuments(companyId, language).map(([path, document]): [string, typeof document] => [
    path,
    'offsetDays' in document ? { ...document, enabled: document.offsetDays > 0 } : document,
  ]);
  const steps = setup.flatMap(([, document]) => ('offsetDays' in document && document.enabled ? document : []));
  const results = accounts.map((account, index) =>
    simulateFollowups(index % 2 === 0 ? optInToWhatsApp(account) : account, { ...time, steps }),
  );

  return [
    ...setup,
    ...listAccountDocuments(
      companyId,
      results.map(({ account }) => account),
    ),
    ...results
      .flatMap(({ reminders }) => reminders)
      .map((reminder) => createEntry(getDocumentPath(companyId, 'reminders', reminder.id), reminder)),
    ...results
      .flatMap((result) => listSampleNotifications(result, time))
      .map((notification) => createEntry(getNotificationPath(companyId, notification.id), notification)),
  ];
}

function optInToWhatsApp(account: ReconciledAccount): ReconciledAccount {
  const contacts = account.contacts.map((contact) => ({ ...contact, whatsappOptIn: contact.kind === 'Mobile' }));
  return { ...account, contacts };
}
