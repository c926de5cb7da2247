import { expect, type Page } from '@playwright/test';

import { getButton } from '../support/browser-fixtures';

export type Step = (page: Page) => Promise<unknown>;

/** One screen in one state. A string or a pattern among `steps` presses that button. */
export interface ScreenState {
  /** The screen's file under app/, without the extension. */
  route: string;
  name: string;
  /** Loaded afresh. Without it, `steps` continue from the previous state. */
  url?: string;
  steps?: (string | RegExp | Step)[];
  isLoading?: boolean;
}

export interface Tour {
  name: string;
  setUp?: Step;
  states: ScreenState[];
}

const ANIMATION_DURATION_MS = 700;

export async function visitStates(
  page: Page,
  tour: Tour,
  inspectState: (name: string, colorScheme: string) => Promise<unknown>,
) {
  await tour.setUp?.(page);
  for (const state of tour.states) {
    if (state.url) await loadUrl(page, state.url);
    for (const step of state.steps ?? []) {
      await (typeof step === 'function' ? step(page) : getButton(page, step).first().click());
    }
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    if (!state.isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' }), state.name).toHaveCount(0);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 2000 }))),
      );
      await inspectState(state.name, colorScheme);
    }
  }
}

/** Also shows that the address survives a reload. */
async function loadUrl(page: Page, url: string) {
  await page.goto(url);
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  await expect(page).toHaveURL(url);
}
