import type { Page } from 'playwright-core';

import { fillField, openPerson, scrollBy, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

function openNewPerson(page: Page, ...followingTaps: string[]): Promise<void> {
  return tap(page, 'People', 'Add person', ...followingTaps);
}

async function editTomas(page: Page, scrollDistance: number): Promise<void> {
  await openPerson(page, 'Tomás Ferreira');
  await tap(page, 'Edit');
  await scrollBy(page, scrollDistance);
}

export const SCENARIOS: Scenario[] = [
  { name: 'person-editor-new', run: (page) => openNewPerson(page) },
  {
    name: 'person-editor-errors',
    async run(page) {
      await openNewPerson(page);
      await fillField(page, 'Day', '14');
      await fillField(page, 'Year', '1850');
      await tap(page, 'Save');
    },
  },
  { name: 'person-editor-month', run: (page) => openNewPerson(page, 'Month') },
  { name: 'person-editor-photo-menu', run: (page) => openNewPerson(page, 'Add photo') },
  {
    name: 'person-editor-camera-denied',
    async run(page) {
      await page.evaluate(
        "keeperServices.photoPicker.pickPhoto = async () => ({ status: 'denied' }); undefined",
      );
      await openNewPerson(page, 'Add photo', 'Take a photo');
    },
  },
  { name: 'person-editor-filled', run: (page) => editTomas(page, 600) },
  { name: 'person-editor-lists', run: (page) => editTomas(page, 1300) },
  {
    name: 'person-editor-calendar',
    run: (page) => openNewPerson(page, 'Add keeping in touch', 'Last talked'),
  },
  { name: 'person-editor-sizes', run: (page) => openNewPerson(page, 'Add sizes') },
  {
    name: 'person-editor-discard',
    async run(page) {
      await openNewPerson(page);
      await fillField(page, 'Name', 'Mara');
      await tap(page, 'Cancel');
    },
  },
  {
    name: 'person-editor-single-section',
    async run(page) {
      await openPerson(page, 'Tomás Ferreira');
      await tap(page, /^Interests/);
    },
  },
  {
    name: 'person-editor-large-text',
    width: 320,
    fontScale: 2,
    run: (page) => openNewPerson(page),
  },
  {
    name: 'person-editor-keyboard-open',
    // The height that remains above a phone's keyboard.
    height: 500,
    run: (page) => openNewPerson(page, 'Add notes'),
  },
];
