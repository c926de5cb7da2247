import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { issueCode } from '@/functions/src/auth/one-time-code';
import { readMessageAllowance } from '@/functions/src/reminders/message-allowance';

import { CUSTOMER_ID, syncDebtor } from '../support/followup-company';
import { createTestCompany, OWNER_ID, type TestCompany } from '../support/test-company';
import { startTestServer } from '../support/test-server';

it('refuses an IP address’s 101st sign-in code in an hour', async () => {
  const server = await startTestServer();
  for (const index of range(100)) await issueCode(server.createContext(), `user-${index}@example.com`, 'sign-in');

  await expect(server.callFunction('requestCode', { email: 'last@example.com' })).rejects.toMatchObject({
    reason: 'rate-limited',
    parameters: { limit: 100 },
  });
});

describe('an Owner’s message number 1,001', () => {
  const sendReminder = (company: TestCompany) => company.callFunction('sendReminder', { customerId: CUSTOMER_ID });

  async function createCompanyAtLimit() {
    const company = await createTestCompany();
    const { dependencies } = company.server;
    await syncDebtor(company);
    await dependencies.database.runTransaction(async (transaction) =>
      (await readMessageAllowance(transaction, dependencies, OWNER_ID)).countMessages(999),
    );
    await sendReminder(company);
    return company;
  }

  it('is refused, also in their other company', async () => {
    const otherCompany = await createTestCompany({}, (await createCompanyAtLimit()).server);
    await syncDebtor(otherCompany);

    await expect(sendReminder(otherCompany)).rejects.toMatchObject({
      reason: 'daily-limit-reached',
      parameters: { limit: 1000 },
    });
  });

  it('is queued on the next day', async () => {
    const company = await createCompanyAtLimit();
    company.server.advanceClock(86_400);

    await expect(sendReminder(company)).resolves.toHaveProperty('reminderId');
  });
});
