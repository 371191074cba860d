import {
  createCircleListRule,
  EMAIL_LIST,
  FOLLOW_UP_LIST,
  GIFT_IDEA_LIST,
  IMPORTANT_DATE_LIST,
  INTEREST_LIST,
  type ListRule,
  PHONE_LIST,
  selectAdditions,
  SIZE_LIST,
  uniteSourceIds,
} from '../contactMatching/personLists';
import { subtractByKey } from '../contactMatching/selectNewMoments';
import { type AppData, getMoments } from '../data/appData';
import type { CalendarDate } from '../dates/calendarDate';
import type { Moment } from '../moments/moment';
import type { Person } from '../people/person';
import { PERSON_LIMITS } from '../people/personLimits';
import { countCharacters } from '../text/countCharacters';
import {
  getDefaultChoice,
  hasMergeConflict,
  isTextField,
  listFieldKeys,
  MERGE_FIELDS,
  type MergeChoice,
  type MergeChoices,
  type MergeField,
} from './mergeFields';

const TEXT_FIELDS = {
  howMet: { label: '“How we met”', maxLength: PERSON_LIMITS.howMetLength },
  notes: { label: 'notes', maxLength: PERSON_LIMITS.notesLength },
};

/** Values that exceed a limit of the merged person. */
interface MergeOverflow {
  /** The field's name in a sentence, such as "gift ideas". */
  label: string;
  /** Each is within `MAX_MOMENT_NOTE_LENGTH`. */
  values: string[];
}

export interface MergePlan {
  /** Has the id of the first person. */
  person: Person;
  removedPersonId: string;
  /** The second person's moments, without those that the first person also has. */
  movedMoments: Moment[];
  overflows: MergeOverflow[];
}

export function planMerge(
  data: AppData,
  first: Person,
  second: Person,
  choices: MergeChoices,
): MergePlan {
  const chosen = chooseFields(first, second, choices);
  const united = uniteLists(data, first, second);
  const person: Person = {
    ...chosen.person,
    ...united.lists,
    lastContactAt: getLaterDate(first.lastContactAt, second.lastContactAt),
    snoozedUntil: getLaterDate(first.snoozedUntil, second.snoozedUntil),
    // An exported file refers to the second person by id.
    sourceIds: uniteSourceIds(first.sourceIds, [...second.sourceIds, second.id]),
    createdAt: first.createdAt < second.createdAt ? first.createdAt : second.createdAt,
  };
  const movedMoments = subtractByKey(
    getMoments(data, second.id),
    getMoments(data, first.id),
    ({ date, kind, title, note }) => `${date} ${kind} ${title}\n${note ?? ''}`,
  );
  const overflows = [...chosen.overflows, ...united.overflows];
  return { person, removedPersonId: second.id, movedMoments, overflows };
}

function chooseFields(
  first: Person,
  second: Person,
  choices: MergeChoices,
): Pick<MergePlan, 'person' | 'overflows'> {
  let person = first;
  const overflows: MergeOverflow[] = [];
  for (const field of MERGE_FIELDS) {
    const choice = resolveChoice(first, second, field, choices);
    if (choice === 'second') {
      for (const key of listFieldKeys(field)) person = { ...person, [key]: second[key] };
    } else if (choice === 'both' && isTextField(field)) {
      const { label, maxLength } = TEXT_FIELDS[field];
      const text = [first[field], second[field]].filter(Boolean).join('\n\n');
      if (countCharacters(text) <= maxLength) person = { ...person, [field]: text || null };
      else overflows.push({ label, values: [second[field] ?? ''] });
    }
  }
  return { person, overflows };
}

/** A picked time zone belongs to its location, so it follows the choice between two locations. */
function resolveChoice(
  first: Person,
  second: Person,
  field: MergeField,
  choices: MergeChoices,
): MergeChoice {
  const followsLocation =
    field === 'timeZone' &&
    hasMergeConflict(first, second, 'location') &&
    !hasMergeConflict(first, second, 'timeZone');
  const decidingField = followsLocation ? 'location' : field;
  return choices[decidingField] ?? getDefaultChoice(first, second, decidingField);
}

function uniteLists(
  { circles }: AppData,
  first: Person,
  second: Person,
): { lists: Partial<Person>; overflows: MergeOverflow[] } {
  const overflows: MergeOverflow[] = [];
  function uniteList<Value, Item extends Value>(
    items: Item[],
    additions: Item[],
    rule: ListRule<Value>,
  ): Item[] {
    const { accepted, overflow } = selectAdditions<Value, Item>(items, additions, rule);
    if (overflow.length > 0) {
      overflows.push({ label: rule.pluralLabel, values: overflow.map(rule.formatItem) });
    }
    return [...items, ...accepted];
  }

  const circleRule = createCircleListRule(
    (circleId) => circles.find(({ id }) => id === circleId)?.name ?? circleId,
  );
  const lists = {
    phones: uniteList(first.phones, second.phones, PHONE_LIST),
    emails: uniteList(first.emails, second.emails, EMAIL_LIST),
    interests: uniteList(first.interests, second.interests, INTEREST_LIST),
    sizes: uniteList(first.sizes, second.sizes, SIZE_LIST),
    importantDates: uniteList(first.importantDates, second.importantDates, IMPORTANT_DATE_LIST),
    followUps: uniteList(first.followUps, second.followUps, FOLLOW_UP_LIST),
    giftIdeas: uniteList(first.giftIdeas, second.giftIdeas, GIFT_IDEA_LIST),
    circleIds: uniteList(first.circleIds, second.circleIds, circleRule),
  };
  return { lists, overflows };
}

function getLaterDate(
  first: CalendarDate | null,
  second: CalendarDate | null,
): CalendarDate | null {
  return first === null || (second !== null && second > first) ? second : first;
}
