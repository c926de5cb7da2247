import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [
            '{core,importers,functions,connector,demo,dev,bench}/**/*.test.ts',
            'test/{fakes,support}/**/*.test.ts',
          ],
          setupFiles: ['test/support/property-settings.ts'],
          testTimeout: 30_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['test/{rules,integration}/**/*.test.ts'],
          setupFiles: ['test/support/emulator-environment.ts', 'test/support/property-settings.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 60_000 } },
          // Concurrent transactional queries block each other in the Firestore emulator.
          maxWorkers: 2,
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
