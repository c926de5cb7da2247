import { noop } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';

import { parseConfig, type Config } from '@/functions/src/runtime/config';
import { createDependencies, type Dependencies } from '@/functions/src/runtime/dependencies';
import { getGatewayProfiles } from '@/test/fakes/gateway';
import { createPushFake } from '@/test/fakes/push';
import type { ReceivedMessage } from '@/test/fakes/received-message';
import { getWhatsappConfig } from '@/test/fakes/whatsapp';
import { withIndexCheck } from '@/test/support/indexed-database';

import { getFunctionsUrl, LOOPBACK_HOST, METADATA_ENVIRONMENT, PORTS } from '../addresses';
import { withAbortedStatus } from './aborted-status';

const host = process.env.DEV_HOST ?? LOOPBACK_HOST;

/** Returns a configuration whose every channel leads to a fake on one of `ports`. */
export function createDevConfig(ports: Pick<typeof PORTS, 'smtp' | 'gateway' | 'whatsapp'>): Config {
  return parseConfig({
    smtpUrl: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    mailFrom: 'reminders@chukta.example',
    functionsUrl: getFunctionsUrl(host),
    appUrl: `http://${host}:${PORTS.app}`,
    signingKey: 'development-only-signing-key-0123456789',
    encryptionKeys: { 1: Buffer.alloc(32, 'development-only').toString('base64') },
    whatsapp: getWhatsappConfig(ports.whatsapp),
    ...getGatewayProfiles(ports.gateway),
  });
}

export const DEV_CONFIG = createDevConfig(PORTS);

/**
 * Builds the production dependencies against the emulators. Unlike the emulator, its database requires indexes.
 * A push message goes to `onPush` and nowhere else.
 */
export function createEmulatorDependencies(
  projectId: string,
  config: Config,
  onPush: (message: ReceivedMessage) => unknown = noop,
): Dependencies {
  Object.assign(process.env, METADATA_ENVIRONMENT);
  const app = initializeApp(
    { projectId, serviceAccountId: `emulator@${projectId}.iam.gserviceaccount.com` },
    projectId,
  );
  const dependencies = createDependencies(app, config, createPushFake(onPush));
  return { ...dependencies, database: withIndexCheck(withAbortedStatus(dependencies.database)) };
}
