import { expect, it } from 'vitest';

import { joinMessageParts, renderTemplate } from './template';

function renderWithoutBank(body: string) {
  const values = { customer: 'Kaveri', invoice: 'INV-1', amount: '₹1,000', dueDate: '1 Dec 2026', bank: null };
  return joinMessageParts(renderTemplate(body, values));
}

it('leaves out the line that holds a missing value', () => {
  expect(renderWithoutBank('{amount} is due.\nPay to {bank}.')).toBe('₹1,000 is due.');
});

it.each(['{amount} is due. {bank}', '\n{amount} is due. {bank}\n '])('keeps the only line of %j', (body) => {
  expect(renderWithoutBank(body)).toBe('₹1,000 is due. ');
});
