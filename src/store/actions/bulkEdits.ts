import type { Circle } from '../../domain/circles/circle';
import { formatContactInterval } from '../../domain/formatting/durations';
import type { PersonFields } from '../../domain/people/person';
import { PERSON_LIMITS } from '../../domain/people/personLimits';
import type { Store } from '../store';
import { describePeople, updatePeople } from './people';

/** Skips a person who is already in as many circles as a record can hold. */
export function setCircleMembership(
  store: Store,
  personIds: readonly string[],
  circle: Circle,
  isMember: boolean,
): void {
  const { people } = store.state.data;
  const changedIds = personIds.filter((id) => {
    const circleIds = people.get(id)?.circleIds;
    if (!circleIds || circleIds.includes(circle.id) === isMember) return false;
    return !isMember || circleIds.length < PERSON_LIMITS.circleCount;
  });
  const message = `${describePeople(store, changedIds)} ${isMember ? 'added to' : 'removed from'} ${circle.name}`;
  updatePeople(
    store,
    changedIds,
    ({ circleIds }) => ({
      circleIds: isMember ? [...circleIds, circle.id] : circleIds.filter((id) => id !== circle.id),
    }),
    message,
  );
}

export function setPeopleInterval(
  store: Store,
  personIds: readonly string[],
  fields: Pick<PersonFields, 'contactIntervalDays' | 'isContactReminderDisabled'>,
): void {
  const isInherited = fields.contactIntervalDays === null && !fields.isContactReminderDisabled;
  const intervalText = isInherited
    ? 'Circle or default interval'
    : formatContactInterval(fields.contactIntervalDays);
  updatePeople(
    store,
    personIds,
    () => fields,
    `${intervalText} for ${describePeople(store, personIds)}`,
  );
}

/** Also clears a picked time zone, which belonged to the previous location. */
export function setPeopleLocation(
  store: Store,
  personIds: readonly string[],
  location: Pick<PersonFields, 'city' | 'country'>,
): void {
  const message = `Location changed for ${describePeople(store, personIds)}`;
  updatePeople(store, personIds, () => ({ ...location, timeZone: null }), message);
}
