import type { DocumentPath } from '@chukta/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useLiveDocument } from './live-reads';
import type { Loadable } from './loadable';
import type { OutboxItem } from './outbox/outbox-item';
import { useUserScope } from './user-scope';

function findPendingFields(items: OutboxItem[], path: string): object | undefined {
  return items
    .filter((item): item is OutboxItem<'updateDocument'> => item.name === 'updateDocument')
    .findLast(({ request, failure }) => request.path === path && !failure)?.request.fields;
}

/** Follows a document that its owner writes directly, with the latest edit that waits in the outbox applied. */
export function useEditableDocument<T extends object>(path: DocumentPath<T>): Loadable<T | null> {
  const stored = useLiveDocument(path);
  const fields = useStore(useUserScope().outbox.state, ({ items }) => findPendingFields(items, path));
  const data = useMemo(() => stored.data && { ...stored.data, ...fields }, [stored.data, fields]);
  return { ...stored, data };
}
