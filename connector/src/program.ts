import { ImportError } from '@chukta/importers';
import { Command, CommanderError } from 'commander';

import { pairDevice, type PairOptions } from './commands/pair';
import { previewFiles, type PreviewOptions } from './commands/preview';
import { sendFiles, type SendOptions } from './commands/send';
import { ConnectorError } from './connector-error';
import type { ConnectorDependencies } from './dependencies';

const FILES_ARGUMENT = ['<files...>', 'Tally XML files, or directories that hold them'] as const;
const TALLY_COMPANY_OPTION = ['--tally-company <name>', 'the Tally company, when the files fit several'] as const;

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
    .description('Sends your Tally books to Chukta.')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => dependencies.writeOutput(text.trimEnd()),
      writeErr: (text) => dependencies.writeError(text.trimEnd()),
    });

  program
    .command('pair')
    .description('link this computer to a company in the app')
    // The app shows the code in two groups, which the shell passes as two arguments.
    .argument('<code...>', 'the pairing code from Connect accounting in the app')
    .option('--server <url>', 'the address of the Chukta server (default: CHUKTA_SERVER_URL)')
    .action((codeGroups: string[], options: PairOptions) => pairDevice(codeGroups.join(''), options, dependencies));

  program
    .command('preview')
    .description('print the records in the files as JSON, and send nothing')
    .argument(...FILES_ARGUMENT)
    .option(...TALLY_COMPANY_OPTION)
    .action((paths: string[], options: PreviewOptions) => previewFiles(paths, options, dependencies));

  program
    .command('send')
    .description('send the records in the files to a paired company')
    .argument(...FILES_ARGUMENT)
    .option('--company <name>', 'the name or ID of the paired company (default: the one paired last)')
    .option('--server <url>', 'consider only the companies paired on this server')
    .option(...TALLY_COMPANY_OPTION)
    .option('--complete', 'the files are the complete books: remove earlier vouchers and bills that they lack')
    .action((paths: string[], options: SendOptions) => sendFiles(paths, options, dependencies));

  return program;
}
