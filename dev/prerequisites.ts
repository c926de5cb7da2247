import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

export function requireProgram(program: string, remedy: string): void {
  if (!which.sync(program, { nothrow: true })) throw new Error(`${program} is not on PATH. ${remedy}`);
}

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('chromium is not on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.');
  return path;
}

export async function requireFreePort(name: string, host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const isBusy = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    const message = isBusy
      ? `Port ${port} (${name}) is in use. Stop the program that listens on it.`
      : `Cannot listen on ${host}. Set DEV_HOST to an address of this computer.`;
    throw new Error(message, { cause: error });
  }
  await once(server.close(), 'close');
}
