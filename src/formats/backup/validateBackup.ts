import * as v from 'valibot';

import { InvalidBackupError } from '../../domain/backup/backupErrors';
import type { BackupWarning } from '../../domain/backup/backupWarning';
import type { MergedCircles } from '../../domain/backup/mergeCircles';
import { remapCircleIds } from '../../domain/backup/remapCircleIds';
import type { AppRecords } from '../../domain/data/appData';
import { migrateRecords } from '../../domain/data/migrations';
import { addDays, type CalendarDate, type Timestamp } from '../../domain/dates/calendarDate';
import type { Person } from '../../domain/people/person';
import { SCHEMA_VERSION, type Settings, settingsSchema } from '../../domain/settings/settings';
import type { TaskRunner } from '../../domain/tasks/taskRunner';
import type { RawBackup } from './backupFormat';
import { normalizeCircles } from './normalizeCircles';
import { describeIssue, parseRecords } from './parseRecords';
import { CIRCLE_RULES, createMomentRules, createPersonRules, TRIP_RULES } from './recordRules';

export interface ValidBackup {
  exportedAt: Timestamp;
  /** `people` has the file's order. Each `photoUri` is the file's value: never use it as a path. */
  records: AppRecords;
  warnings: BackupWarning[];
}

/** Throws `InvalidBackupError` with the first problem that it finds. */
export async function validateBackup(
  backup: RawBackup,
  today: CalendarDate,
  runner: TaskRunner,
): Promise<ValidBackup> {
  const { exportedAt } = backup;
  const raw = migrateRecords(backup, backup.schemaVersion);
  const settings = parseSettings(raw.settings);
  const normalizedCircles = normalizeCircles(await parseRecords(raw.circles, CIRCLE_RULES, runner));
  const personRules = createPersonRules(getLatestBirthDate(today, exportedAt));
  const parsedPeople = await parseRecords(raw.people, personRules, runner);
  const { people, warnings } = linkCircles(parsedPeople, normalizedCircles);
  const moments = await parseRecords(raw.moments, createMomentRules(people), runner);
  const trips = await parseRecords(raw.trips, TRIP_RULES, runner);
  const { circles } = normalizedCircles;
  return { exportedAt, records: { people, moments, circles, trips, settings }, warnings };
}

function parseSettings(rawSettings: unknown): Settings {
  const result = v.safeParse(settingsSchema, rawSettings);
  if (!result.success) {
    throw new InvalidBackupError(`Its settings have ${describeIssue(result.issues[0])}.`);
  }
  return { ...result.output, schemaVersion: SCHEMA_VERSION };
}

/** Tolerates an importing device whose clock is slow, or whose time zone is a day behind. */
function getLatestBirthDate(today: CalendarDate, exportedAt: Timestamp): CalendarDate {
  const exportDate = exportedAt.slice(0, 10);
  return addDays(exportDate > today ? exportDate : today, 1);
}

/** Drops repeated and unknown circle ids, and reports the unknown ones. */
function linkCircles(
  people: readonly Person[],
  { circles, circleIdMap }: MergedCircles,
): { people: Person[]; warnings: BackupWarning[] } {
  const knownIds = new Set(circles.map(({ id }) => id));
  const warnings: BackupWarning[] = [];
  const linkedPeople = people.map((person) => {
    const uniqueIds = [...new Set(remapCircleIds(person, circleIdMap).circleIds)];
    const circleIds = uniqueIds.filter((id) => knownIds.has(id));
    if (circleIds.length < uniqueIds.length) {
      warnings.push({ kind: 'unknownCircle', personName: person.name });
    }
    return { ...person, circleIds };
  });
  return { people: linkedPeople, warnings };
}
