import { renameLocation } from '../../domain/locations/renameLocation';
import { applyUndoableChange, getTimestamp } from '../changes';
import type { Store } from '../store';

export function renameCountry(store: Store, countryKey: string, country: string): void {
  const keys = { countryKey, cityKey: null };
  const data = renameLocation(store.state.data, keys, { country }, getTimestamp(store));
  applyUndoableChange(store, data, `Renamed to ${country}`);
}

export function renameCity(store: Store, countryKey: string, cityKey: string, city: string): void {
  const keys = { countryKey, cityKey };
  const data = renameLocation(store.state.data, keys, { city }, getTimestamp(store));
  applyUndoableChange(store, data, `Renamed to ${city}`);
}
