import { expect, it } from 'vitest';

import { applyOutcome, createReminder } from './lifecycle';

const now = new Date('2027-01-08T06:00:00Z');
const queued = createReminder({
  id: 'reminder',
  customer: { id: 'customer', companyId: 'company', name: 'Kaveri' },
  invoices: [{ id: 'invoice', number: 'INV-1' }],
  channel: 'SMS',
  templateId: 'sms-gentle',
  sentBy: null,
  now,
});

it('keeps a report that arrived before the provider’s acceptance', () => {
  const delivered = applyOutcome(queued, { status: 'Delivered' }, now);

  expect(applyOutcome(delivered, { status: 'Sent', providerId: 'abc' }, now)).toMatchObject({
    status: 'Delivered',
    providerId: 'abc',
  });
});

it('cancels the automatic retry when a delivery report follows a failure', () => {
  const failed = applyOutcome(queued, { status: 'Failed', error: 'refused-temporarily' }, now);

  expect(applyOutcome(failed, { status: 'Delivered' }, now).checkAt).toBeNull();
});
