import type { z } from 'zod';

import { authApi, type AuthErrorReason } from './auth';
import { bookkeepingApi, type BookkeepingErrorReason } from './bookkeeping';
import { chasingApi, type ChasingErrorReason } from './chasing';
import { companiesApi, type CompaniesErrorReason } from './companies';
import { connectorApi, type ConnectorErrorReason } from './connector';
import { customersApi, type CustomersErrorReason } from './customers';
import { followupsApi, type FollowupsErrorReason } from './followups';
import { importsApi, type ImportsErrorReason } from './imports';
import { profileApi, type ProfileErrorReason } from './profile';
import { remindersApi, type RemindersErrorReason } from './reminders';
import { reportsApi, type ReportsErrorReason } from './reports';
import { statementsApi, type StatementsErrorReason } from './statements';
import { teamApi, type TeamErrorReason } from './team';

export * from './auth';
export * from './bookkeeping';
export * from './chasing';
export * from './companies';
export * from './connector';
export * from './customers';
export * from './endpoint';
export * from './followups';
export * from './imports';
export * from './profile';
export * from './reminders';
export * from './reports';
export * from './statements';
export * from './team';

/** The request and response schemas of every callable function, by its name. */
export const api = {
  ...authApi,
  ...bookkeepingApi,
  ...chasingApi,
  ...companiesApi,
  ...connectorApi,
  ...customersApi,
  ...followupsApi,
  ...importsApi,
  ...profileApi,
  ...remindersApi,
  ...reportsApi,
  ...statementsApi,
  ...teamApi,
};

export type ApiErrorReason =
  | AuthErrorReason
  | BookkeepingErrorReason
  | ChasingErrorReason
  | CompaniesErrorReason
  | ConnectorErrorReason
  | CustomersErrorReason
  | FollowupsErrorReason
  | ImportsErrorReason
  | ProfileErrorReason
  | RemindersErrorReason
  | ReportsErrorReason
  | StatementsErrorReason
  | TeamErrorReason;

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
