import { beforeEach, describe, expect, it } from 'vitest';

import { TEST_NUMBERS } from '../fakes/received-message';
import { createTestCompany, OWNER_ID, storeProfile, type TestCompany } from '../support/test-company';

const BANK_FIELDS = { accountName: 'Meridian', accountNumber: '50100123456789', bankCode: 'TEST0001234' };
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
});

describe('a change of bank details', () => {
  it('is sent by SMS to an Owner who has only a mobile number', async () => {
    await storeProfile(company.server, OWNER_ID, { email: null, phone: '+919812345678' });

    await company.callFunction('saveBankDetail', BANK_FIELDS);

    expect(company.server.messages).toMatchObject([
      { channel: 'SMS', to: '+919812345678', text: expect.stringContaining('account ending 6789.') },
    ]);
  });

  it('is saved although the gateway refuses the SMS', async () => {
    await storeProfile(company.server, OWNER_ID, { email: null, phone: TEST_NUMBERS.refused });

    await company.callFunction('saveBankDetail', BANK_FIELDS);

    expect(await company.getSingleton('bankDetail')).toMatchObject({ lastFourDigits: '6789' });
  });
});
