import { readFileSync } from 'node:fs';

import type { Page } from 'playwright-core';

import { chooseFile, fillField, findControl, scrollBy, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

const FIXTURE_DIRECTORY = 'test/fixtures/files/contacts';

const HOME_MADE_CSV = `Mate,Born,Town,Mobile,Shoe
Ada Lindqvist,14 March 1988,Malmö,+46 70 555 01 01,38
Bruno Salgado,2 May 1979,Porto,+351 912 555 010,43`;

const LONG_NAME_CSV = `Name,Birthday,City
Maria Alexandra Konstantina Papadopoulou-Featherstonehaugh de la Cruz y Montenegro,1990-02-11,Thessaloniki
ليلى عبد الرحمن,1985-07-02,عمّان
山田 花子,,京都
Sunny 🌻,1999-13-45,`;

function openImport(page: Page): Promise<void> {
  return tap(page, 'Settings', 'Import contacts');
}

async function previewDevice(page: Page): Promise<void> {
  await openImport(page);
  await tap(page, 'From this phone');
  await findControl(page, /^Import \d+/).waitFor();
}

async function openFile(page: Page, fileName: string, content?: string): Promise<void> {
  await openImport(page);
  const fileContent = content ?? readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`);
  await chooseFile(page, 'From a file', fileName, fileContent);
}

async function importMonicaExport(page: Page): Promise<void> {
  await openFile(page, 'monica-v4-export.json');
  await tap(page, /^Import \d+/);
  await findControl(page, 'Undo import').waitFor();
}

async function setAccess(page: Page, access: 'limited' | 'denied'): Promise<void> {
  await page.evaluate(`keeperServices.deviceContacts.access = '${access}'`);
}

export const SCENARIOS: Scenario[] = [
  { name: 'contact-import-source', run: openImport },
  { name: 'contact-import-source-large-text', width: 320, fontScale: 2, run: openImport },
  {
    name: 'contact-import-denied',
    async run(page) {
      await setAccess(page, 'denied');
      await openImport(page);
      await tap(page, 'From this phone');
    },
  },
  {
    name: 'contact-import-reading',
    async run(page) {
      await page.evaluate(
        'keeperServices.deviceContacts.listContacts = ({ onProgress }) => new Promise(() => onProgress(0.6)); undefined',
      );
      await openImport(page);
      await tap(page, 'From this phone');
    },
  },
  {
    name: 'contact-import-empty',
    async run(page) {
      await page.evaluate('keeperServices.deviceContacts.contacts = []');
      await openImport(page);
      await tap(page, 'From this phone');
    },
  },
  { name: 'contact-import-preview', run: previewDevice },
  {
    name: 'contact-import-preview-limited',
    async run(page) {
      await setAccess(page, 'limited');
      await previewDevice(page);
    },
  },
  {
    name: 'contact-import-preview-search',
    async run(page) {
      await previewDevice(page);
      await tap(page, 'Select those with birthdays');
      await fillField(page, 'Search contacts', 'er');
    },
  },
  {
    name: 'contact-import-preview-long-names',
    run: (page) => openFile(page, 'friends.csv', LONG_NAME_CSV),
  },
  {
    name: 'contact-import-preview-large-text',
    width: 320,
    fontScale: 2,
    async run(page) {
      await previewDevice(page);
      await scrollBy(page, 420);
    },
  },
  {
    name: 'contact-import-circle',
    async run(page) {
      await previewDevice(page);
      await tap(page, /^Add to a circle/);
    },
  },
  {
    name: 'contact-import-interval',
    async run(page) {
      await previewDevice(page);
      await tap(page, /^Keep in touch/);
    },
  },
  { name: 'contact-import-refused', run: (page) => openFile(page, 'scan.pdf', '%PDF-1.7\0\0\0') },
  { name: 'contact-import-date-order', run: (page) => openFile(page, 'date-order-ambiguous.csv') },
  { name: 'contact-import-columns', run: (page) => openFile(page, 'friends.csv', HOME_MADE_CSV) },
  {
    name: 'contact-import-column-field',
    async run(page) {
      await openFile(page, 'google-new-headers.csv');
      await tap(page, /^Columns/, /^Last Name/);
    },
  },
  {
    name: 'contact-import-importing',
    async run(page) {
      await page.evaluate(
        'keeperServices.photoEncoder.encodePhoto = () => new Promise(() => {}); undefined',
      );
      await openFile(page, 'monica-v4-export.json');
      await tap(page, /^Import \d+/);
    },
  },
  {
    name: 'contact-import-summary-plain',
    async run(page) {
      await previewDevice(page);
      await tap(page, /^Import \d+/);
      await findControl(page, 'Undo import').waitFor();
    },
  },
  { name: 'contact-import-summary', run: importMonicaExport },
  { name: 'contact-import-summary-large-text', width: 320, fontScale: 2, run: importMonicaExport },
  {
    name: 'contact-import-undone',
    async run(page) {
      await importMonicaExport(page);
      await tap(page, 'Undo import');
    },
  },
];
