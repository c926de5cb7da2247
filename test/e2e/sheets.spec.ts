import { expect, type Page } from '@playwright/test';

import { createOwner, getButton, signIn, test } from '../support/browser-fixtures';

/** Opens the Add sheet, and returns how many different positions it is drawn at while it is in view. */
async function countSheetPositions(page: Page) {
  const positions = await page.evaluateHandle(() => {
    const tops = new Set<number>();
    new MutationObserver(() => {
      const top = document.querySelector('[role="dialog"]')?.getBoundingClientRect().top;
      if (top !== undefined && top < innerHeight) tops.add(top);
    }).observe(document.body, { subtree: true, attributes: true });
    return tops;
  });
  await getButton(page, 'Add').click();
  await expect(getButton(page, 'Import a file')).toBeInViewport({ ratio: 1 });
  return positions.evaluate(({ size }) => size);
}

test.beforeEach(async ({ page }) => signIn(page, (await createOwner()).email));

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a sheet appears without sliding', async ({ page }) => {
    expect(await countSheetPositions(page)).toBe(1);
  });
});

test('Escape closes only the upper of two sheets', async ({ page }) => {
  await page.goto('/follow-ups');
  await getButton(page, 'Add step').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Message/ })
    .click();
  await expect(page.getByRole('dialog')).toHaveCount(2);

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog', { name: 'Message' })).toBeHidden();
  await expect(page.getByRole('dialog')).toHaveCount(1);
});
