import { listAxeViolations } from '../../scripts/browser/listAxeViolations';
import { listScenarios } from '../../scripts/screenshots/listScenarios';
import { openScenario } from '../../scripts/screenshots/scenario';
import { setUpPreview } from './setUpPreview';

// Every state runs in light. The typical state of each screen also runs in dark.
const CASES = listScenarios().flatMap((scenario) =>
  (scenario.name.endsWith('-typical') ? ['light', 'dark'] : ['light']).map((colorScheme) => ({
    scenario,
    colorScheme,
  })),
);

const getPreview = setUpPreview();

test.concurrent.each(CASES)(
  '$scenario.name in $colorScheme has no serious axe violation and no page error',
  async ({ scenario, colorScheme }) => {
    const { page, pageErrors } = await openScenario(getPreview(), scenario, colorScheme);
    const violations = await listAxeViolations(page);
    await page.close();

    expect({ violations, pageErrors }).toEqual({ violations: [], pageErrors: [] });
  },
);
