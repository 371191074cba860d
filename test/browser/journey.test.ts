import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import { openApp } from '../../scripts/browser/openApp';
import {
  chooseFile,
  fillField,
  findControl,
  openPerson,
  tap,
} from '../../scripts/browser/pageActions';
import { setUpPreview } from './setUpPreview';

const getPreview = setUpPreview();

/** A real 1024 x 1024 PNG, larger than a stored photo may be. */
const PHOTO_PATH = 'assets/icon.png';
const INDEXED_DB_WRITE_TIMEOUT_MS = 1500;

async function addPersonWithPhoto(page: Page) {
  await tap(page, 'Add your first person');
  await fillField(page, 'Name', 'Mara Test');
  await tap(page, 'Add photo');
  await chooseFile(page, 'Choose from gallery', 'photo.png', await readFile(PHOTO_PATH));
  await findControl(page, 'Change photo').waitFor();
  await tap(page, 'Save');
  await page.waitForTimeout(INDEXED_DB_WRITE_TIMEOUT_MS);
}

async function exportBackup(page: Page) {
  await tap(page, 'Settings', /^Export backup/, 'Create backup');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share')]);
  await tap(page, 'Done');
  return readFile(await download.path());
}

async function eraseAllData(page: Page) {
  await tap(page, 'Erase all data');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await tap(page, 'Erase everything', 'Today');
  await findControl(page, 'Add your first person').waitFor();
}

function getPhotoWidth(page: Page) {
  return page
    .locator('img[src^="blob:"]')
    .last()
    .evaluate((image) => image.decode().then(() => image.naturalWidth));
}

test('a person with a photo and a moment survives reload, export, erase and import, offline', async () => {
  const { page, pageErrors, externalRequestUrls } = await openApp(getPreview(), {
    dataset: 'none',
  });

  await addPersonWithPhoto(page);
  await page.reload();
  await openPerson(page, 'Mara Test');
  await tap(page, 'Add moment');
  await fillField(page, 'Title', 'Coffee at the market');
  await tap(page, 'Save', 'Back');
  const backup = await exportBackup(page);
  await eraseAllData(page);
  await tap(page, 'Settings', /^Import backup/);
  await chooseFile(page, 'Choose a file', 'backup.json', backup);
  await tap(page, 'Restore backup', 'Done');
  await openPerson(page, 'Mara Test');
  await tap(page, 'Timeline');

  expect(await findControl(page, /^Coffee at the market/).getAttribute('aria-label')).toContain(
    'Coffee at the market',
  );
  expect(await getPhotoWidth(page)).toBe(800);
  expect({ pageErrors, externalRequestUrls }).toEqual({ pageErrors: [], externalRequestUrls: [] });
});

test('opening a dataset leaves the saved data unchanged', async () => {
  const { page } = await openApp(getPreview(), { dataset: 'none' });
  const savedDataUrl = page.url();
  await addPersonWithPhoto(page);

  await page.goto(`${savedDataUrl}&dataset=sample`);
  await tap(page, /^Talked today/);
  await page.goto(savedDataUrl);
  await tap(page, 'People');

  expect(await page.getByText(/^\d+ (person|people)$/).textContent()).toBe('1 person');
});
