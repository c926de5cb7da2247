import { randomUUID } from 'node:crypto';

import {
  pairingResponseSchema,
  splitIntoBatches,
  syncResultSchema,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  type PairingResponse,
  type SyncDeletion,
  type SyncRecords,
} from '@chukta/core';

import type { ReceivedMessage } from '../test/fakes/received-message';
import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from './addresses';

/** Calls the emulated backend over HTTP, as the app and the connector do. */
export class BackendClient {
  private idToken: string | undefined;

  constructor(private readonly host = LOOPBACK_HOST) {}

  /** Returns the inbox's messages to `recipient`, newest first. */
  async listMessages(recipient: string): Promise<ReceivedMessage[]> {
    const messages = await readJson<ReceivedMessage[]>(
      await fetch(`http://${LOOPBACK_HOST}:${PORTS.inbox}/api/messages`),
    );
    return messages.filter(({ to }) => to === recipient);
  }

  async readCode(recipient: string): Promise<string> {
    const [message] = await this.listMessages(recipient);
    const code = message?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`the latest message to ${recipient} holds no code`);
    return code;
  }

  async signIn(email: string): Promise<void> {
    await this.callFunction('requestCode', { email });
    const { token } = await this.callFunction('verifyCode', { identifier: email, code: await this.readCode(email) });
    const url = `http://${this.host}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;
    const { idToken } = await readJson<{ idToken: string }>(await postJson(url, { token, returnSecureToken: true }));
    this.idToken = idToken;
  }

  postRequest(functionName: string, body: unknown, bearerToken?: string): Promise<Response> {
    return postJson(`${getFunctionsUrl(this.host)}/${functionName}`, body, bearerToken);
  }

  async callFunction<Name extends CallableName>(
    name: Name,
    data: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>> {
    const { result } = await readJson<{ result: CallableResponse<Name> }>(
      await this.postRequest(name, { data }, this.idToken),
    );
    return result;
  }

  async registerCompany(name: string): Promise<string> {
    const { companyId } = await this.callFunction('registerCompany', { requestId: randomUUID(), name });
    return companyId;
  }

  async pairDevice(companyId: string): Promise<PairingResponse> {
    const { pairingCode } = await this.callFunction('pairConnector', { companyId });
    const response = await this.postRequest('redeemPairingCode', { pairingCode, deviceName: 'ACCOUNTS-PC' });
    return pairingResponseSchema.parse(await readJson(response));
  }

  /** Throws when the server rejects any of `records`. */
  async sendRecords({ companyId, deviceToken }: PairingResponse, records: SyncRecords<SyncDeletion>): Promise<void> {
    const batches = splitIntoBatches(records);
    for (const [index, batch] of batches.entries()) {
      const envelope = {
        companyId,
        batchId: randomUUID(),
        sentAt: new Date().toISOString(),
        hasMore: index < batches.length - 1,
      };
      const response = await this.postRequest('ingestBatch', { ...envelope, ...batch }, deviceToken);
      const { rejected } = syncResultSchema.parse(await readJson(response));
      if (rejected.length > 0) throw new Error(`ingestBatch rejected ${JSON.stringify(rejected)}`);
    }
  }
}

function postJson(url: string, body: unknown, bearerToken?: string): Promise<Response> {
  const headers = {
    'content-type': 'application/json',
    ...(bearerToken && { authorization: `Bearer ${bearerToken}` }),
  };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

async function readJson<T>(response: Response): Promise<T> {
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as T;
}
