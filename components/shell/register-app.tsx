import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { ServicesContext, type Services } from '@/services/services';

const routes = require.context('../../app');

/** Starts the app on the services that an entry point has built. */
export function registerApp(services: Services): void {
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
