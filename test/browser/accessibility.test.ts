import { listAxeViolations } from '../../scripts/browser/listAxeViolations';
import { type Preview, startPreview } from '../../scripts/browser/startPreview';
import { listScenarios } from '../../scripts/screenshots/listScenarios';
import { openScenario } from '../../scripts/screenshots/scenario';

const BUILD_TIMEOUT_MS = 600_000;

// Every state runs in light. The typical state of each screen also runs in dark.
const CASES = listScenarios().flatMap((scenario) =>
  (scenario.name.endsWith('-typical') ? ['light', 'dark'] : ['light']).map((colorScheme) => ({
    scenario,
    colorScheme,
  })),
);

let preview: Preview;
beforeAll(async () => {
  preview = await startPreview();
}, BUILD_TIMEOUT_MS);
afterAll(() => preview.stop());

test.concurrent.each(CASES)(
  '$scenario.name in $colorScheme has no serious axe violation and no page error',
  async ({ scenario, colorScheme }) => {
    const { page, pageErrors } = await openScenario(preview, scenario, colorScheme);
    const violations = await listAxeViolations(page);
    await page.close();

    expect({ violations, pageErrors }).toEqual({ violations: [], pageErrors: [] });
  },
);
