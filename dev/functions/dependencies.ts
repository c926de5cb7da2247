import { initializeApp } from 'firebase-admin/app';

import { parseConfig, type Config } from '@/functions/src/runtime/config';
import { createDependencies, type Dependencies } from '@/functions/src/runtime/dependencies';
import { withIndexCheck } from '@/test/support/indexed-database';

import { getFunctionsUrl, LOOPBACK_HOST, METADATA_ENVIRONMENT, PORTS } from '../addresses';

const host = process.env.DEV_HOST ?? LOOPBACK_HOST;

export const DEV_CONFIG = parseConfig({
  smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
  mailFrom: 'reminders@chukta.example',
  functionsUrl: getFunctionsUrl(host),
  appUrl: `http://${host}:${PORTS.app}`,
  signingKey: 'development-only-signing-key-0123456789',
});

/** Builds the production dependencies against the emulators. Unlike the emulator, its database requires indexes. */
export function createEmulatorDependencies(projectId: string, config: Config): Dependencies {
  Object.assign(process.env, METADATA_ENVIRONMENT);
  const app = initializeApp(
    { projectId, serviceAccountId: `emulator@${projectId}.iam.gserviceaccount.com` },
    projectId,
  );
  const dependencies = createDependencies(app, config);
  return { ...dependencies, database: withIndexCheck(dependencies.database) };
}
