import { getDateInTimeZone, getDefaultTemplateId, type Channel, type SyncCustomer } from '@chukta/core';

import { executeDailyRun } from '@/functions/src/followups/daily-run';
import { deliverReminder } from '@/functions/src/reminders/deliver-reminder';
import { createHashedId } from '@/functions/src/runtime/hashing';
import { runScheduledJobs } from '@/functions/src/scheduler/run-scheduled-jobs';

import { buildSyncCustomer, buildSyncInvoice } from './sync-builders';
import type { TestCompany } from './test-company';

export const CUSTOMER_ID = createHashedId('c1');
export const MOBILE = '+919876543210';

/** Syncs Kaveri Hardware, with an e-mail address and a mobile number, and INV-1 of ₹5,000 due on 1 Dec 2026. */
export function syncDebtor(company: TestCompany, fields: Partial<SyncCustomer> = {}) {
  const contacts: SyncCustomer['contacts'] = [
    { kind: 'Email', value: 'accounts@example.com' },
    { kind: 'Mobile', value: MOBILE },
  ];
  return company.ingestBatch({
    customers: [buildSyncCustomer({ contacts, ...fields })],
    invoices: [buildSyncInvoice()],
  });
}

export function allowWhatsapp(company: TestCompany, value = MOBILE) {
  const contact = {
    address: { kind: 'Mobile', value },
    previousValue: value,
    whatsappOptIn: true,
    primary: true,
  } as const;
  return company.callFunction('saveContact', { customerId: CUSTOMER_ID, ...contact });
}

export function enableEmailStep(
  company: TestCompany,
  offsetDays = 3,
  templateId = getDefaultTemplateId('Email', 'gentle'),
) {
  return company.callFunction('saveFollowupSteps', {
    steps: [{ offsetDays, channel: 'Email', templateId, enabled: true }],
  });
}

/** Queues a reminder for all overdue invoices, does its trigger's work and returns its ID. */
export async function sendAndDeliver(company: TestCompany, channel?: Channel) {
  const { reminderId } = await company.callFunction('sendReminder', { customerId: CUSTOMER_ID, channel });
  await deliverReminder(company.server.dependencies, company.id, reminderId);
  return reminderId;
}

/** Runs the scheduler at `now`, and then does the work of the daily run's trigger. */
export async function runJobsAt(company: TestCompany, now: string) {
  const { server } = company;
  server.now = new Date(now);
  await runScheduledJobs(server.dependencies);
  const { timezone } = await company.getSingleton('settings');
  await executeDailyRun(server.dependencies, company.id, getDateInTimeZone(server.now, timezone));
}
