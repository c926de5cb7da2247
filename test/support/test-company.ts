import { randomUUID } from 'node:crypto';

import {
  getCollectionPath,
  getMembershipId,
  getMembershipPath,
  getSingletonPath,
  getUserPath,
  STORAGE_FORMAT_VERSION,
  type CallableRequest,
  type CompanyCallableName,
  type CompanyCollections,
  type CompanySingletons,
  type Role,
  type SyncMessage,
  type User,
} from '@chukta/core';

import { ingestBatch } from '@/functions/src/connector/ingest-batch';
import { redeemPairingCode } from '@/functions/src/connector/redeem-pairing-code';

import { startTestServer, type TestServer } from './test-server';

export const OWNER_ID = 'owner';

export function buildJsonRequest(body: unknown, bearerToken: string | null = null) {
  return { body, byteCount: Buffer.byteLength(JSON.stringify(body)), bearerToken };
}

export function redeemCode(server: TestServer, pairingCode: string) {
  return redeemPairingCode(buildJsonRequest({ pairingCode, deviceName: 'ACCOUNTS-PC' }), server.createContext());
}

/** Stores the profile that signing in as `<userId>@example.com` would create. */
export function storeProfile(server: TestServer, userId: string, fields: Partial<User> = {}) {
  return server.dependencies.database.runTransaction(async (transaction) =>
    transaction.setDocument(getUserPath(userId), {
      id: userId,
      formatVersion: STORAGE_FORMAT_VERSION,
      email: `${userId}@example.com`,
      phone: null,
      name: '',
      createdAt: server.now.toISOString(),
      ...fields,
    }),
  );
}

/** A company with a paired connector, on a `TestServer`. */
export class TestCompany {
  constructor(
    readonly server: TestServer,
    readonly id: string,
    readonly deviceToken: string,
  ) {}

  /** Calls as the Owner with a new `requestId`, unless the arguments say otherwise. */
  callFunction<Name extends CompanyCallableName>(
    name: Name,
    fields: Omit<CallableRequest<Name>, 'companyId' | 'requestId'> & { requestId?: string },
    userId = OWNER_ID,
  ) {
    const request = { companyId: this.id, requestId: randomUUID(), ...fields };
    return this.server.callFunction(name, request as CallableRequest<Name>, userId);
  }

  ingestBatch(fields: Partial<SyncMessage>) {
    const message = { companyId: this.id, batchId: randomUUID(), sentAt: this.server.now.toISOString(), ...fields };
    return ingestBatch(buildJsonRequest(message, this.deviceToken), this.server.dependencies);
  }

  listDocuments<Name extends keyof CompanyCollections>(name: Name) {
    return this.server.dependencies.database.listDocuments({ path: getCollectionPath(this.id, name) });
  }

  async getSingleton<Name extends keyof CompanySingletons>(name: Name) {
    return (await this.server.dependencies.database.getDocument(getSingletonPath(this.id, name)))!;
  }

  /** Returns the new member's user ID. */
  async addMember(role: Role): Promise<string> {
    const userId = role.toLowerCase();
    await storeProfile(this.server, userId);
    await this.server.dependencies.database.runTransaction(async (transaction) =>
      transaction.setDocument(getMembershipPath(this.id, userId), {
        id: getMembershipId(this.id, userId),
        companyId: this.id,
        userId,
        role,
        status: 'Active',
        invitedEmail: role === 'Owner' ? null : `${userId}@example.com`,
        createdAt: this.server.now.toISOString(),
      }),
    );
    return userId;
  }
}

/** Creates a company on `existingServer`, or on a new server. */
export async function createTestCompany(
  fields: Partial<CallableRequest<'registerCompany'>> = {},
  existingServer?: TestServer,
): Promise<TestCompany> {
  const server = existingServer ?? (await startTestServer());
  await storeProfile(server, OWNER_ID);
  const request = { requestId: randomUUID(), name: 'Meridian Traders', ...fields };
  const { companyId } = await server.callFunction('registerCompany', request, OWNER_ID);
  const { pairingCode } = await server.callFunction('pairConnector', { companyId }, OWNER_ID);
  const { deviceToken } = await redeemCode(server, pairingCode);
  return new TestCompany(server, companyId, deviceToken);
}
