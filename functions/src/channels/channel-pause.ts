import type { Channel, DocumentPath, Instant } from '@chukta/core';
import { addHours } from 'date-fns/addHours';
import { error as logError } from 'firebase-functions/logger';

import type { Reader } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';

const PAUSE_HOURS = 1;

function getPausePath(channel: Channel): DocumentPath<{ pausedUntil: Instant }> {
  return `channelPauses/${channel}`;
}

/** A fault of the operator's credentials or approved template would fail every company's next messages too. */
export async function pauseChannel({ database, getNow }: Dependencies, channel: Channel): Promise<void> {
  const pausedUntil = addHours(getNow(), PAUSE_HOURS).toISOString();
  logError(`channel ${channel} is paused until ${pausedUntil}`);
  await database.runTransaction((transaction) =>
    Promise.resolve(transaction.setDocument(getPausePath(channel), { pausedUntil })),
  );
}

export async function isChannelPaused(reader: Reader, channel: Channel, now: Date): Promise<boolean> {
  const pause = await reader.getDocument(getPausePath(channel));
  return pause !== null && pause.pausedUntil > now.toISOString();
}
