import { randomUUID } from 'node:crypto';

import {
  addDays,
  DEFAULT_SETTINGS,
  getDateInTimeZone,
  type PairingResponse,
  type SyncDeletion,
  type SyncRecords,
} from '@chukta/core';
import { test as baseTest, expect, type Page } from '@playwright/test';

import { BackendClient } from '@/dev/backend-client';

import { buildSyncCustomer, buildSyncInvoice, buildSyncRecords } from './sync-builders';

export interface Owner {
  email: string;
  /** Signed in as this Owner. */
  client: BackendClient;
  companyId: string;
  pairing: PairingResponse;
  sendRecords: (records: Partial<SyncRecords<SyncDeletion>>) => Promise<void>;
}

export function createEmail(prefix = 'user'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the date `dayOffset` days from today in a test company's time zone. */
export function getRelativeDate(dayOffset: number): string {
  return addDays(getDateInTimeZone(new Date(), DEFAULT_SETTINGS.timezone), dayOffset);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens under the top one stay in the DOM, so text is looked up among visible elements. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function submitCredentials(page: Page, email: string) {
  await page.getByRole('textbox').fill(email);
  await getButton(page, 'Send code').click();
  const codeField = page.getByLabel('One-time code');
  await codeField.waitFor();
  await codeField.fill(await new BackendClient().readCode(email));
}

export async function signIn(page: Page, email: string) {
  await page.goto('/sign-in');
  await submitCredentials(page, email);
  await expect(page.getByTestId('receivable-card')).toBeVisible();
}

export async function createOwner(companyName = 'Meridian Traders'): Promise<Owner> {
  const email = createEmail('owner');
  const client = new BackendClient();
  await client.signIn(email);
  const companyId = await client.registerCompany(companyName);
  const pairing = await client.pairDevice(companyId);
  return {
    email,
    client,
    companyId,
    pairing,
    sendRecords: (records) => client.sendRecords(pairing, buildSyncRecords(records)),
  };
}

/** Syncs Kaveri Hardware with invoice INV-1 of ₹5,000, 10 days late, and returns the customer's e-mail address. */
export async function syncOverdueInvoice(owner: Owner, value = createEmail('accounts')): Promise<string> {
  await owner.sendRecords({
    customers: [buildSyncCustomer({ contacts: [{ kind: 'Email', value }] })],
    invoices: [buildSyncInvoice({ date: getRelativeDate(-40), dueDate: getRelativeDate(-10) })],
  });
  return value;
}

export async function openReminderSheet(page: Page, invoiceNumber = 'INV-1') {
  await getButton(page, new RegExp(`about ${invoiceNumber}$`)).click();
}

/** `owner` is a new Owner with an empty, paired company, signed in on Home. Any uncaught error fails the test. */
export const test = baseTest.extend<{ owner: Owner }>({
  async page({ page }, use) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
  async owner({ page }, use) {
    const owner = await createOwner();
    await signIn(page, owner.email);
    await use(owner);
  },
});

export async function queueReminderOffline(page: Page) {
  await openTab(page, 'Overdue');
  await openReminderSheet(page);
  await getButton(page, 'Send e-mail').waitFor();
  await page.context().setOffline(true);
  await getButton(page, 'Send e-mail').click();
  await getButton(page, '1 queued').waitFor();
}

/** Invites from Home, and ends on Team. Returns the invitee's address. */
export async function inviteMember(page: Page, role: string): Promise<string> {
  const email = createEmail('member');
  await getButton(page, 'Settings').click();
  await getButton(page, /^Team/).click();
  await getButton(page, 'Invite member').click();
  await page.getByLabel('E-mail address').fill(email.toUpperCase());
  await page.getByRole('radio', { name: role }).click();
  await getButton(page, 'Send invitation').click();
  await getText(page, `Invitation sent to ${email}.`).waitFor();
  return email;
}
