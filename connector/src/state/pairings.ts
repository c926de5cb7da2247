import path from 'node:path';

import { DATE_ORDERS, DECIMAL_MARKS, normalizeName, pairingResponseSchema } from '@chukta/core';
import { z } from 'zod';

import { ConnectorError } from '../connector-error';
import { parseServerUrl } from '../server/server-url';
import { readStateFile, writeStateFile } from './state-file';

const FILE_NAME = 'pairings.json';

const tallySourceSchema = z.object({
  kind: z.literal('Tally'),
  port: z.int(),
  name: z.string(),
  guid: z.string(),
  number: z.string(),
  /** The start of the latest books with this GUID that were open when the user chose. */
  latestBooksFrom: z.string(),
});
export type TallySource = z.infer<typeof tallySourceSchema>;

export const directorySourceSchema = z.object({
  kind: z.literal('Directory'),
  path: z.string(),
  /** For files whose values fit both readings. */
  dateOrder: z.enum(DATE_ORDERS).optional(),
  decimalMark: z.enum(DECIMAL_MARKS).optional(),
});
export type DirectorySource = z.infer<typeof directorySourceSchema>;

export type Source = TallySource | DirectorySource;

/** `deviceToken` is sent only to `serverUrl`, which issued it. */
const pairingSchema = pairingResponseSchema.extend({
  serverUrl: z.string(),
  source: z.discriminatedUnion('kind', [tallySourceSchema, directorySourceSchema]).optional(),
  isPaused: z.boolean().optional(),
});
export type Pairing = z.infer<typeof pairingSchema>;

const pairingsFileSchema = z.object({ pairings: z.array(pairingSchema) });

export interface PairingFilter {
  /** A company's name or ID. */
  company?: string;
  server?: string;
}

/** Returns the pairings, oldest first. */
export async function loadPairings(configDirectory: string): Promise<Pairing[]> {
  const content = await readStateFile(path.join(configDirectory, FILE_NAME), pairingsFileSchema);
  return content?.pairings ?? [];
}

export function savePairings(configDirectory: string, pairings: Pairing[]): Promise<void> {
  return writeStateFile(path.join(configDirectory, FILE_NAME), { pairings });
}

/** Stores `pairing` as the company's only one, or with null removes the company's. */
export async function replacePairing(
  configDirectory: string,
  companyId: string,
  pairing: Pairing | null,
): Promise<void> {
  const otherPairings = (await loadPairings(configDirectory)).filter((stored) => stored.companyId !== companyId);
  await savePairings(configDirectory, pairing ? [...otherPairings, pairing] : otherPairings);
}

/** Returns the pairing that `company` names, or else the most recent one. */
export function selectPairing(pairings: Pairing[], { company, server }: PairingFilter): Pairing {
  if (pairings.length === 0) {
    throw new ConnectorError(
      'This computer is not paired. Get a code from Connect accounting in the app, and run "pair".',
    );
  }
  const candidates = pairings
    .filter(({ serverUrl }) => server === undefined || serverUrl === parseServerUrl(server))
    .filter((pairing) => company === undefined || matchesCompany(pairing, company));

  const latest = candidates.at(-1);
  if (!latest) {
    throw new ConnectorError(`No pairing matches. Pair first, or choose one of: ${describePairings(pairings)}.`);
  }
  if (company !== undefined && candidates.length > 1) {
    throw new ConnectorError(`Several companies have that name. Pass the ID of one: ${describePairings(candidates)}.`);
  }
  return latest;
}

function matchesCompany({ companyId, companyName }: Pairing, nameOrId: string): boolean {
  return companyId === nameOrId || normalizeName(companyName) === normalizeName(nameOrId);
}

function describePairings(pairings: Pairing[]): string {
  return pairings.map((pairing) => `${pairing.companyName} (${pairing.companyId} on ${pairing.serverUrl})`).join(', ');
}
