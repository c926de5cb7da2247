import {
  api,
  CHANNELS,
  computeReport,
  DomainError,
  isReportName,
  parseRequest,
  previewFollowups,
  type CallableName,
  type CallableResponse,
  type DocumentReader,
} from '@chukta/core';

import type { Server } from '@/services/services';

/** Answers the read-only callables with the functions from `@chukta/core` that the server runs. Refuses the rest. */
export function createDemoServer(reader: DocumentReader): Server {
  return {
    callFunction: (name, request) => answerCallable(reader, name, request) as Promise<CallableResponse<typeof name>>,
    updateDocument: refuseWrite,
    replaceDocument: refuseWrite,
  };
}

function refuseWrite(path: string): Promise<never> {
  return Promise.reject(new DomainError('permission-denied', `the demo does not write ${path}`));
}

async function answerCallable(
  reader: DocumentReader,
  name: CallableName,
  request: unknown,
): Promise<CallableResponse<CallableName>> {
  const now = new Date();
  if (isReportName(name)) return computeReport(name, request, { reader, now });
  if (name === 'listChannels') return { channels: CHANNELS, approvedTemplates: {} };
  if (name === 'previewFollowups') {
    const environment = { now, channels: CHANNELS, remainingMessageCount: Infinity };
    return previewFollowups(reader, parseRequest(api.previewFollowups.request, request), environment);
  }
  throw new DomainError('permission-denied', `the demo does not run ${name}`);
}
