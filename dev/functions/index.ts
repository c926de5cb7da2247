import { COMPANIES_PATH, parseRequest, type Company } from '@chukta/core';
import { z } from 'zod';

import { createFunctions } from '@/functions/src/create-functions';
import type { Database } from '@/functions/src/runtime/database';
import { freezeClock, type Dependencies } from '@/functions/src/runtime/dependencies';
import { serveJson, type JsonHandler } from '@/functions/src/runtime/transport';
import { runScheduledJobs } from '@/functions/src/scheduler/run-scheduled-jobs';
import type { ReceivedMessage } from '@/test/fakes/received-message';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses';
import { createEmulatorDependencies, DEV_CONFIG } from './dependencies';

async function postToInbox(message: ReceivedMessage): Promise<void> {
  await fetch(`http://${LOOPBACK_HOST}:${PORTS.inbox}/api/messages`, { method: 'POST', body: JSON.stringify(message) });
}

const dependencies: Dependencies = {
  ...createEmulatorDependencies(PROJECT_ID, DEV_CONFIG, postToInbox),
  rateLimits: {
    codeIntervalSeconds: 0,
    codesPerIdentifierPerHour: 1000,
    codesPerIpAddressPerHour: 100_000,
    pairingFailuresPerIpAddressPerHour: 1000,
  },
};

const jobRequestSchema = z.object({ now: z.coerce.date().default(() => new Date()), companyId: z.string().optional() });

/** Keeps a test's future `now` from starting the daily runs or expiring the claims of the tests that run beside it. */
function limitToCompany(database: Database, companyId: string): Database {
  return {
    ...database,
    listDocuments: async (query) =>
      (await database.listDocuments(query)).filter(
        (document) => query.path !== COMPANIES_PATH || (document as Company).id === companyId,
      ),
    listGroupDocuments: async (query) =>
      (await database.listGroupDocuments(query)).filter((entry) => entry.companyId === companyId),
  };
}

/** The emulator never fires a schedule, so this runs the jobs on request, as of `now`. */
const runJobsOnRequest: JsonHandler = async ({ body }) => {
  const { now, companyId } = parseRequest(jobRequestSchema, body);
  const database = companyId ? limitToCompany(dependencies.database, companyId) : dependencies.database;
  await runScheduledJobs(freezeClock({ ...dependencies, database }, now));
  return {};
};

module.exports = {
  ...createFunctions(() => dependencies),
  runScheduledJobs: serveJson(runJobsOnRequest, () => dependencies),
};
