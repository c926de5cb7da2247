import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { METADATA_ENVIRONMENT } from './addresses';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Turns off the version checks, downloads, network discovery and telemetry of the Firebase and Expo CLIs. */
const OFFLINE_ENVIRONMENT = {
  NO_UPDATE_NOTIFIER: '1',
  FIREBASE_REALTIME_URL: 'http://localhost:9',
  npm_config_offline: 'true',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const runningProcesses = new Set<ChildProcess>();

export function startProcess(program: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  const env = { ...process.env, ...OFFLINE_ENVIRONMENT, ...METADATA_ENVIRONMENT, ...options.env };
  const child = spawn(program, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit', ...options, env });
  runningProcesses.add(child);
  return child.once('close', () => runningProcesses.delete(child));
}

export async function runProcess(program: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  const child = startProcess(program, args, options);
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`${program} ended with ${child.exitCode ?? child.signalCode}.`);
}

/** Runs `main`, then stops the processes that it started, also after an error or Ctrl-C, and exits. */
export function runScript(main: () => Promise<void>): void {
  let isExiting = false;

  async function exitProcess(exitCode: number): Promise<void> {
    // A second signal would make the Firebase CLI exit at once and leave its Java process running.
    if (isExiting) return;
    isExiting = true;
    await Promise.all(
      [...runningProcesses].filter((child) => child.kill('SIGINT')).map((child) => once(child, 'exit')),
    );
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exitProcess(130));
  main().then(
    () => exitProcess(0),
    (error: unknown) => {
      if (!isExiting) console.error(error instanceof Error ? error.message : error);
      return exitProcess(1);
    },
  );
}
