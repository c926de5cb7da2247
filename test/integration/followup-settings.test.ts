import { getCompanyPath } from '@chukta/core';
import { getFirestore, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it } from 'vitest';

import { TEST_NUMBERS } from '../fakes/received-message';
import { enableEmailStep, sendAndDeliver, syncDebtor } from '../support/followup-company';
import { createTestCompany, type TestCompany } from '../support/test-company';

const BANK = { accountName: 'Meridian Traders', accountNumber: '50100123456789', bankCode: 'HDFC0001234' };
const TEMPLATE = { id: 'own', name: 'Own', channel: 'Email', body: 'Please pay {amount}.' } as const;
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
});

async function readAllDocuments(parent: Firestore | DocumentReference): Promise<unknown[]> {
  const references = await Promise.all(
    (await parent.listCollections()).map((collection) => collection.listDocuments()),
  );
  return Promise.all(
    references.flat().map(async (reference) => [(await reference.get()).data(), await readAllDocuments(reference)]),
  );
}

describe('bank details', () => {
  it('gives the customer the full number', async () => {
    await company.callFunction('saveBankDetail', BANK);
    await syncDebtor(company);

    await sendAndDeliver(company);

    expect(company.server.messages.at(-1)?.text).toContain('Meridian Traders, A/c 50100123456789, IFSC HDFC0001234');
  });

  it('leaves the full number in no Firestore document, even when a refusal quotes it', async () => {
    await company.callFunction('saveBankDetail', BANK);
    await syncDebtor(company);
    await sendAndDeliver(company, 'Email');
    await syncDebtor(company, { contacts: [{ kind: 'Mobile', value: TEST_NUMBERS.refused }] });
    await sendAndDeliver(company, 'SMS');

    const storedText = JSON.stringify(await readAllDocuments(getFirestore(company.server.dependencies.auth.app)));

    expect(storedText).toContain('ciphertext');
    expect(storedText).not.toContain('50100123456789');
  });

  it('tells the Owner of a change, with the last four digits', async () => {
    await company.callFunction('saveBankDetail', BANK);

    expect(company.server.messages).toMatchObject([
      { to: 'owner@example.com', text: expect.stringContaining('A/c ••••6789') },
    ]);
  });

  it('refuses a note that repeats the number', async () => {
    await expect(
      company.callFunction('saveBankDetail', { ...BANK, note: '5010 0123 4567 89@upi' }),
    ).rejects.toMatchObject({ reason: 'account-number-exposed' });
  });
});

describe('the schedule', () => {
  it('is replaced whole', async () => {
    await enableEmailStep(company, 5);

    expect(await company.listDocuments('followupSteps')).toMatchObject([{ offsetDays: 5, enabled: true }]);
  });

  it.each([-31, 121, 1.5])('refuses the offset %d', async (offsetDays) => {
    await expect(enableEmailStep(company, offsetDays)).rejects.toThrow('steps.0.offsetDays: offset-invalid');
  });

  it('refuses another channel’s template', async () => {
    await expect(enableEmailStep(company, 3, 'sms-gentle')).rejects.toMatchObject({ reason: 'template-not-found' });
  });

  it('starts with nothing to send', async () => {
    await syncDebtor(company);

    expect(await company.callFunction('previewFollowups', {})).toMatchObject({ messages: [], holds: [] });
  });

  it('previews a step that is still off', async () => {
    await syncDebtor(company);

    expect(await company.callFunction('previewFollowups', { trialStepId: 'suggested-2' })).toMatchObject({
      runAt: '2027-01-09T03:30:00.000Z',
      messages: [{ customerName: 'Kaveri Hardware', channel: 'Email', amountText: '₹5,000.00' }],
    });
  });
});

describe('templates', () => {
  it('names an unknown placeholder', async () => {
    await expect(
      company.callFunction('saveTemplate', { template: { ...TEMPLATE, body: 'Pay {total}' } }),
    ).rejects.toThrow('{total}');
  });

  it('keeps a template that a step uses', async () => {
    await company.callFunction('saveTemplate', { template: TEMPLATE });
    await enableEmailStep(company, 3, 'own');

    await expect(company.callFunction('deleteTemplate', { templateId: 'own' })).rejects.toMatchObject({
      reason: 'template-in-use',
    });
  });
});

describe('settings', () => {
  it('moves the next run to the end of quiet hours', async () => {
    await company.callFunction('saveFollowupSettings', { settings: { quietEnd: '10:00' } });

    expect(await company.server.dependencies.database.getDocument(getCompanyPath(company.id))).toMatchObject({
      nextRunAt: '2027-01-09T04:30:00.000Z',
    });
  });
});

it.each(['saveBankDetail', 'saveFollowupSteps', 'saveFollowupSettings', 'saveTemplate', 'deleteTemplate'] as const)(
  'refuses %s from a Collector',
  async (name) => {
    const collectorId = await company.addMember('Collector');

    await expect(company.callFunction(name, {}, collectorId)).rejects.toMatchObject({ reason: 'permission-denied' });
  },
);
