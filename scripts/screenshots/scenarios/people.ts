import type { Page } from 'playwright-core';

import { fillField, scrollBy, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

async function searchFor(page: Page, query: string): Promise<void> {
  await tap(page, 'People');
  await fillField(page, 'Search people', query);
}

function selectPeople(page: Page, ...followingTaps: string[]): Promise<void> {
  return tap(page, 'People', 'Select', /^Amara/, /^Arjun/, ...followingTaps);
}

export const SCENARIOS: Scenario[] = [
  { name: 'people-typical', run: (page) => tap(page, 'People') },
  { name: 'people-search', run: (page) => searchFor(page, 'cl') },
  { name: 'people-no-match', run: (page) => searchFor(page, 'Xavier') },
  { name: 'people-filtered', run: (page) => tap(page, 'People', 'Family') },
  { name: 'people-empty', dataset: 'none', run: (page) => tap(page, 'People') },
  { name: 'people-selection', run: (page) => selectPeople(page) },
  { name: 'people-selection-circles', run: (page) => selectPeople(page, 'Circles') },
  { name: 'people-selection-interval', run: (page) => selectPeople(page, 'Interval') },
  { name: 'people-selection-more', run: (page) => selectPeople(page, 'More') },
  { name: 'people-delete-confirmation', run: (page) => selectPeople(page, 'More', 'Delete') },
  { name: 'people-undo-toast', run: (page) => selectPeople(page, 'More', 'Archive') },
  {
    name: 'people-alphabet-drag',
    dataset: 'large',
    async run(page) {
      await tap(page, 'People');
      await page.getByRole('slider').hover({ position: { x: 16, y: 8 } });
      await page.mouse.down();
      await page.getByRole('slider').hover({ position: { x: 16, y: 120 } });
    },
  },
  {
    name: 'people-other-scripts',
    width: 430,
    async run(page) {
      await tap(page, 'People');
      await scrollBy(page, 5000);
    },
  },
  { name: 'people-large-text', width: 320, fontScale: 2, run: (page) => tap(page, 'People') },
  {
    name: 'people-write-failure',
    async run(page) {
      await page.evaluate(
        "keeperServices.keyValueStorage.setItems = () => Promise.reject(new Error('Disk full')); undefined",
      );
      await selectPeople(page, 'More', 'Archive');
    },
  },
];
