import type { KeyValueStorage } from '../../services/keyValueStorage';

const LAUNCH_TAPS_KEY = 'launchTaps';
const MAX_STORED_TAP_COUNT = 20;

/**
 * Stores `tapKey`, and resolves to `false` when it was stored before. Android restarts a terminated
 * app with the intent that first launched it, so the library reports that tap at every such start.
 * A storage failure counts as a new tap.
 */
export async function recordLaunchTap(storage: KeyValueStorage, tapKey: string): Promise<boolean> {
  const [text] = await storage.getItems([LAUNCH_TAPS_KEY]).catch(() => []);
  const storedKeys = text?.split('\n') ?? [];
  if (storedKeys.includes(tapKey)) return false;
  const nextText = [...storedKeys, tapKey].slice(-MAX_STORED_TAP_COUNT).join('\n');
  await storage.setItems([[LAUNCH_TAPS_KEY, nextText]]).catch(() => undefined);
  return true;
}
