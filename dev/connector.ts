import { runConnector } from '../connector/src/program';
import { createDevConnectorDependencies } from './connector-dependencies';

void runConnector(process.argv.slice(2), createDevConnectorDependencies()).then((exitCode) => {
  process.exitCode = exitCode;
});
