import { randomUUID } from 'node:crypto';

import { getDefaultTemplateId, type CallableRequest, type CompanyCallableName, type SyncMessage } from '@chukta/core';

import { callables } from '@/functions/src/callables';
import { ingestBatch } from '@/functions/src/connector/ingest-batch';

import { buildJsonRequest, OWNER_ID, type TestCompany } from '../support/test-company';
import type { BooksModel } from './books-model';
import type { FaultyCloud } from './faulty-cloud';
import type { Random } from './random';

export const SYNCED_CUSTOMER_REFS = ['c1', 'c2'];
export const MANUAL_CUSTOMER_REF = 'manual';
export const CREDIT_DAYS = 5;
export const WEEKLY_CAP = 3;

/** Each step has its own template, by which a reminder shows the step that fired. */
export const STEPS = [
  { offsetDays: -2, channel: 'Email', templateId: getDefaultTemplateId('Email', 'upcoming') },
  { offsetDays: 1, channel: 'Email', templateId: getDefaultTemplateId('Email', 'gentle') },
  { offsetDays: 4, channel: 'SMS', templateId: getDefaultTemplateId('SMS', 'gentle') },
  { offsetDays: 7, channel: 'Email', templateId: getDefaultTemplateId('Email', 'firm') },
] as const;

export interface World {
  company: TestCompany;
  cloud: FaultyCloud;
  model: BooksModel;
  random: Random;
}

/** Returns false when the server refuses the command. */
export function sendCommand<Name extends CompanyCallableName>(
  { company, cloud }: World,
  name: Name,
  fields: Omit<CallableRequest<Name>, 'companyId' | 'requestId'>,
): Promise<boolean> {
  const request = { companyId: company.id, requestId: randomUUID(), ...fields };
  const context = company.server.createContext(OWNER_ID);
  return cloud.sendRequest((dependencies) => callables[name](request, { ...context, ...dependencies }));
}

export function sendBatch({ company, cloud }: World, records: Partial<SyncMessage>): Promise<boolean> {
  const message = { companyId: company.id, batchId: randomUUID(), sentAt: company.server.now.toISOString() };
  const request = buildJsonRequest({ ...message, ...records }, company.deviceToken);
  return cloud.sendRequest((dependencies) => ingestBatch(request, dependencies));
}
