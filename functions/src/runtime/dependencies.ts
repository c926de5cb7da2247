import { SIGN_IN_CODE_INTERVAL_SECONDS } from '@chukta/core';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createSenders, type Senders } from '../channels/senders';
import { createMailer, type Mailer } from '../mail/mailer';
import type { PushClients } from '../notifications/push-clients';
import type { Config } from './config';
import { createDatabase, type Database } from './database';

interface RateLimits {
  codeIntervalSeconds: number;
  codesPerIdentifierPerHour: number;
  codesPerIpAddressPerHour: number;
  pairingFailuresPerIpAddressPerHour: number;
}

const RATE_LIMITS: RateLimits = {
  codeIntervalSeconds: SIGN_IN_CODE_INTERVAL_SECONDS,
  codesPerIdentifierPerHour: 5,
  codesPerIpAddressPerHour: 100,
  pairingFailuresPerIpAddressPerHour: 20,
};

/** Everything that a handler takes from outside. An entry point builds it. */
export interface Dependencies {
  config: Config;
  database: Database;
  auth: Auth;
  mailer: Mailer;
  senders: Senders;
  pushClients: PushClients;
  rateLimits: RateLimits;
  getNow: () => Date;
}

/** Push has no emulator and no configurable address, so each entry point passes its own `pushClients`. */
export function createDependencies(app: App, config: Config, pushClients: PushClients): Dependencies {
  const mailer = createMailer(config);
  return {
    config,
    database: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    mailer,
    senders: createSenders(config, mailer),
    pushClients,
    rateLimits: RATE_LIMITS,
    getNow: () => new Date(),
  };
}

export function freezeClock(dependencies: Dependencies, now: Date): Dependencies {
  return { ...dependencies, getNow: () => now };
}
