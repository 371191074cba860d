import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

/** Writes the PNG files at `imagePaths` side by side to `outputPath`. */
export async function writeContactSheet(
  browser: Browser,
  imagePaths: readonly string[],
  outputPath: string,
  { hasCaptions } = { hasCaptions: true },
): Promise<void> {
  const figures = imagePaths.map(
    (imagePath) => `
      <figure style="margin:0">
        <img style="display:block;border-radius:36px" srcset="data:image/png;base64,${readFileSync(imagePath, 'base64')} 2x">
        ${hasCaptions ? `<figcaption style="padding-top:8px">${path.basename(imagePath, '.png')}</figcaption>` : ''}
      </figure>`,
  );
  const page = await browser.newPage();
  await page.setContent(`
    <main style="display:flex;gap:24px;width:max-content;padding:24px;background:#DDD5C9;font:14px sans-serif;text-align:center">
      ${figures.join('')}
    </main>`);
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}
