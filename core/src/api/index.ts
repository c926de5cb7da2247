import type { z } from 'zod';

import { authApi, type AuthErrorReason } from './auth';
import { companiesApi } from './companies';
import { connectorApi, type ConnectorErrorReason } from './connector';
import { customersApi, type CustomersErrorReason } from './customers';
import { remindersApi, type RemindersErrorReason } from './reminders';

export * from './auth';
export * from './companies';
export * from './connector';
export * from './customers';
export * from './endpoint';
export * from './reminders';

/** The request and response schemas of every callable function, by its name. */
export const api = {
  ...authApi,
  ...companiesApi,
  ...connectorApi,
  ...customersApi,
  ...remindersApi,
};

export type ApiErrorReason = AuthErrorReason | ConnectorErrorReason | CustomersErrorReason | RemindersErrorReason;

export type CallableName = keyof typeof api;
export type CallableRequest<Name extends CallableName> = z.input<(typeof api)[Name]['request']>;
export type ParsedRequest<Name extends CallableName> = z.output<(typeof api)[Name]['request']>;
export type CallableResponse<Name extends CallableName> = z.output<(typeof api)[Name]['response']>;

type CallableNameWith<Fields> = {
  [Name in CallableName]: ParsedRequest<Name> extends Fields ? Name : never;
}[CallableName];

/** The callables that act on one company. */
export type CompanyCallableName = CallableNameWith<{ companyId: string }>;

/** The callables whose request extends `commandSchema`. */
export type CommandName = CallableNameWith<{ companyId: string; requestId: string }>;
