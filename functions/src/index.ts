import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineJsonSecret } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import { createPushClients } from './notifications/push-clients';
import { parseConfig } from './runtime/config';
import { createDependencies } from './runtime/dependencies';

const app = initializeApp();
const configSecret = defineJsonSecret<unknown>('CHUKTA_CONFIG');
setGlobalOptions({ secrets: [configSecret] });

module.exports = createFunctions(() => {
  const config = parseConfig(configSecret.value());
  return createDependencies(app, config, createPushClients(app, config));
});
