import { api, DomainError, parseRequest, type CallableName } from '@chukta/core';
import { act } from '@testing-library/react-native';
import { createStore } from 'zustand';

import type { DataSource, Unsubscribe } from '@/db/data-source';
import { MemorySource } from '@/demo/memory-source';
import { phoneKeystore } from '@/services/keystore/phone-keystore';
import type { Server, Services } from '@/services/services';

import { withQueryIndexCheck } from '../support/indexed-data-source';

type RequestName = CallableName | 'updateDocument' | 'replaceDocument';

/** Stands in for Firebase and the network in component tests. It validates and records requests, and applies none. */
export class FakeBackend {
  readonly documents = new MemorySource();
  /** Every request that reached the server, oldest first. */
  readonly requests: { name: string; request: Record<string, unknown> }[] = [];
  /** Gives a callable's response, or throws its refusal. Without one the response is `{}`. */
  readonly handlers: Partial<Record<RequestName, (request: never) => unknown>> = {};
  private readonly state = createStore(() => ({ isOnline: true, userId: 'user' as string | null }));

  readonly services: Services = {
    keystore: phoneKeystore,
    dataSource: withQueryIndexCheck(this.createDataSource()),
    server: {
      callFunction: async (name, request) => this.handleRequest(name, parseRequest<object>(api[name].request, request)),
      updateDocument: async (path, fields) => this.handleRequest('updateDocument', { path, fields }),
      replaceDocument: async (path, document) => this.handleRequest('replaceDocument', { path, document }),
    } as Server,
    authenticator: {
      signIn: async (token) => this.state.setState({ userId: token }),
      signOut: async () => this.state.setState({ userId: null }),
      watchUserId: (listener) => this.watchField('userId', listener),
    },
    watchConnection: (listener) => this.watchField('isOnline', listener),
  };

  setOnline(isOnline: boolean) {
    return act(async () => this.state.setState({ isOnline }));
  }

  setUser(userId: string | null) {
    return act(async () => this.state.setState({ userId }));
  }

  listRequests(name: RequestName) {
    return this.requests.filter((entry) => entry.name === name).map(({ request }) => request);
  }

  private handleRequest(name: RequestName, request: object) {
    this.assertOnline();
    this.requests.push({ name, request: { ...request } });
    return this.handlers[name]?.(request as never) ?? {};
  }

  private assertOnline() {
    if (!this.state.getState().isOnline) throw new DomainError('unavailable', 'the fake network is down');
  }

  private watchField<Field extends 'isOnline' | 'userId'>(
    field: Field,
    listener: (value: ReturnType<typeof this.state.getState>[Field]) => void,
  ) {
    listener(this.state.getState()[field]);
    return this.state.subscribe((state, previous) => state[field] !== previous[field] && listener(state[field]));
  }

  private subscribeWhileOnline(subscribe: () => Unsubscribe): Unsubscribe {
    let unsubscribe: Unsubscribe | undefined;
    const stopWatching = this.watchField('isOnline', (isOnline) => {
      unsubscribe?.();
      unsubscribe = isOnline ? subscribe() : undefined;
    });
    return () => {
      stopWatching();
      unsubscribe?.();
    };
  }

  private createDataSource(): DataSource {
    const getOnlineSource = () => {
      this.assertOnline();
      return this.documents;
    };
    return {
      getDocument: async (path) => getOnlineSource().getDocument(path),
      listDocuments: async (query) => getOnlineSource().listDocuments(query),
      watchDocument: (path, observer) => this.subscribeWhileOnline(() => this.documents.watchDocument(path, observer)),
      watchDocuments: (query, observer) =>
        this.subscribeWhileOnline(() => this.documents.watchDocuments(query, observer)),
    };
  }
}
