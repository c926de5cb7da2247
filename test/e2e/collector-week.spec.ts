import '../support/emulator-environment';

import { randomUUID } from 'node:crypto';

import { addDays, getDefaultTemplateId, type ContactAddress } from '@chukta/core';
import { expect } from '@playwright/test';

import { PROJECT_ID } from '@/dev/addresses';
import { createEmulatorDependencies, DEV_CONFIG } from '@/dev/functions/dependencies';
import { startDailyRun } from '@/functions/src/followups/daily-run';
import { freezeClock } from '@/functions/src/runtime/dependencies';

import { createEmail, getButton, getRelativeDate, getText, test, type Owner } from '../support/browser-fixtures';

const PROMISED_DAY = 4;

async function addDebtor(
  { client, companyId }: Owner,
  customerId: string,
  name: string,
  amount: number,
  daysLate: number,
) {
  const address = createEmail(customerId);
  const date = getRelativeDate(-daysLate);
  const newContacts: ContactAddress[] = [
    { kind: 'Email', value: address },
    { kind: 'Mobile', value: '+919876543210' },
  ];
  const invoice = {
    invoiceId: `${customerId}-1`,
    number: `${customerId}-1`,
    date,
    dueDate: date,
    amount,
    currency: 'INR',
  };
  await client.callFunction('saveCustomer', { companyId, requestId: randomUUID(), customerId, name, newContacts });
  await client.callFunction('saveInvoice', {
    companyId,
    requestId: randomUUID(),
    customerId,
    kind: 'Sale',
    ...invoice,
  });
  return address;
}

test('a promise holds reminders, tops the worklist once missed, and a payment takes the customer off', async ({
  page,
  owner,
}) => {
  test.slow();
  const { client, companyId } = owner;
  const createCommand = () => ({ companyId, requestId: randomUUID() });
  const firstDate = getRelativeDate(0);
  const cards = page.getByTestId('worklist-card').filter({ visible: true });
  const kaveriAddress = await addDebtor(owner, 'kaveri', 'Kaveri Hardware', 5000_00, 20);
  // Lotus makes no promise and is reminded after Kaveri each day, so its messages mark the end of each run.
  const lotusAddress = await addDebtor(owner, 'lotus', 'Lotus Interiors', 90_000_00, 10);
  const step = {
    offsetDays: 3,
    channel: 'Email',
    templateId: getDefaultTemplateId('Email', 'gentle'),
    enabled: true,
  } as const;

  const dependencies = createEmulatorDependencies(PROJECT_ID, DEV_CONFIG);

  // It creates this company's run as the scheduler does, and the run's trigger executes it.
  async function runDay(day: number) {
    await startDailyRun(freezeClock(dependencies, new Date(`${addDays(firstDate, day)}T03:30:00Z`)), companyId);
    await expect.poll(() => client.listMessages(lotusAddress)).toHaveLength(day);
  }

  await test.step('a call ends in a promise', async () => {
    await getButton(page, /chase today/i).click();
    // Chromium would ask which application opens `tel:`, and its prompt blocks all input to the page.
    await page.evaluate(`navigation.addEventListener('navigate', (event) => {
      if (event.destination.url === 'tel:+919876543210') event.preventDefault();
    })`);
    await getButton(page, 'Call Kaveri Hardware').click();
    await getButton(page, /^Promised to pay/).click();
    await page.getByLabel('Will pay by').fill(addDays(firstDate, PROMISED_DAY));
    await Promise.all([page.waitForResponse('**/addNote'), getButton(page, 'Save promise').click()]);
    await expect(getText(page, '1 of 2 done')).toBeVisible();
  });

  await test.step('no automatic message goes out through the promised date', async () => {
    await client.callFunction('saveFollowupSettings', {
      ...createCommand(),
      settings: { repeatDays: 1, maxRemindersPerWeek: 7 },
    });
    await client.callFunction('saveFollowupSteps', { ...createCommand(), steps: [step] });
    for (let day = 1; day <= PROMISED_DAY; day++) await runDay(day);
    expect(await client.listMessages(kaveriAddress)).toEqual([]);
  });

  await test.step('the date passes, and the customer tops the worklist', async () => {
    await runDay(PROMISED_DAY + 1);
    await expect.poll(() => client.listMessages(kaveriAddress)).toHaveLength(1);
    await page.clock.setSystemTime(`${addDays(firstDate, PROMISED_DAY + 1)}T05:00:00Z`);
    await page.reload();
    await expect(cards).toHaveText([/Kaveri Hardware.*Promise missed/, /Lotus Interiors/]);
  });

  await test.step('a payment arrives, and the customer leaves it', async () => {
    const date = addDays(firstDate, PROMISED_DAY + 2);
    await page.clock.setSystemTime(`${date}T05:00:00Z`);
    const payment = {
      paymentId: 'receipt',
      kind: 'Receipt',
      reference: '',
      date,
      amount: 5000_00,
      currency: 'INR',
    } as const;
    await client.callFunction('savePayment', { ...createCommand(), customerId: 'kaveri', ...payment });
    await expect(cards).toHaveText([/Lotus Interiors/]);
  });
});
