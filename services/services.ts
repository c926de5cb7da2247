import type { CallableName, CallableRequest, CallableResponse } from '@chukta/core';

import type { DataSource, Unsubscribe } from '@/db/data-source';
import { createRequiredContext } from '@/hooks/create-required-context';

import type { Keystore } from './keystore/keystore';

/** Each method throws a `DomainError` when the server refuses or does not answer. */
export interface Server {
  callFunction<Name extends CallableName>(name: Name, request: CallableRequest<Name>): Promise<CallableResponse<Name>>;
  /** Writes the fields that the rules open to a document's owner. */
  updateDocument(path: string, fields: object): Promise<void>;
  /** Creates or replaces a document that the rules open to its owner. A null `document` deletes it. */
  replaceDocument(path: string, document: object | null): Promise<void>;
}

export interface Authenticator {
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  watchUserId(listener: (userId: string | null) => void): Unsubscribe;
}

/** What the app takes from outside. An entry point builds it and hands it to `registerApp`. */
export interface Services {
  authenticator: Authenticator;
  dataSource: DataSource;
  server: Server;
  keystore: Keystore;
  watchConnection: (listener: (isOnline: boolean) => void) => Unsubscribe;
  /** Where an Owner downloads the connector. */
  connectorUrl?: string;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
