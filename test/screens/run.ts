import { LOOPBACK_HOST } from '../../dev/addresses';
import { startBackend } from '../../dev/backend';
import { runProcess, runScript } from '../../dev/processes';
import { serveWebBuild } from '../../dev/web-build';

runScript(async () => {
  await startBackend(LOOPBACK_HOST);
  await serveWebBuild();
  await runProcess('playwright', ['test', '--project=screenshots', ...process.argv.slice(2)]);
});
