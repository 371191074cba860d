import * as v from 'valibot';

import type { DigestTrigger } from '../../domain/notifications/digestTime';
import { calendarDateSchema } from '../../domain/validation/fieldSchemas';
import type { KeyValueStorage } from '../../services/keyValueStorage';

// The system forgets a notification once it has fired. This log of scheduled dates and times shows,
// also after a restart, whether today has had its digest. It holds no personal data. Losing it can
// at worst repeat one digest, so a storage failure does not stop scheduling.

const TRIGGER_LOG_KEY = 'digestTriggers';

const triggerLogSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.object({ date: calendarDateSchema, triggerTime: v.number() })),
);

export async function readTriggerLog(storage: KeyValueStorage): Promise<DigestTrigger[]> {
  const [text] = await storage.getItems([TRIGGER_LOG_KEY]).catch(() => []);
  const result = v.safeParse(triggerLogSchema, text);
  return result.success ? result.output : [];
}

/** Writes nothing when `triggers` equals `previousTriggers`. */
export async function writeTriggerLog(
  storage: KeyValueStorage,
  triggers: readonly DigestTrigger[],
  previousTriggers: readonly DigestTrigger[],
): Promise<void> {
  const text = JSON.stringify(triggers.map(({ date, triggerTime }) => ({ date, triggerTime })));
  if (text === JSON.stringify(previousTriggers)) return;
  await storage.setItems([[TRIGGER_LOG_KEY, text]]).catch(() => undefined);
}
