import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Scenario } from './scenario';

/** Returns the `SCENARIOS` of every file in the `scenarios` directory. */
export function listScenarios(): Scenario[] {
  const directory = path.join(__dirname, 'scenarios');
  return readdirSync(directory).flatMap(
    (fileName) => (require(path.join(directory, fileName)) as { SCENARIOS: Scenario[] }).SCENARIOS,
  );
}
