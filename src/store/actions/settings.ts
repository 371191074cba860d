import type { Settings } from '../../domain/settings/settings';
import { applyChange } from '../changes';
import type { Store } from '../store';

export function updateSettings(store: Store, fields: Partial<Settings>): void {
  const { data } = store.state;
  applyChange(store, { ...data, settings: { ...data.settings, ...fields } });
}
