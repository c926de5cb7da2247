import { createDependencies } from '../connector/src/dependencies';
import { runConnector } from '../connector/src/program';

const emulatorUrl = `http://${process.env.DEV_HOST ?? '127.0.0.1'}:5001/demo-chukta/asia-south1`;
// npm runs a script in the package's root, and keeps the caller's directory in INIT_CWD.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

void runConnector(process.argv.slice(2), createDependencies(workingDirectory, emulatorUrl)).then((exitCode) => {
  process.exitCode = exitCode;
});
