import type { TestServer } from './test-server';

interface QueryResult {
  document?: { name: string; fields?: object };
}

/** Returns the fields of every document in the server's emulator project, in whatever collection, by path. */
export async function scanDatabase(server: TestServer): Promise<Record<string, object | undefined>> {
  const root = `projects/${server.dependencies.auth.app.options.projectId}/databases/(default)/documents`;
  // The Admin SDK has no public query over all collections. The emulator gives the token `owner` admin rights.
  const response = await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  if (!response.ok) throw new Error(`runQuery answered ${response.status}: ${await response.text()}`);

  const documents = ((await response.json()) as QueryResult[]).flatMap(({ document }) => document ?? []);
  return Object.fromEntries(documents.map(({ name, fields }) => [name.slice(root.length + 1), fields]));
}

/** Returns the documents whose path or fields hold `text`. */
export async function findDocumentsWith(server: TestServer, text: string) {
  const entries = Object.entries(await scanDatabase(server));
  return Object.fromEntries(entries.filter((entry) => JSON.stringify(entry).includes(text)));
}
