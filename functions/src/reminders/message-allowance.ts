import type { Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { readRateCounter } from '../runtime/rate-counter';

export interface MessageAllowance {
  remainingMessageCount: number;
  countMessages: (messageCount: number) => void;
}

/** Reads what is left of `dailyMessageLimit`, which an Owner's companies share. */
export async function readMessageAllowance(
  transaction: Transaction,
  { config, getNow }: Dependencies,
  ownerId: string,
): Promise<MessageAllowance> {
  const now = getNow();
  // The key holds the UTC date, because a rolling 24 hours could still be open at the next day's run.
  const key = `messages/${ownerId}/${now.toISOString().slice(0, 10)}`;
  const { count, incrementCount } = await readRateCounter(transaction, { key, windowHours: 24, now });
  return { remainingMessageCount: Math.max(0, config.dailyMessageLimit - count), countMessages: incrementCount };
}
