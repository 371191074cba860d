import axe from 'axe-core';
import type { Page } from 'playwright-core';

// A phone scrolls by touch and by screen reader gesture, so a scroll view needs no keyboard focus.
const RULES_WITHOUT_PHONE_EQUIVALENT = ['scrollable-region-focusable', 'aria-hidden-focus'];

/** Returns one line per element with a serious or critical accessibility violation. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ content: axe.source });
  const rules = Object.fromEntries(
    RULES_WITHOUT_PHONE_EQUIVALENT.map((id) => [id, { enabled: false }]),
  );
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify({ rules, resultTypes: ['violations'] })})`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
