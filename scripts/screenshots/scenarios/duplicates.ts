import type { Page } from 'playwright-core';

import { chooseFile, scrollBy, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

const DUPLICATES_CSV = `Name,Birthday,City,Phone,Email,Notes,Interests
Robert Hale,1984-06-09,Leeds,+44 7700 900311,rob@example.com,Allergic to walnuts.,Cycling
Bob Hale,,York,+44 7700 900312,rob@example.com,Starts at the hospital in March.,Jazz
Inès Moreau,1991-11-23,Lyon,+33 6 55 50 12 34,,,
Ines Moreau,,Paris,,ines@example.com,,
Yusuf Demir,,Izmir,+90 532 555 01 99,,,
Yusuf K. Demir,1976-02-17,,+90 532 555 01 99,,,`;

async function openDuplicates(page: Page): Promise<void> {
  await tap(page, 'Settings', /^Import contacts$/);
  await chooseFile(page, 'From a file', 'friends.csv', DUPLICATES_CSV);
  await tap(page, /^Import \d+/, 'See your people', 'Settings', 'Find duplicates');
}

async function openMerge(page: Page): Promise<void> {
  await openDuplicates(page);
  await tap(page, /^Bob Hale and Robert Hale/);
}

export const SCENARIOS: Scenario[] = [
  { name: 'duplicates-single', run: (page) => tap(page, 'Settings', 'Find duplicates') },
  {
    name: 'duplicates-empty',
    dataset: 'none',
    run: (page) => tap(page, 'Settings', 'Find duplicates'),
  },
  { name: 'duplicates-typical', run: openDuplicates },
  { name: 'duplicates-large-text', width: 320, fontScale: 2, run: openDuplicates },
  { name: 'duplicates-merge', run: openMerge },
  {
    name: 'duplicates-merge-end',
    async run(page) {
      await openMerge(page);
      await scrollBy(page, 2000);
    },
  },
  { name: 'duplicates-merge-large-text', width: 320, fontScale: 2, run: openMerge },
  {
    name: 'duplicates-merged',
    async run(page) {
      await openMerge(page);
      await tap(page, 'Merge');
    },
  },
];
