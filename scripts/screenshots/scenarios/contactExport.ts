import type { Page } from 'playwright-core';

import { fillField, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

function openExport(page: Page): Promise<void> {
  return tap(page, 'Settings', 'Export contacts');
}

async function exportFile(page: Page, format: RegExp): Promise<void> {
  await openExport(page);
  await tap(page, format, /^Export \d/);
  await page.getByText('Your file is ready').waitFor();
}

export const SCENARIOS: Scenario[] = [
  { name: 'contact-export-formats', run: openExport },
  { name: 'contact-export-empty', dataset: 'none', run: openExport },
  { name: 'contact-export-large-text', width: 320, fontScale: 2, run: openExport },
  { name: 'contact-export-ready', run: (page) => exportFile(page, /^Contact cards/) },
  {
    name: 'contact-export-ready-large-text',
    width: 320,
    fontScale: 2,
    run: (page) => exportFile(page, /^Calendar/),
  },
  {
    name: 'contact-export-saved',
    async run(page) {
      await exportFile(page, /^Spreadsheet/);
      await tap(page, 'Save to…');
    },
  },
  {
    name: 'contact-export-no-dates',
    dataset: 'none',
    async run(page) {
      await tap(page, 'Add your first person');
      await fillField(page, 'Name', 'Mara Test');
      await tap(page, 'Save', 'Back');
      await openExport(page);
      await tap(page, /^Calendar/);
    },
  },
  {
    name: 'contact-export-progress',
    dataset: 'large',
    async run(page) {
      await openExport(page);
      // A slow processor keeps the export running until the picture is taken.
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setCPUThrottlingRate', { rate: 20 });
      await tap(page, /^Export \d/);
    },
  },
];
