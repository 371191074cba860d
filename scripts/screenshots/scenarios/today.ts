import type { Page } from 'playwright-core';

import { fillField, findControl, scrollBy, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

const END_OF_LIST_DISTANCE = 5000;

async function scrollToEnd(page: Page): Promise<void> {
  // Local times appear once the city dataset has loaded, and make the rows taller.
  await page
    .getByText(/ there$/)
    .first()
    .waitFor();
  await scrollBy(page, END_OF_LIST_DISTANCE);
}

async function finishOverdueList(page: Page): Promise<void> {
  await tap(
    page,
    /^Talked today with Jonas/,
    /^Talked today with Priya/,
    /^Talked today with Sofia/,
  );
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
}

async function addPerson(page: Page, name: string): Promise<void> {
  await tap(page, 'Add your first person');
  await fillField(page, 'Name', name);
  await tap(page, 'Save', 'Back');
}

async function addBirthdayWithoutNumber(page: Page): Promise<void> {
  await tap(page, 'Add your first person');
  await fillField(page, 'Name', 'Maximiliana Wilhelmina Alexandra von Hohenzollern-Sigmaringen');
  await fillField(page, 'Day', '11');
  await tap(page, 'Month', 'January', 'Save', 'Not now', 'Back');
}

export const SCENARIOS: Scenario[] = [
  { name: 'today-first-run', dataset: 'none' },
  { name: 'today-first-run-small', dataset: 'none', width: 320, height: 660 },
  { name: 'today-typical' },
  { name: 'today-reach-out', run: scrollToEnd },
  { name: 'today-snooze-mode', run: (page) => tap(page, 'Snooze').then(() => scrollToEnd(page)) },
  { name: 'today-snooze-sheet', run: (page) => tap(page, 'Snooze', 'Snooze Jonas Weber') },
  { name: 'today-caught-up', run: finishOverdueList },
  { name: 'today-nothing-due', dataset: 'none', run: (page) => addPerson(page, 'Mara Lindqvist') },
  { name: 'today-birthday-no-number', dataset: 'none', run: addBirthdayWithoutNumber },
  { name: 'today-very-many', dataset: 'large' },
  { name: 'today-missed', dataset: 'large', run: (page) => scrollBy(page, 640) },
  { name: 'today-narrow', width: 320, run: scrollToEnd },
  { name: 'today-large-text', width: 320, fontScale: 2 },
  {
    name: 'today-large-text-rows',
    width: 320,
    fontScale: 2,
    run: (page) => findControl(page, /^Jonas Weber/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'today-all-overdue',
    dataset: 'large',
    run: (page) => tap(page, /^See all [\d,]+ people/),
  },
];
