import type { Page } from 'playwright-core';

import { fillField, findControl, openPerson, scrollBy, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

const FULL_PROFILE_NAME = 'Tomás Ferreira';

/** Returns the steps that open a profile and tap the named controls. */
function createSteps(
  name: string,
  ...controlNames: (string | RegExp)[]
): (page: Page) => Promise<void> {
  return async (page) => {
    await openPerson(page, name);
    await tap(page, ...controlNames);
  };
}

function createScrollSteps(
  distance: number,
  ...controlNames: string[]
): (page: Page) => Promise<void> {
  return async (page) => {
    await createSteps(FULL_PROFILE_NAME, ...controlNames)(page);
    await findControl(page, 'Edit').waitFor();
    await scrollBy(page, distance);
  };
}

/** Drags a moment to the left with the pointer, until its Delete button appears. */
async function swipeMoment(page: Page): Promise<void> {
  await createSteps(FULL_PROFILE_NAME, 'Timeline')(page);
  const row = findControl(page, /^Long catch-up/);
  await row.hover({ position: { x: 300, y: 30 } });
  const { y = 0 } = (await row.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(140, y + 30, { steps: 16 });
  await page.mouse.up();
  await findControl(page, 'Delete Long catch-up').waitFor();
}

/** Zooms with a double tap, and then drags the photo with the pointer. */
async function zoomPhoto(page: Page): Promise<void> {
  await createSteps('Amara Okafor', 'View photo')(page);
  await page.getByLabel('Photo of Amara Okafor').dblclick({ delay: 20 });
  await page.mouse.down();
  await page.mouse.move(320, 520, { steps: 16 });
  await page.mouse.up();
}

export const SCENARIOS: Scenario[] = [
  { name: 'person-detail-typical', run: createSteps(FULL_PROFILE_NAME) },
  { name: 'person-detail-collapsed', run: createScrollSteps(2000) },
  { name: 'person-detail-name-only', run: createSteps('Quentin') },
  { name: 'person-detail-overdue', run: createSteps('Jonas Weber') },
  { name: 'person-detail-deceased', run: createSteps('Grace Whitfield') },
  { name: 'person-detail-birthday', run: createSteps('Mei Lin', 'Talked today') },
  { name: 'person-detail-archived', run: createSteps('Owen Gallagher') },
  { name: 'person-detail-long-name', width: 320, run: createSteps('Maximiliana') },
  { name: 'person-detail-arabic-name', width: 430, run: createSteps('ليلى حسن') },
  {
    name: 'person-detail-large-text',
    width: 320,
    fontScale: 2,
    run: createSteps(FULL_PROFILE_NAME),
  },
  { name: 'person-detail-large-text-cards', width: 320, fontScale: 2, run: createScrollSteps(900) },
  {
    name: 'person-detail-large-text-lists',
    width: 320,
    fontScale: 2,
    run: createScrollSteps(2050),
  },
  { name: 'person-detail-menu', run: createSteps(FULL_PROFILE_NAME, 'More actions') },
  {
    name: 'person-detail-confirm-delete',
    run: createSteps(FULL_PROFILE_NAME, 'More actions', 'Delete'),
  },
  {
    name: 'person-detail-confirm-deceased',
    run: createSteps(FULL_PROFILE_NAME, 'More actions', /^Keep in memory/),
  },
  { name: 'person-detail-add-details', run: createSteps('Quentin', 'Add more details') },
  {
    name: 'person-detail-follow-up',
    async run(page) {
      await createSteps(FULL_PROFILE_NAME, 'Add follow-up', 'In a week')(page);
      await fillField(page, 'What to bring up', 'Ask about Inês’s first term');
    },
  },
  { name: 'person-detail-gift-idea', run: createSteps(FULL_PROFILE_NAME, 'Chalk bag') },
  { name: 'person-detail-choose-number', run: createSteps(FULL_PROFILE_NAME, 'Call') },
  { name: 'person-detail-photo', run: createSteps('Amara Okafor', 'View photo') },
  { name: 'person-detail-photo-zoomed', run: zoomPhoto },
  { name: 'person-detail-photo-missing', run: createSteps('Dylan Price', 'View photo') },
  { name: 'timeline-typical', run: createScrollSteps(400, 'Timeline') },
  { name: 'timeline-empty', run: createSteps('Quentin', 'Timeline') },
  {
    name: 'timeline-large-text',
    width: 320,
    fontScale: 2,
    run: createScrollSteps(600, 'Timeline'),
  },
  { name: 'timeline-swiped', run: swipeMoment },
  {
    name: 'timeline-deleted',
    async run(page) {
      await swipeMoment(page);
      await tap(page, 'Delete Long catch-up');
      await page.getByText('Moment deleted').waitFor();
    },
  },
];
