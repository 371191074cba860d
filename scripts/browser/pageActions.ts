import type { Locator, Page } from 'playwright-core';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/components/doubleTapGuard';

type Name = string | RegExp;

/** Finds a control by accessible name. A string must match the whole name. */
export function findControl(page: Page, name: Name): Locator {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;
  return roles
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((first, second) => first.or(second))
    .first();
}

/** Taps each named control in turn. */
export async function tap(page: Page, ...names: Name[]): Promise<void> {
  for (const name of names) {
    await findControl(page, name).click();
    // A quicker tap at the same position would count as a double tap.
    await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  }
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  const options = { name: label, exact: true };
  await page
    .getByRole('textbox', options)
    .or(page.getByRole('searchbox', options))
    .last()
    .fill(text);
}

/** Opens a profile through the search on the People tab. */
export async function openPerson(page: Page, name: string): Promise<void> {
  await tap(page, 'People');
  await fillField(page, 'Search people', name);
  await page.getByRole('button', { name }).first().click();
}

/** Taps the named control and answers the file dialog that it opens. */
export async function chooseFile(
  page: Page,
  controlName: Name,
  fileName: string,
  content: string | Buffer,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, controlName)]);
  await chooser.setFiles({ name: fileName, mimeType: '', buffer: Buffer.from(content) });
}

/** Scrolls whatever is under the middle of the screen. */
export async function scrollBy(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 480);
  await page.mouse.wheel(0, distance);
}
