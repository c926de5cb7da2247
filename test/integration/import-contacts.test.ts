import { describe, expect, it } from 'vitest';

import { buildSyncCustomer } from '../support/sync-builders';
import { createTestCompany } from '../support/test-company';
import { buildUpload, createCompanyWithTypedCustomer, importFile, previewFile } from './fixtures/imports';

const contactList = buildUpload('contacts.csv', 'Customer,Email,Mobile,Owes', 'KAVERI  hardware,,98765 43210,0');

describe('a contact list', () => {
  it('gives a synced customer a contact that the next sync keeps', async () => {
    const company = await createTestCompany();
    const batch = { customers: [buildSyncCustomer({ contacts: [] })] };
    await company.ingestBatch(batch);

    await importFile(company, contactList);
    await company.ingestBatch(batch);

    expect(await company.listDocuments('contacts')).toMatchObject([{ value: '+919876543210', primary: true }]);
    expect(await company.listDocuments('customers')).toMatchObject([{ name: 'Kaveri Hardware', source: 'Sync' }]);
  });

  it('does not restore a contact that a user removed', async () => {
    const company = await createCompanyWithTypedCustomer();
    await importFile(company, contactList);
    await company.callFunction('removeContact', { customerId: 'typed', value: '+919876543210' });

    await importFile(company, contactList);

    expect(await company.listDocuments('customers')).toMatchObject([{ hasContact: false }]);
  });

  it('rejects a name that is no customer', async () => {
    const { omittedRows } = await previewFile(await createTestCompany(), contactList);

    expect(omittedRows).toMatchObject([{ cause: 'customer-unknown' }]);
  });
});
