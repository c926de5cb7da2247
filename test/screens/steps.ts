import { expect } from '@playwright/test';
import { kebabCase } from 'es-toolkit';

import { getButton, getText } from '../support/browser-fixtures';
import type { ScreenState, Step } from './tour';

/** Loads `route` at its own address, with `manual` for an ID. */
export function loadRoute(route: string, fields: Partial<ScreenState> = {}): ScreenState {
  const path = route
    .replace('(tabs)/', '')
    .replace(/\/?index$/, '')
    .replace('[id]', 'manual');
  return { route, name: kebabCase(path) || 'home', url: `/${path}`, ...fields };
}

export function loadRoutes(routes: string[]): ScreenState[] {
  return routes.map((route) => loadRoute(route));
}

export function chooseOption(name: string): Step {
  return (page) => page.getByRole('radio', { name, exact: true }).click();
}

export function pickFile(text: string): Step {
  return async (page) => {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /^Choose a/ }).click();
    await (await chooser).setFiles({ name: 'Invoices.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
    await page.waitForResponse('**/previewImport');
  };
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

export function waitForText(text: string | RegExp): Step {
  return (page) => getText(page, text).first().waitFor();
}

export const closeSheet: Step = async (page) => {
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};
