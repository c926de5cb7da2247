import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from './addresses';
import { startBackend } from './backend';
import { runProcess, runScript } from './processes';
import { seedBackend, TEST_LOGINS } from './seed';
import { startSampleTally } from './tally';

const host = process.env.DEV_HOST ?? LOOPBACK_HOST;

runScript(async () => {
  console.log('Starting the emulators…');
  await startBackend(host);
  console.log('Sending the sample books…');
  await seedBackend(host);
  const tally = await startSampleTally();

  const rows = {
    App: `http://${host}:${PORTS.app}`,
    Inbox: `http://${LOOPBACK_HOST}:${PORTS.inbox} (sign-in codes and reminders)`,
    Tally: `http://${LOOPBACK_HOST}:${tally.port} (a stand-in; post a sale or a receipt there)`,
    Functions: getFunctionsUrl(host),
    ...TEST_LOGINS,
  };
  console.log(['', ...Object.entries(rows).map(([label, value]) => `  ${label.padEnd(11)}${value}`), ''].join('\n'));

  await runProcess('expo', ['start', 'dev', '--dev-client', '--port', String(PORTS.app)], {
    env: { EXPO_PUBLIC_DEV_HOST: host, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  });
});
