import type { Page } from 'playwright-core';

import { SAFE_AREA_INSETS } from '../browser/openApp';

const BAR_STYLE =
  'position:fixed;left:0;right:0;display:flex;align-items:center;pointer-events:none';

/** Draws a status bar and a home indicator, which shows whether content stays clear of them. */
export async function drawSystemBars(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  const color = colorScheme === 'dark' ? '#F5F0E9' : '#211C17';
  const html = `
    <div style="${BAR_STYLE};top:0;height:${SAFE_AREA_INSETS.top}px;padding:4px 32px 0;justify-content:space-between;color:${color};font:15px Figtree_600SemiBold">
      9:41<span style="width:22px;height:11px;border-radius:4px;background:${color}"></span>
    </div>
    <div style="${BAR_STYLE};bottom:8px;justify-content:center">
      <span style="width:130px;height:5px;border-radius:3px;background:${color}"></span>
    </div>`;
  await page.evaluate((markup) => document.body.insertAdjacentHTML('beforeend', markup), html);
}
