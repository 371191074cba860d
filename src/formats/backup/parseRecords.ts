import * as v from 'valibot';

import { InvalidBackupError } from '../../domain/backup/backupErrors';
import type { TaskRunner } from '../../domain/tasks/taskRunner';
import { isJsonObject } from '../isJsonObject';

const MAX_QUOTED_NAME_LENGTH = 40;

export interface RecordRules<Item> {
  /** Names a record in an error message, such as "Person". */
  label: string;
  /** The field whose value identifies a record in an error message. */
  nameKey: keyof Item & string;
  schema: v.GenericSchema<unknown, Item>;
  /** Checks what the schema cannot. Returns the end of the error sentence, or `null` if valid. */
  getError(record: Item): string | null;
}

/** Throws `InvalidBackupError` for the first invalid record or repeated id. */
export async function parseRecords<Item extends { id: string }>(
  rawRecords: readonly unknown[],
  rules: RecordRules<Item>,
  runner: TaskRunner,
): Promise<Item[]> {
  const records: Item[] = [];
  const ids = new Set<string>();

  function createError(rawRecord: unknown, problem: string): InvalidBackupError {
    const subject = `${rules.label} ${records.length + 1}${quoteName(rawRecord, rules.nameKey)}`;
    return new InvalidBackupError(`${subject} ${problem}.`);
  }

  for (const rawRecord of rawRecords) {
    const result = v.safeParse(rules.schema, rawRecord, { abortEarly: true });
    if (!result.success) throw createError(rawRecord, `has ${describeIssue(result.issues[0])}`);
    const record = result.output;
    const problem = ids.has(record.id) ? 'repeats an earlier id' : rules.getError(record);
    if (problem) throw createError(rawRecord, problem);
    ids.add(record.id);
    records.push(record);
    if (runner.isYieldDue()) await runner.yieldNow();
  }
  return records;
}

/** Examples: "no “name”", "an invalid “sizes.0.label”". */
export function describeIssue(issue: v.BaseIssue<unknown>): string {
  const path = v.getDotPath(issue);
  if (path === null) return 'no details';
  return issue.input === undefined ? `no “${path}”` : `an invalid “${path}”`;
}

function quoteName(rawRecord: unknown, nameKey: string): string {
  const name = isJsonObject(rawRecord) && rawRecord[nameKey];
  if (typeof name !== 'string' || name.trim() === '') return '';
  const isTooLong = name.length > MAX_QUOTED_NAME_LENGTH;
  return ` (${isTooLong ? `${name.slice(0, MAX_QUOTED_NAME_LENGTH)}…` : name})`;
}
