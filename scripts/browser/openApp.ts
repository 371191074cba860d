import type { Page } from 'playwright-core';

import type { Preview } from './startPreview';

export const PREVIEW_TODAY = '2027-01-11';
export const SAFE_AREA_INSETS = { top: 50, bottom: 24 };
const ACTION_TIMEOUT_MS = 30_000;

export interface AppOptions {
  /** `none` starts empty, with storage that survives a reload. */
  dataset?: 'none' | 'sample' | 'large';
  today?: string;
  width?: number;
  height?: number;
  fontScale?: number;
  colorScheme?: 'light' | 'dark';
}

export interface OpenedApp {
  page: Page;
  /** Uncaught exceptions so far. */
  pageErrors: Error[];
  /** Requests so far to anything but the preview server. */
  externalRequestUrls: string[];
}

/** Opens the app in a new browser profile that imitates a phone in London. */
export async function openApp(preview: Preview, options: AppOptions = {}): Promise<OpenedApp> {
  const {
    dataset = 'sample',
    today = PREVIEW_TODAY,
    width = 390,
    height = 844,
    fontScale = 1,
  } = options;
  const page = await preview.browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme: options.colorScheme,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  const pageErrors: Error[] = [];
  const externalRequestUrls: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  page.on('request', (request) => {
    const url = request.url();
    if (!url.startsWith(preview.url) && !/^(blob|data):/.test(url)) externalRequestUrls.push(url);
  });

  const query = new URLSearchParams({ today, fontScale: String(fontScale) });
  if (dataset !== 'none') query.set('dataset', dataset);
  await page.goto(`${preview.url}?${query}`);
  await page.getByRole('tab', { name: 'Today' }).waitFor();
  return { page, pageErrors, externalRequestUrls };
}
