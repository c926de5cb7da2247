import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { EXPORT_CHECKS } from './export-checks';
import type { SampleCheck } from './sample-check';
import { TALLY_CHECKS } from './tally-checks';

/** The checks for each subdirectory of the data directory. */
const CHECKS_BY_SUITE: Record<string, SampleCheck[]> = { tally: TALLY_CHECKS, exports: EXPORT_CHECKS };

/** Adds a failing check for each sample directory that has none. */
function addMissingChecks(suiteDirectory: string, checks: SampleCheck[]): SampleCheck[] {
  const entries = existsSync(suiteDirectory) ? readdirSync(suiteDirectory, { withFileTypes: true }) : [];
  const missingChecks = entries
    .filter((entry) => entry.isDirectory() && !checks.some(({ sample }) => sample === entry.name))
    .map(({ name }) => ({
      sample: name,
      description: 'has a check',
      verifySample: () => assert.fail('no check found'),
    }));
  return [...checks, ...missingChecks];
}

async function runChecks(dataDirectory: string): Promise<void> {
  let passedCount = 0;
  let failedCount = 0;
  for (const [suite, checks] of Object.entries(CHECKS_BY_SUITE)) {
    const suiteDirectory = path.join(dataDirectory, suite);
    for (const { sample, description, verifySample } of addMissingChecks(suiteDirectory, checks)) {
      try {
        await verifySample(path.join(suiteDirectory, sample));
        passedCount += 1;
        console.log(`ok    ${suite}/${sample}: ${description}`);
      } catch (error) {
        failedCount += 1;
        console.log(`FAIL  ${suite}/${sample}: ${description}\n${error}`);
      }
    }
  }
  console.log(`${passedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
}

const [directoryArgument] = process.argv.slice(2);
if (directoryArgument) {
  void runChecks(path.resolve(process.env.INIT_CWD ?? '.', directoryArgument));
} else {
  console.error('Usage: npm run test:samples -- <directory>');
  process.exitCode = 1;
}
