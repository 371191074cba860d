import { getMoments } from '../../domain/data/appData';
import { putRecords } from '../../domain/data/mutations';
import type { Trip } from '../../domain/trips/trip';
import type { TripFields } from '../../domain/trips/tripFields';
import { createMeetingFields, findTripMeeting } from '../../domain/trips/tripMeetings';
import { applyChange, applyUndoableChange, getTimestamp } from '../changes';
import type { Store } from '../store';
import { addMoments } from './moments';
import { describePeople } from './people';

export function addTrip(store: Store, fields: TripFields): Trip {
  const now = getTimestamp(store);
  const id = store.services.idGenerator.createId();
  const trip = { id, ...fields, createdAt: now, updatedAt: now };
  putTrip(store, trip);
  return trip;
}

export function updateTrip(store: Store, trip: Trip, fields: Partial<TripFields>): void {
  putTrip(store, { ...trip, ...fields, updatedAt: getTimestamp(store) });
}

export function deleteTrip(store: Store, trip: Trip): void {
  const { data } = store.state;
  const trips = data.trips.filter(({ id }) => id !== trip.id);
  applyUndoableChange(store, { ...data, trips }, `Trip to ${trip.city} deleted`);
}

/** "We met": adds a Meeting moment, unless the person already has one for this trip. */
export function recordTripMeeting(store: Store, trip: Trip, personId: string): void {
  const { data, today } = store.state;
  if (findTripMeeting(trip, getMoments(data, personId), today)) return;
  const message = `Met ${describePeople(store, [personId])}`;
  addMoments(store, [personId], createMeetingFields(trip, today), message);
}

function putTrip(store: Store, trip: Trip): void {
  const { data } = store.state;
  applyChange(store, { ...data, trips: putRecords(data.trips, [trip]) });
}
