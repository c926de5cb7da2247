import { readdirSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { difference } from 'es-toolkit';

import { test } from '../support/browser-fixtures';
import { visitStates } from './tour';
import { TOURS } from './tours';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page: Page): Promise<string[]> {
  // The app has no frames, and the legacy mode saves a browser page for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

for (const tour of TOURS) {
  test(`the screens of the tour "${tour.name}" have no WCAG A or AA violation`, async ({ page }) => {
    test.setTimeout(600_000);

    await visitStates(page, tour, async (name, colorScheme) => {
      expect.soft(await listViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    });
  });
}

test('every route is in a tour', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', ''));

  expect(
    difference(
      routes,
      TOURS.flatMap(({ states }) => states.map(({ route }) => route)),
    ),
  ).toEqual([]);
});
