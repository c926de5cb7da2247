import { expect, it } from 'vitest';

import { createHashedId } from '@/functions/src/runtime/hashing';

import { buildSyncCustomer } from '../support/sync-builders';
import { createTestCompany } from '../support/test-company';

const newContacts = [{ kind: 'Email' as const, value: 'accounts@example.com' }];

it('adds a Manual customer', async () => {
  const company = await createTestCompany();

  await company.callFunction('saveCustomer', { customerId: 'new', name: ' Lotus Interiors ', newContacts });

  expect(await company.listDocuments('customers')).toMatchObject([
    { name: 'Lotus Interiors', source: 'Manual', hasContact: true },
  ]);
});

it('does not apply a replayed command over a later one', async () => {
  const company = await createTestCompany();
  const firstCommand = { requestId: 'first', customerId: 'new', name: 'Old name' };
  await company.callFunction('saveCustomer', firstCommand);
  await company.callFunction('saveCustomer', { customerId: 'new', name: 'New name' });

  await company.callFunction('saveCustomer', firstCommand);

  expect(await company.listDocuments('customers')).toMatchObject([{ name: 'New name' }]);
});

it('keeps a contact added to a synced customer through the next sync', async () => {
  const company = await createTestCompany();
  await company.ingestBatch({ customers: [buildSyncCustomer()] });
  await company.callFunction('saveCustomer', {
    customerId: createHashedId('c1'),
    name: 'Kaveri Hardware',
    newContacts,
  });

  await company.ingestBatch({ customers: [buildSyncCustomer({ contacts: [] })] });

  expect(await company.listDocuments('contacts')).toMatchObject(newContacts);
});

it('refuses to rename a synced customer', async () => {
  const company = await createTestCompany();
  await company.ingestBatch({ customers: [buildSyncCustomer()] });

  const renaming = company.callFunction('saveCustomer', { customerId: createHashedId('c1'), name: 'Other' });

  await expect(renaming).rejects.toMatchObject({ reason: 'customer-synced' });
});

it('keeps the notes of a customer added again when the removal is replayed', async () => {
  const company = await createTestCompany();
  const customer = { customerId: 'new', name: 'Lotus Interiors' };
  const removal = { requestId: 'removal', customerId: 'new' };
  await company.callFunction('saveCustomer', customer);
  await company.callFunction('removeCustomer', removal);
  await company.callFunction('saveCustomer', customer);
  await company.callFunction('addNote', { customerId: 'new', noteId: 'note', kind: 'Note', text: 'Pays on Fridays' });

  await company.callFunction('removeCustomer', removal);

  expect(await company.listDocuments('notes')).toMatchObject([{ text: 'Pays on Fridays' }]);
});
