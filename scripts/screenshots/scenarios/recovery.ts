import type { Page } from 'playwright-core';

import { addDays } from '../../../src/domain/dates/calendarDate';
import { SCHEMA_VERSION } from '../../../src/domain/settings/settings';
import {
  getRecordsFile,
  getSummaryFile,
  type Snapshot,
} from '../../../src/store/snapshots/snapshot';
import { PREVIEW_TODAY } from '../../browser/openApp';
import { fillField, findControl, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

/** IndexedDB must store the preview's writes before a reload. */
const STORAGE_DELAY_MS = 300;
const RECORDS_TEXT = 'unreadable';
const NEWEST_SNAPSHOT_NAME = /^Today, /;

const SNAPSHOTS = (
  [
    ['daily', -6, '20:15', 96],
    ['beforeImport', -3, '18:02', 97],
    ['daily', -1, '21:30', 126],
    ['daily', 0, '08:12', 128],
  ] as const
).map(([reason, dayOffset, time, personCount], index): Snapshot => {
  const date = addDays(PREVIEW_TODAY, dayOffset);
  return {
    id: index + 1,
    schemaVersion: SCHEMA_VERSION,
    reason,
    date,
    createdAt: `${date}T${time}:00.000Z`,
    personCount,
    momentCount: 1183 + 7 * index,
    photoNames: [],
    recordsByteCount: RECORDS_TEXT.length,
  };
});

/** The snapshots are listed like real ones, but restoring one fails. */
async function writeSnapshots(page: Page): Promise<void> {
  const entries = SNAPSHOTS.flatMap((snapshot) => [
    { file: getRecordsFile(snapshot.id), text: RECORDS_TEXT },
    { file: getSummaryFile(snapshot.id), text: JSON.stringify(snapshot) },
  ]);
  for (const entry of entries) {
    await page.evaluate(
      ({ file, text }) => window.keeperServices.fileStorage.writeText(file, text),
      entry,
    );
  }
}

async function openSnapshots(page: Page): Promise<void> {
  await writeSnapshots(page);
  await tap(page, 'Settings', /^Snapshots/);
}

async function restartWithValues(page: Page, values: Record<string, string>): Promise<void> {
  await page.evaluate(
    (entries) => window.keeperServices.keyValueStorage.setItems(entries),
    Object.entries(values),
  );
  await page.waitForTimeout(STORAGE_DELAY_MS);
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

async function openFailedRead(page: Page): Promise<void> {
  await writeSnapshots(page);
  await restartWithValues(page, { manifest: '{' });
}

export const SCENARIOS: Scenario[] = [
  { name: 'snapshots-typical', run: openSnapshots },
  { name: 'snapshots-empty', run: (page) => tap(page, 'Settings', /^Snapshots/) },
  { name: 'snapshots-large-text', width: 320, fontScale: 2, run: openSnapshots },
  {
    name: 'snapshots-confirmation',
    async run(page) {
      await openSnapshots(page);
      await tap(page, NEWEST_SNAPSHOT_NAME);
    },
  },
  {
    name: 'snapshots-restore-failed',
    async run(page) {
      await openSnapshots(page);
      await tap(page, NEWEST_SNAPSHOT_NAME, 'Restore');
    },
  },
  {
    name: 'erase-confirmation',
    async run(page) {
      await tap(page, 'Settings', 'Erase all data');
      await fillField(page, 'Type DELETE to confirm', 'DELETE');
    },
  },
  { name: 'recovery-failed-read', dataset: 'none', run: openFailedRead },
  { name: 'recovery-large-text', dataset: 'none', width: 320, fontScale: 2, run: openFailedRead },
  {
    name: 'recovery-no-snapshots',
    dataset: 'none',
    async run(page) {
      await restartWithValues(page, { manifest: '{' });
      await tap(page, 'Try again');
    },
  },
  {
    name: 'recovery-start-empty',
    dataset: 'none',
    async run(page) {
      await openFailedRead(page);
      await tap(page, 'Start empty');
    },
  },
  {
    name: 'recovery-empty-storage',
    dataset: 'none',
    async run(page) {
      await writeSnapshots(page);
      await restartWithValues(page, {});
    },
  },
  {
    name: 'recovery-newer-version',
    dataset: 'none',
    run: (page) => restartWithValues(page, { manifest: '{"schemaVersion":999}' }),
  },
  {
    name: 'recovery-render-error',
    async run(page) {
      await openSnapshots(page);
      await findControl(page, NEWEST_SNAPSHOT_NAME).waitFor();
      // The next render of the list formats its counts, and throws.
      await page.evaluate(() => Reflect.deleteProperty(Intl.NumberFormat.prototype, 'format'));
      await tap(page, NEWEST_SNAPSHOT_NAME);
      await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
    },
  },
];
