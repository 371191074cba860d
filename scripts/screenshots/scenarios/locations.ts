import type { Page } from 'playwright-core';

import { fillField, openPerson, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

/** Playwright scrolls the page to reach a control in a sheet that is still sliding in. */
const SHEET_OPENING_MS = 600;
const LONG_CITY_NAME =
  'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson, by the old mill on the Lac du Der';

async function openLyon(page: Page): Promise<void> {
  await tap(page, 'Places', /^France,/, /^Lyon,/);
}

async function renameLyon(page: Page, city: string): Promise<void> {
  await openLyon(page);
  await tap(page, 'Rename');
  await page.waitForTimeout(SHEET_OPENING_MS);
  await fillField(page, 'City', city);
  await tap(page, 'Rename for everyone');
}

export const SCENARIOS: Scenario[] = [
  { name: 'locations-typical', run: (page) => tap(page, 'Places') },
  { name: 'locations-empty', dataset: 'none', run: (page) => tap(page, 'Places') },
  { name: 'locations-many', dataset: 'large', run: (page) => tap(page, 'Places') },
  { name: 'locations-large-text', width: 320, fontScale: 2, run: (page) => tap(page, 'Places') },
  { name: 'locations-narrow', width: 320, run: (page) => tap(page, 'Places') },
  { name: 'locations-by-distance', run: (page) => tap(page, 'Places', 'Sort by distance') },
  { name: 'locations-country', run: (page) => tap(page, 'Places', /^France,/) },
  { name: 'locations-city', run: openLyon },
  { name: 'locations-city-large-text', width: 320, fontScale: 2, run: openLyon },
  { name: 'locations-city-long-name', run: (page) => renameLyon(page, LONG_CITY_NAME) },
  { name: 'locations-city-arabic', run: (page) => renameLyon(page, 'عمّان') },
  {
    name: 'locations-country-long-name',
    async run(page) {
      await renameLyon(page, LONG_CITY_NAME);
      await tap(page, 'Back');
    },
  },
  {
    name: 'locations-trip-long-name',
    async run(page) {
      await renameLyon(page, LONG_CITY_NAME);
      await tap(page, 'Back', 'Back');
    },
  },
  {
    name: 'locations-rename',
    async run(page) {
      await openLyon(page);
      await tap(page, 'Rename');
    },
  },
  {
    name: 'locations-home-city',
    dataset: 'large',
    async run(page) {
      await tap(page, 'Places', 'Sort by distance');
      await page.waitForTimeout(SHEET_OPENING_MS);
      await fillField(page, 'City', 'Man');
    },
  },
  { name: 'locations-filter-countries', run: (page) => tap(page, 'People', /Anywhere/) },
  {
    name: 'locations-filter-cities',
    async run(page) {
      await tap(page, 'People', /Anywhere/);
      await page.waitForTimeout(SHEET_OPENING_MS);
      await tap(page, /^France, \d/);
    },
  },
  {
    name: 'locations-time-zone',
    async run(page) {
      await openPerson(page, 'Mei Lin');
      await tap(page, 'Edit', /^Time zone/);
    },
  },
];
