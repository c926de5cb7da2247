import { LOOPBACK_HOST } from '../dev/addresses';
import { startBackend } from '../dev/backend';
import { findChromium } from '../dev/prerequisites';
import { runProcess, runScript } from '../dev/processes';
import { serveWebBuild } from '../dev/web-build';

runScript(async () => {
  findChromium();
  await startBackend(LOOPBACK_HOST);
  await Promise.all([runProcess('vitest', ['run', '--project', 'integration']), serveWebBuild()]);
  await runProcess('playwright', ['test', '--project', 'browser']);
});
