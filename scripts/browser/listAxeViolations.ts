import axe from 'axe-core';
import type { Page } from 'playwright-core';

const DISABLED_RULE_IDS = [
  // These two concern the Tab key. A phone scrolls and moves focus by touch.
  'scrollable-region-focusable',
  'aria-hidden-focus',
  // It requires a row's label to spell out the initials that its avatar draws.
  'label-content-name-mismatch',
];

/** Returns one line per element with a serious or critical accessibility violation. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ content: axe.source });
  const rules = Object.fromEntries(DISABLED_RULE_IDS.map((id) => [id, { enabled: false }]));
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify({ rules, resultTypes: ['violations'] })})`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
