import type { Page } from 'playwright-core';

import { type AppOptions, openApp, type OpenedApp } from '../browser/openApp';
import type { Preview } from '../browser/startPreview';

/** Longer than the app's longest transition. */
const SETTLE_TIMEOUT_MS = 600;

/** One state of one screen, and the steps that reach it from a fresh start. */
export interface Scenario extends Omit<AppOptions, 'colorScheme'> {
  /** `<screen>-<state>` */
  name: string;
  run?: (page: Page) => Promise<void>;
}

export async function openScenario(
  preview: Preview,
  scenario: Scenario,
  colorScheme: 'light' | 'dark',
): Promise<OpenedApp> {
  const app = await openApp(preview, { ...scenario, colorScheme });
  await scenario.run?.(app.page);
  await app.page.waitForTimeout(SETTLE_TIMEOUT_MS);
  return app;
}
