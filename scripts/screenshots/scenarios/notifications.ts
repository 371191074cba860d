import type { Page } from 'playwright-core';

import { fillField, findControl, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

async function openSettings(page: Page): Promise<void> {
  await tap(page, 'Settings', /^Notifications/);
}

async function allowNotifications(page: Page): Promise<void> {
  await openSettings(page);
  await tap(page, 'Allow notifications');
}

async function saveFirstBirthday(page: Page): Promise<void> {
  await tap(page, 'Add your first person');
  await fillField(page, 'Name', 'Mara Lindqvist');
  await fillField(page, 'Day', '20');
  await tap(page, 'Month', 'January', 'Save');
  await findControl(page, 'Turn on reminders').waitFor();
}

async function denyNextPrompt(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.keeperServices.notificationScheduler.promptAnswer = 'denied';
  });
}

export const SCENARIOS: Scenario[] = [
  { name: 'notifications-offer', dataset: 'none', run: saveFirstBirthday },
  {
    name: 'notifications-offer-denied',
    dataset: 'none',
    async run(page) {
      await denyNextPrompt(page);
      await saveFirstBirthday(page);
      await tap(page, 'Turn on reminders');
    },
  },
  { name: 'notifications-undetermined', run: openSettings },
  { name: 'notifications-scheduled', run: allowNotifications },
  {
    name: 'notifications-denied',
    async run(page) {
      await denyNextPrompt(page);
      await allowNotifications(page);
    },
  },
  {
    name: 'notifications-failed',
    async run(page) {
      await page.evaluate(
        'void (keeperServices.notificationScheduler.schedule = () => Promise.reject(new Error()))',
      );
      await allowNotifications(page);
    },
  },
  {
    name: 'notifications-off',
    async run(page) {
      await openSettings(page);
      await tap(page, 'Daily reminder');
    },
  },
  {
    name: 'notifications-time',
    async run(page) {
      await allowNotifications(page);
      await tap(page, /^Time,/);
    },
  },
  { name: 'notifications-large-text', width: 320, fontScale: 2, run: allowNotifications },
];
