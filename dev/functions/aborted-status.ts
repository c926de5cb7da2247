import { GrpcStatus } from 'firebase-admin/firestore';

import type { Database } from '@/functions/src/runtime/database';

/**
 * Makes the SDK retry a transaction whose read has lost a lock. Firestore reports that as ABORTED, but the emulator as
 * INVALID_ARGUMENT.
 */
export function withAbortedStatus(database: Database): Database {
  return {
    ...database,
    runTransaction: (run) => database.runTransaction((transaction) => run(transaction).catch(correctStatus)),
  };
}

function correctStatus(error: unknown): never {
  const hasLostLock = error instanceof Error && error.message.includes('Transaction is invalid or closed');
  throw hasLostLock ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}
