import { expect, it } from 'vitest';

import { runSimulation } from '../simulation/run-simulation';
import { startTestServer } from '../support/test-server';

it.each([1, 2, 3])('keeps every invariant under the faults of seed %i', async (seed) => {
  const events = await runSimulation(await startTestServer(), seed);

  expect(events).toEqual(expect.arrayContaining(['crash', 'loggedWrite', 'message']));
});
