import { formatMobile, type Contact } from '@chukta/core';

export function formatAddress({ kind, value }: Pick<Contact, 'kind' | 'value'>): string {
  return kind === 'Mobile' ? formatMobile(value) : value;
}
