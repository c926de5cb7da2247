import {
  api,
  companyRequestSchema,
  DomainError,
  getMembershipPath,
  hasPermission,
  parseRequest,
  type CallableName,
  type CallableResponse,
  type CompanyCallableName,
  type ParsedRequest,
  type Permission,
} from '@chukta/core';

import type { Dependencies } from './dependencies';

export interface RequestContext extends Dependencies {
  userId: string | null;
  ipAddress: string;
}

export interface UserContext extends RequestContext {
  userId: string;
}

/** Validates and authorizes a request, then handles it. */
export type Callable<Name extends CallableName> = (
  data: unknown,
  context: RequestContext,
) => Promise<CallableResponse<Name>>;

type Handler<Name extends CallableName, Context> = (
  request: ParsedRequest<Name>,
  context: Context,
) => Promise<CallableResponse<Name>>;

export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handleRequest: Handler<Name, RequestContext>,
): Callable<Name> {
  return async (data, context) =>
    handleRequest(parseRequest<unknown>(api[name].request, data) as ParsedRequest<Name>, context);
}

export function defineUserCallable<Name extends CallableName>(
  name: Name,
  handleRequest: Handler<Name, UserContext>,
): Callable<Name> {
  return async (data, context) => {
    const userContext = requireUser(context);
    return definePublicCallable(name, (request) => handleRequest(request, userContext))(data, context);
  };
}

/** Defines a callable that only an active member of `request.companyId` with `permission` may call. */
export function defineCompanyCallable<Name extends CompanyCallableName>(
  name: Name,
  permission: Permission,
  handleRequest: Handler<Name, UserContext>,
): Callable<Name> {
  return async (data, context) => {
    const { userId } = requireUser(context);
    const { companyId } = parseRequest(companyRequestSchema, data);
    const membership = await context.database.getDocument(getMembershipPath(companyId, userId));
    if (membership?.status !== 'Active' || !hasPermission(membership.role, permission)) {
      throw new DomainError(
        'permission-denied',
        `user ${userId} lacks permission ${permission} in company ${companyId}`,
      );
    }
    return defineUserCallable(name, handleRequest)(data, context);
  };
}

function requireUser(context: RequestContext): UserContext {
  if (context.userId === null) throw new DomainError('unauthenticated', 'the request has no ID token');
  return { ...context, userId: context.userId };
}
