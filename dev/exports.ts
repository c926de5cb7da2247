import { runProcess } from './processes';

/** docs/deployment.md builds the web app with these; without them the web bundle exceeds its size budget. */
export const TREE_SHAKING_ENVIRONMENT = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

const PLACEHOLDER_SETTINGS = { CHUKTA_FIREBASE_API_KEY: 'example-key', CHUKTA_FIREBASE_PROJECT_ID: 'example-project' };

export function runExport(args: string[], env: Record<string, string>): Promise<void> {
  return runProcess('expo', ['export', ...args], { stdio: ['ignore', 'ignore', 'inherit'], env });
}

export function exportProductionWeb(): Promise<void> {
  return runExport(['--platform', 'web', '--output-dir', 'dist/web', '--source-maps'], {
    ...PLACEHOLDER_SETTINGS,
    ...TREE_SHAKING_ENVIRONMENT,
  });
}

/** Without bytecode the bundles can be searched, and the export also runs on Arm. */
export function exportProductionPhones(): Promise<void> {
  const platformArgs = ['--platform', 'ios', '--platform', 'android'];
  return runExport(
    [...platformArgs, '--output-dir', 'dist/phones', '--source-maps', '--no-bytecode', '--no-minify'],
    PLACEHOLDER_SETTINGS,
  );
}
