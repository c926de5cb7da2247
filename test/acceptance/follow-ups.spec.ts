import '../support/emulator-environment';

import { randomUUID } from 'node:crypto';

import {
  addDays,
  DEFAULT_SETTINGS,
  getCollectionPath,
  getDateInTimeZone,
  getDefaultTemplateId,
  getNextRunAt,
  getWeekStart,
} from '@chukta/core';
import { expect, type Page } from '@playwright/test';

import { PROJECT_ID } from '@/dev/addresses';
import { createEmulatorDependencies, DEV_CONFIG } from '@/dev/functions/dependencies';
import { sendFollowups } from '@/functions/src/followups/send-followups';
import { freezeClock } from '@/functions/src/runtime/dependencies';
import { createHashedId } from '@/functions/src/runtime/hashing';

import { createEmail, getButton, getText, test, type Owner } from '../support/browser-fixtures';
import { buildSyncCustomer, buildSyncInvoice } from '../support/sync-builders';

const TIME_ZONES = ['Asia/Tokyo', 'Asia/Kolkata', 'Europe/London', 'America/New_York', 'Pacific/Honolulu'];

// A call of the scheduler starts every due company's run, so these tests take turns.
test.describe.configure({ mode: 'default' });

function createCommand({ companyId }: Owner) {
  return { companyId, requestId: randomUUID() };
}

/**
 * Syncs an invoice that is 3 days late at the next run. The company moves to the zone whose next run in the same week
 * is soonest, so that the run is near the real time at which the other tests and the manual reminders are.
 */
async function prepareRun(owner: Owner) {
  const now = new Date();
  const { timezone, runAt } = TIME_ZONES.map((zone) => ({
    timezone: zone,
    runAt: getNextRunAt(now, { ...DEFAULT_SETTINGS, timezone: zone }),
  }))
    .filter((run) => Date.parse(run.runAt) - now.getTime() > 600_000)
    .filter((run) => getWeekStart(new Date(run.runAt), run.timezone) === getWeekStart(now, run.timezone))
    .sort((first, second) => first.runAt.localeCompare(second.runAt))[0]!;
  await owner.client.callFunction('saveFollowupSettings', { ...createCommand(owner), settings: { timezone } });

  const address = createEmail('accounts');
  const dueDate = addDays(getDateInTimeZone(runAt, timezone), -3);
  await owner.sendRecords({
    customers: [buildSyncCustomer({ contacts: [{ kind: 'Email', value: address }] })],
    invoices: [buildSyncInvoice({ date: dueDate, dueDate })],
  });
  const runJobs = async () =>
    expect(
      (await owner.client.postRequest('runScheduledJobs', { now: runAt, companyId: owner.companyId })).status,
    ).toBe(200);
  return { address, runAt, runJobs };
}

function getAutomaticRows(page: Page) {
  return page.getByTestId('reminder-row').filter({ hasText: 'Automatic' });
}

test('a step at +3 sends one reminder for an invoice 3 days late, and a second run sends none', async ({
  page,
  owner,
}) => {
  const { address, runAt, runJobs } = await prepareRun(owner);
  await page.goto('/follow-ups');
  await page.getByRole('switch', { name: '3 days late, E-mail' }).click();
  await expect(getText(page, '₹5,000.00 · INV-1')).toBeVisible();
  await Promise.all([page.waitForResponse('**/saveFollowupSteps'), getButton(page, 'Turn on follow-ups').click()]);
  await getButton(page, 'History').click();

  await runJobs();
  await expect(getAutomaticRows(page)).toContainText('Sent');
  // The scheduler would start no second run, since the first has moved `nextRunAt` on.
  const dependencies = freezeClock(createEmulatorDependencies(PROJECT_ID, DEV_CONFIG), new Date(runAt));
  await sendFollowups(dependencies, owner.companyId);

  const path = getCollectionPath(owner.companyId, 'reminders');
  expect(await dependencies.database.listDocuments({ path })).toHaveLength(1);
  expect(await owner.client.listMessages(address)).toHaveLength(1);
});

test('a fourth reminder in a week is recorded as Skipped', async ({ page, owner }) => {
  const { runJobs } = await prepareRun(owner);
  for (let index = 0; index < 3; index++) {
    await owner.client.callFunction('sendReminder', { ...createCommand(owner), customerId: createHashedId('c1') });
  }
  const step = {
    offsetDays: 3,
    channel: 'Email',
    templateId: getDefaultTemplateId('Email', 'gentle'),
    enabled: true,
  } as const;
  await owner.client.callFunction('saveFollowupSteps', { ...createCommand(owner), steps: [step] });

  await page.goto('/reminders');
  await expect(page.getByTestId('reminder-row').filter({ hasText: 'Sent' })).toHaveCount(3);

  await runJobs();

  await expect(getAutomaticRows(page)).toContainText('Skipped');
});
