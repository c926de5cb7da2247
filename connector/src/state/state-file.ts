import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { attempt, chunk, isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import { ConnectorError, getErrorCode } from '../connector-error';

const STATE_FORMAT_VERSION = 1;
const PART_ENTRY_COUNT = 200;

const headerSchema = z.object({ formatVersion: z.int() });

/** Returns null when the file does not exist. A file that cannot be understood is refused, so it is never overwritten. */
export async function readStateFile<T>(filePath: string, schema: z.ZodType<T>): Promise<T | null> {
  const text = await readFile(filePath, 'utf8').catch((error: unknown) => {
    if (getErrorCode(error) === 'ENOENT') return null;
    throw createAccessError(filePath, error);
  });
  if (text === null) return null;

  const [, content] = attempt((): unknown => JSON.parse(text));
  const formatVersion = headerSchema.safeParse(content).data?.formatVersion ?? 0;
  if (formatVersion > STATE_FORMAT_VERSION) {
    throw new ConnectorError(`${filePath} was written by a newer connector. Update this one.`);
  }
  const result = schema.safeParse(content);
  if (formatVersion === STATE_FORMAT_VERSION && result.success) return result.data;
  throw new ConnectorError(`${filePath} is damaged. Restore it from a backup, or move it away to start afresh.`);
}

/** Replaces the file atomically. Only the current user can read it. */
export async function writeStateFile(filePath: string, content: object): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  try {
    await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
    await writeFile(temporaryPath, serializeInParts(content), { mode: 0o600, flush: true });
    await rename(temporaryPath, filePath);
  } catch (error) {
    throw createAccessError(filePath, error);
  }
}

/** Yields the file's JSON. As one string, the state of 100,000 vouchers would be in memory three more times. */
function* serializeInParts(content: object): Generator<string> {
  yield `{"formatVersion":${STATE_FORMAT_VERSION}`;
  for (const [key, value] of Object.entries(content)) {
    if (isPlainObject(value)) {
      yield `,${JSON.stringify(key)}:{`;
      for (const [index, keys] of chunk(Object.keys(value), PART_ENTRY_COUNT).entries()) {
        const members = keys.map((name) => `${JSON.stringify(name)}:${JSON.stringify(value[name] ?? null)}`);
        yield (index > 0 ? ',' : '') + members.join(',');
      }
      yield '}';
    } else if (value !== undefined) {
      yield `,${JSON.stringify(key)}:${JSON.stringify(value)}`;
    }
  }
  yield '}';
}

function createAccessError(filePath: string, error: unknown): ConnectorError {
  const cause = getErrorCode(error) ?? String(error);
  return new ConnectorError(`${filePath} cannot be used (${cause}). Check its permissions and the free disk space.`);
}
