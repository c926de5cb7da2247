import { ImportError } from '@chukta/importers';
import { Command, CommanderError, InvalidArgumentError } from 'commander';

import { addFileOptions, type FileOptions } from './commands/file-options';
import { pairDevice, type PairOptions } from './commands/pair';
import { previewFiles } from './commands/preview';
import { sendFiles, type SendOptions } from './commands/send';
import { startConnector, type StartOptions } from './commands/start';
import { ConnectorError } from './connector-error';
import type { ConnectorDependencies } from './dependencies';

const DEFAULT_WINDOW_PORT = 9041;

/** Runs one command and returns the exit code. */
export async function runConnector(commandArguments: string[], dependencies: ConnectorDependencies): Promise<number> {
  try {
    await createProgram(dependencies).parseAsync(commandArguments, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(error instanceof ConnectorError || error instanceof ImportError)) throw error;
    const needsCompany = error instanceof ImportError && error.reason === 'company-ambiguous';
    const message = needsCompany ? `${error.message} Choose one with --tally-company.` : error.message;
    dependencies.writeError(message.replace(/[\r\n]+/g, ' '));
    return 1;
  }
}

function createProgram(dependencies: ConnectorDependencies): Command {
  const program = new Command('chukta-connector')
    .description('Sends your books to Chukta.')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => dependencies.writeOutput(text.trimEnd()),
      writeErr: (text) => dependencies.writeError(text.trimEnd()),
    });

  program
    .command('start', { isDefault: true })
    .description('keep every paired company in sync, and open the window')
    .option('--port <number>', 'the port of the window', parsePort, DEFAULT_WINDOW_PORT)
    .option('--no-open', 'do not open the window in the browser')
    .action((options: StartOptions) => startConnector(options, dependencies));

  program
    .command('pair')
    .description('link this computer to a company in the app')
    // The app shows the code in two groups, which the shell passes as two arguments.
    .argument('<code...>', 'the pairing code from Connect accounting in the app')
    .option('--server <url>', 'the address of the Chukta server (default: CHUKTA_SERVER_URL)')
    .action(async (codeGroups: string[], options: PairOptions) => {
      const { companyName } = await pairDevice(codeGroups.join(''), options, dependencies);
      dependencies.writeOutput(`Paired with ${companyName}.`);
    });

  addFileOptions(program.command('preview'))
    .description('print the records in the files as JSON, and send nothing')
    .action((paths: string[], options: FileOptions) => previewFiles(paths, options, dependencies));

  addFileOptions(program.command('send'))
    .description('send the records in the files to a paired company')
    .option('--company <name>', 'the name or ID of the paired company (default: the one paired last)')
    .option('--server <url>', 'consider only the companies paired on this server')
    .option('--complete', 'the files are the complete books: remove earlier vouchers and bills that they lack')
    .action((paths: string[], options: SendOptions) => sendFiles(paths, options, dependencies));

  return program;
}

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new InvalidArgumentError('A port is a whole number up to 65535.');
}
