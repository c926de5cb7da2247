import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bundleConnector } from '../../connector/bundle';
import type { FakeBooks } from '../fakes/tally-books';

/** The built connector, run as its own process from a directory outside the checkout. */
export class BundledConnector {
  /** The address of the window. */
  url = '';
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'chukta-bundle-'));
  private readonly filePath: string;
  private child: ChildProcess | undefined;

  constructor(
    serverUrl: string,
    private readonly tallyPort: number,
  ) {
    this.filePath = bundleConnector(this.directory, serverUrl);
  }

  async startProcess(nodeArguments: string[] = []): Promise<ChildProcess> {
    const child = spawn(process.execPath, [...nodeArguments, this.filePath, '--port', '0', '--no-open'], {
      cwd: this.directory,
      env: { TZ: process.env.TZ, CHUKTA_CONFIG_DIRECTORY: 'config', CHUKTA_TALLY_PORT: String(this.tallyPort) },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    this.child = child;
    const [output] = await Promise.race([once(child.stdout!, 'data'), once(child, 'exit')]);
    const url = /http:[\d/.:]+\d/.exec(String(output))?.[0];
    if (!url) throw new Error(`the connector gave ${output} in place of its address`);
    this.url = url;
    return child;
  }

  /** Posts the window's two forms. */
  async pairBooks(code: string, { guid, number }: FakeBooks): Promise<void> {
    const sourcePageUrl = await this.postForm(`${this.url}/pair`, { code });
    await this.postForm(`${sourcePageUrl}/tally`, { port: String(this.tallyPort), companyKey: `${guid}/${number}` });
  }

  async killProcess(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }

  async removeConnector(): Promise<void> {
    await this.killProcess();
    rmSync(this.directory, { recursive: true });
  }

  private async postForm(url: string, fields: Record<string, string>): Promise<string> {
    const response = await fetch(url, {
      method: 'POST',
      headers: { origin: this.url },
      body: new URLSearchParams(fields),
    });
    if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
    return response.url;
  }
}
