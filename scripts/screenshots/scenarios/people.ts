import { fillField, tap } from '../../browser/pageActions';
import type { Scenario } from '../scenario';

export const SCENARIOS: Scenario[] = [
  { name: 'people-typical', run: (page) => tap(page, 'People') },
  { name: 'people-empty', dataset: 'none', run: (page) => tap(page, 'People') },
  { name: 'people-large-text', width: 320, fontScale: 2, run: (page) => tap(page, 'People') },
  {
    name: 'people-search',
    async run(page) {
      await tap(page, 'People');
      await fillField(page, 'Search people', 'cl');
    },
  },
];
