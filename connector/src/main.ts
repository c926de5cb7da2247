import { createDependencies } from './dependencies';
import { runConnector } from './program';

void runConnector(process.argv.slice(2), createDependencies(process.cwd())).then((exitCode) => {
  process.exitCode = exitCode;
});
