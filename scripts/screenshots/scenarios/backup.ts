import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { chooseFile, findControl, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

const FIXTURE_PATH = path.join(__dirname, '../../../test/fixtures/files/backup-v1.json');
const BACKUP_TEXT = readFileSync(FIXTURE_PATH, 'utf8');

const openExport = (page: Page): Promise<void> => tap(page, 'Settings', /^Export backup/);
const openImport = (page: Page): Promise<void> => tap(page, 'Settings', /^Import backup/);

async function createBackup(page: Page): Promise<void> {
  await openExport(page);
  await tap(page, 'Create backup');
  await findControl(page, 'Share').waitFor();
}

async function importText(page: Page, text: string): Promise<void> {
  await openImport(page);
  await chooseFile(page, 'Choose a file', 'keeper-backup-2027-01-04.json', text);
}

export const SCENARIOS: Scenario[] = [
  { name: 'backup-export-intro', run: openExport },
  {
    name: 'backup-export-progress',
    async run(page) {
      await page.evaluate(() => {
        window.keeperServices.fileStorage.openReader = () => new Promise(() => {});
      });
      await openExport(page);
      await tap(page, 'Create backup');
    },
  },
  { name: 'backup-export-ready', run: createBackup },
  {
    name: 'backup-export-shared',
    async run(page) {
      await createBackup(page);
      await tap(page, 'Share');
    },
  },
  {
    name: 'backup-export-missing-photos',
    width: 320,
    async run(page) {
      await page.evaluate(() => window.keeperServices.fileStorage.clearDirectory('photos'));
      await createBackup(page);
    },
  },
  {
    name: 'backup-export-no-space',
    async run(page) {
      await page.evaluate(() => {
        window.keeperServices.fileStorage.getAvailableByteCount = () => Promise.resolve(0);
      });
      await openExport(page);
      await tap(page, 'Create backup');
    },
  },
  { name: 'backup-import-intro', run: openImport },
  {
    name: 'backup-import-progress',
    async run(page) {
      await page.evaluate(() => {
        window.keeperServices.fileStorage.openReader = () => new Promise(() => {});
      });
      await importText(page, BACKUP_TEXT);
    },
  },
  { name: 'backup-import-merge', run: (page) => importText(page, BACKUP_TEXT) },
  {
    name: 'backup-import-replace',
    async run(page) {
      await importText(page, BACKUP_TEXT.replace('"/9j/', '"????'));
      await tap(page, /^Replace all data/);
    },
  },
  {
    name: 'backup-import-confirmation',
    async run(page) {
      await importText(page, BACKUP_TEXT);
      await tap(page, /^Replace all data/, 'Restore backup');
    },
  },
  {
    name: 'backup-import-done',
    dataset: 'none',
    async run(page) {
      await importText(page, BACKUP_TEXT.replace('"dark"', '"system"'));
      await tap(page, 'Restore backup');
      await findControl(page, 'Done').waitFor();
    },
  },
  { name: 'backup-import-invalid', run: (page) => importText(page, BACKUP_TEXT.slice(0, 900)) },
  {
    name: 'backup-import-newer',
    run: (page) =>
      importText(page, BACKUP_TEXT.replace('"schemaVersion": 1', '"schemaVersion": 9')),
  },
  {
    name: 'backup-import-large-text',
    width: 320,
    fontScale: 2,
    run: (page) => importText(page, BACKUP_TEXT),
  },
  {
    name: 'backup-reminder',
    async run(page) {
      await tap(page, 'Settings');
      const now = await page.evaluate(() => {
        const { clock } = window.keeperServices;
        const time = clock.getNow().getTime();
        clock.getNow = () => new Date('2026-11-01T12:00:00Z');
        return time;
      });
      await tap(page, '60 days', '30 days');
      await page.evaluate((time) => {
        window.keeperServices.clock.getNow = () => new Date(time);
      }, now);
      await tap(page, 'Today');
      await page.getByText('Time for a backup').scrollIntoViewIfNeeded();
    },
  },
];
