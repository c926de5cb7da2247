import { beforeEach, describe, expect, it, vi } from 'vitest';

import { DeliveryError } from '@/functions/src/channels/delivery-error';

import { enableEmailStep, runJobsAt, sendAndDeliver, syncDebtor } from '../support/followup-company';
import { createTestCompany, type TestCompany } from '../support/test-company';

describe('after the mail server refused the operator’s credentials at 08:50', () => {
  let company: TestCompany;

  beforeEach(async () => {
    company = await createTestCompany();
    await syncDebtor(company);
    await enableEmailStep(company);

    company.server.now = new Date('2027-01-09T08:50+05:30');
    vi.spyOn(company.server.dependencies.senders, 'Email').mockRejectedValueOnce(
      new DeliveryError('channel-fault', '535'),
    );
    await sendAndDeliver(company, 'Email');
    await runJobsAt(company, '2027-01-09T09:00+05:30');
  });

  it.each([
    ['09:45', 'Queued'],
    ['10:00', 'Sent'],
  ])('the day’s automatic reminder is, at %s, %s', async (time, status) => {
    await runJobsAt(company, `2027-01-09T${time}+05:30`);

    const reminders = await company.listDocuments('reminders');

    expect(reminders.filter(({ kind }) => kind === 'Auto')).toMatchObject([{ status }]);
  });
});
