import { test } from '../support/browser-fixtures';
import { visitStates } from './tour';
import { TOURS } from './tours';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

for (const viewport of VIEWPORTS) {
  for (const tour of TOURS) {
    test(`${tour.name} at ${viewport.width} px`, async ({ page }) => {
      test.setTimeout(600_000);
      await page.setViewportSize(viewport);

      await visitStates(page, tour, (name, colorScheme) =>
        page.screenshot({ path: `screenshots/${viewport.width}-${colorScheme}/${tour.name}/${name}.png` }),
      );
    });
  }
}
