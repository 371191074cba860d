import type { Page } from 'playwright-core';

import { fillField, scrollBy, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

const openCircles = (page: Page): Promise<void> => tap(page, 'Settings', /^Circles/);

async function scrollSettings(page: Page, distance: number): Promise<void> {
  await tap(page, 'Settings');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await scrollBy(page, distance);
}

export const SCENARIOS: Scenario[] = [
  { name: 'settings-typical', run: (page) => tap(page, 'Settings') },
  { name: 'settings-narrow', width: 320, run: (page) => tap(page, 'Settings') },
  { name: 'settings-scrolled', run: (page) => scrollSettings(page, 2000) },
  {
    name: 'settings-large-text',
    width: 320,
    fontScale: 2,
    run: (page) => scrollSettings(page, 1750),
  },
  {
    name: 'settings-interval-error',
    async run(page) {
      await tap(page, 'Settings', /^Default contact interval/, 'Custom');
      await fillField(page, 'Contact interval in days', '400');
      await tap(page, 'Save');
    },
  },
  { name: 'settings-credits', run: (page) => tap(page, 'Settings', 'Credits') },
  { name: 'circles-typical', run: openCircles },
  { name: 'circles-empty', dataset: 'none', run: openCircles },
  { name: 'circles-large-text', width: 320, fontScale: 2, run: openCircles },
  {
    name: 'circles-edit',
    async run(page) {
      await openCircles(page);
      await tap(page, /^Book club/);
    },
  },
  {
    name: 'circles-name-error',
    width: 320,
    async run(page) {
      await openCircles(page);
      await tap(page, 'Add circle');
      await fillField(page, 'Name', 'family');
      await tap(page, 'Save');
    },
  },
  {
    name: 'circles-deleted',
    async run(page) {
      await openCircles(page);
      await tap(page, /^Book club/, 'Delete circle');
    },
  },
];
