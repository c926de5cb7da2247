import {
  getCollectionPath,
  getImportProgressPath,
  type Customer,
  type ImportPreview,
  type ParsedRequest,
  type UploadedFile,
} from '@chukta/core';
import { sortBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAction, type Action } from '@/hooks/use-action';
import { playHaptic } from '@/services/haptics';

import { callOnline } from './commands';
import { useCompany } from './company-scope';
import type { DataSource } from './data-source';
import { useLiveDocument } from './live-reads';
import { useUserScope } from './user-scope';

export type ImportChoices = Pick<ParsedRequest<'previewImport'>, 'mapping' | 'shouldSettleUnlisted'>;

/** A preview with the request that it answers, which is the request to confirm. */
export interface ImportDraft {
  files: UploadedFile[];
  choices: ImportChoices;
  preview: ImportPreview;
}

export function useImportPreviewer(): (files: UploadedFile[], choices: ImportChoices) => Promise<ImportDraft> {
  const { server } = useUserScope();
  const { companyId } = useCompany();
  return async (files, choices) => ({
    files,
    choices,
    preview: await callOnline(server, 'previewImport', { companyId, files, ...choices }),
  });
}

export function useImportRun({ files, choices }: ImportDraft): { run: Action; doneFraction: number; isDone: boolean } {
  const { server } = useUserScope();
  const { companyId } = useCompany();
  const [importId] = useState(randomUUID);
  const [isDone, setIsDone] = useState(false);
  const progress = useLiveDocument(getImportProgressPath(companyId)).data;

  const run = useAction(async () => {
    let response: { cursor: string | null } = { cursor: null };
    do response = await callOnline(server, 'importFiles', { companyId, importId, files, ...choices, ...response });
    while (response.cursor);
    playHaptic('success');
    setIsDone(true);
  }, 'inline');

  return { run, isDone, doneFraction: progress?.importId === importId ? progress.doneCount / progress.totalCount : 0 };
}

/** Those who owe the most come first. */
export async function listCustomersWithoutContact(dataSource: DataSource, companyId: string): Promise<Customer[]> {
  const customers = await dataSource.listDocuments({
    path: getCollectionPath(companyId, 'customers'),
    filters: [['hasContact', '==', false]],
  });
  return sortBy(customers, [({ balance }) => -balance, 'normalizedName']);
}
