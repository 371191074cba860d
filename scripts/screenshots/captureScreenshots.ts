import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { listAxeViolations } from '../browser/listAxeViolations';
import { type Preview, startPreview } from '../browser/startPreview';
import { drawSystemBars } from './drawSystemBars';
import { listScenarios } from './listScenarios';
import { openScenario, type Scenario } from './scenario';
import { writeContactSheet } from './writeContactSheet';

const IMAGES_PER_SHEET = 5;
const README_IMAGE_NAMES = [
  'today-typical-light',
  'people-typical-light',
  'person-detail-typical-light',
  'trip-typical-dark',
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

const { values: options } = parseArgs({
  options: {
    /** A regular expression for the start of the scenario names. */
    filter: { type: 'string', default: '' },
    scheme: { type: 'string' },
    output: { type: 'string', default: 'screenshots' },
    /** Also rewrites the README's picture. */
    readme: { type: 'boolean', default: false },
    axe: { type: 'boolean', default: false },
  },
});

/** Returns the image's path, or `null` when the scenario's steps failed. */
async function captureScenario(
  preview: Preview,
  scenario: Scenario,
  colorScheme: 'light' | 'dark',
): Promise<string | null> {
  const name = `${scenario.name}-${colorScheme}`;
  const imagePath = path.join(options.output, `${name}.png`);
  const reportProblem = (problem: unknown): void => {
    console.error(`${name}: ${String(problem)}`);
    process.exitCode = 1;
  };

  try {
    const { page, pageErrors } = await openScenario(preview, scenario, colorScheme);
    if (options.axe) (await listAxeViolations(page)).forEach(reportProblem);
    await drawSystemBars(page, colorScheme);
    await page.screenshot({ path: imagePath });
    await page.close();
    pageErrors.forEach(reportProblem);
    return imagePath;
  } catch (error) {
    reportProblem(error);
    return null;
  }
}

function writeReadmeImage({ browser }: Preview): Promise<void> {
  const imagePaths = README_IMAGE_NAMES.map((name) => path.join(options.output, `${name}.png`));
  return writeContactSheet(browser, imagePaths, 'docs/screens.png', { hasCaptions: false });
}

async function captureScreenshots(): Promise<void> {
  const namePattern = new RegExp(`^(${options.filter})`);
  const scenarios = listScenarios().filter(({ name }) => namePattern.test(name));
  mkdirSync(options.output, { recursive: true });
  const preview = await startPreview();

  for (const colorScheme of COLOR_SCHEMES.filter((name) => name === (options.scheme ?? name))) {
    for (let start = 0; start < scenarios.length; start += IMAGES_PER_SHEET) {
      const imagePaths = await Promise.all(
        scenarios
          .slice(start, start + IMAGES_PER_SHEET)
          .map((scenario) => captureScenario(preview, scenario, colorScheme)),
      );
      const sheetNumber = String(start / IMAGES_PER_SHEET + 1).padStart(2, '0');
      const sheetPath = path.join(
        options.output,
        `contact-sheet-${sheetNumber}-${colorScheme}.png`,
      );
      await writeContactSheet(
        preview.browser,
        imagePaths.filter((imagePath) => imagePath !== null),
        sheetPath,
      );
      console.log(sheetPath);
    }
  }
  if (options.readme) await writeReadmeImage(preview);
  await preview.stop();
}

void captureScreenshots();
