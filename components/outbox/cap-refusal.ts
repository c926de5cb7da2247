import type { OutboxItem } from '@/db/outbox/outbox-item';

/** A send that met the weekly cap waits for the user to confirm it. */
export function isAwaitingConfirmation(item: OutboxItem): boolean {
  return item.failure?.reason === 'weekly-cap-reached';
}
