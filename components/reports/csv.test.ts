import { formatCsv } from './csv';

it('starts with a byte order mark, so that Excel reads ₹ and Hindi', () => {
  expect(formatCsv([['Total (₹)'], ['शर्मा ट्रेडर्स']])).toBe('\uFEFFTotal (₹)\r\nशर्मा ट्रेडर्स');
});

it.each(['=SUM(A1)', '+91 Stores', '-Traders', '@Home', '=1+1\nSecond line'])('keeps %j as text', (name) => {
  expect(formatCsv([[name]])).toBe(`\uFEFF"'${name}"`);
});

it('keeps a negative amount as a number', () => {
  expect(formatCsv([[-1250.5]])).toBe('\uFEFF-1250.5');
});

it('quotes text with a comma or a quotation mark', () => {
  expect(formatCsv([['Rao, "Sons"', null, 1]])).toBe('\uFEFF"Rao, ""Sons""",,1');
});
