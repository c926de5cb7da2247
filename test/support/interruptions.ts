import { expect } from 'vitest';

import type { TestCompany } from './test-company';

export function runAfterNextTransaction(company: TestCompany, interrupt: () => Promise<unknown>) {
  const { database } = company.server.dependencies;
  const { runTransaction } = database;
  database.runTransaction = async (run) => {
    database.runTransaction = runTransaction;
    const result = await runTransaction(run);
    await interrupt();
    return result;
  };
}

/** Ends the request after its first transaction has committed. */
export async function crashRequest(company: TestCompany, sendRequest: () => Promise<unknown>) {
  runAfterNextTransaction(company, () => Promise.reject(new Error('simulated crash')));
  await expect(sendRequest()).rejects.toThrow('simulated crash');
}
