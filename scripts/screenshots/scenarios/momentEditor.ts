import type { Page } from 'playwright-core';

import { fillField, openPerson, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

async function startMoment(page: Page): Promise<void> {
  await openPerson(page, 'Tomás Ferreira');
  await tap(page, 'Add moment');
  await fillField(page, 'Title', 'Coffee at the market');
}

/** Returns the steps that start a moment and tap the named controls. */
function createSteps(...controlNames: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    await startMoment(page);
    await tap(page, ...controlNames);
  };
}

const CHOOSE_PEOPLE = ['Add people', /^Amara Okafor/, /^Beatriz Costa/, /^Camille Roux/];

export const SCENARIOS: Scenario[] = [
  { name: 'moment-editor-new', run: startMoment },
  { name: 'moment-editor-choose-people', run: createSteps(...CHOOSE_PEOPLE) },
  {
    name: 'moment-editor-group',
    run: createSteps(...CHOOSE_PEOPLE, 'Done', 'Pick a date', '23 January 2027'),
  },
  { name: 'moment-editor-discard', run: createSteps('Close') },
  { name: 'moment-editor-large-text', width: 320, fontScale: 2, run: startMoment },
  {
    name: 'moment-editor-error',
    async run(page) {
      await startMoment(page);
      await fillField(page, 'Title', '');
      await tap(page, 'Save');
    },
  },
  {
    name: 'moment-editor-existing',
    async run(page) {
      await openPerson(page, 'Tomás Ferreira');
      await tap(page, 'Timeline', /^Long catch-up/);
    },
  },
  {
    name: 'moment-editor-log-call',
    async run(page) {
      await openPerson(page, 'Jonas Weber');
      await tap(page, 'Call');
    },
  },
];
