import type { CallableName, CallableRequest, CallableResponse } from '@chukta/core';
import { doc, runTransaction } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import type { Server } from '../services';
import type { FirebaseClient } from './client';
import { throwDomainError } from './errors';

const CALL_TIMEOUT_MS = 45_000;
/** These upload a file, and may run until the function's own timeout. */
const TIMEOUTS_MS_BY_NAME: Partial<Record<CallableName, number>> = { previewImport: 540_000, importFiles: 540_000 };

export function createServer({ firestore, functions }: FirebaseClient): Server {
  return {
    async callFunction<Name extends CallableName>(name: Name, request: CallableRequest<Name>) {
      const sendRequest = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name, {
        timeout: TIMEOUTS_MS_BY_NAME[name] ?? CALL_TIMEOUT_MS,
      });
      // The SDK would send an undefined field as null, which an optional field's schema refuses.
      const { data } = await sendRequest(JSON.parse(JSON.stringify(request)) as CallableRequest<Name>).catch(
        throwDomainError,
      );
      return data;
    },

    // A transaction fails without a connection, where a plain write would wait in the SDK's own queue.
    async updateDocument(path, fields) {
      await runTransaction(firestore, (transaction) =>
        Promise.resolve(transaction.update(doc(firestore, path), fields)),
      ).catch(throwDomainError);
    },

    async replaceDocument(path, document) {
      const reference = doc(firestore, path);
      await runTransaction(firestore, (transaction) =>
        Promise.resolve(document ? transaction.set(reference, document) : transaction.delete(reference)),
      ).catch(throwDomainError);
    },
  };
}
