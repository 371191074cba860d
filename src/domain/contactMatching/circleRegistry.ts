import { type Circle, createCircle } from '../circles/circle';
import type { Timestamp } from '../dates/calendarDate';

/** A column of free text that is read as circles would otherwise create one per row. */
export const MAX_NEW_CIRCLE_COUNT = 200;

/** Resolves the group names of an import to circles, and creates the missing ones. */
export class CircleRegistry {
  readonly newCircles: Circle[] = [];
  private readonly idsByName: Map<string, string>;

  constructor(
    private readonly existingCircles: readonly Circle[],
    private readonly createId: () => string,
    private readonly now: Timestamp,
  ) {
    this.idsByName = new Map(existingCircles.map(({ id, name }) => [name.toLowerCase(), id]));
  }

  /** Returns `null` for a new name once `MAX_NEW_CIRCLE_COUNT` circles have been created. */
  resolveId(name: string): string | null {
    const existingId = this.idsByName.get(name.toLowerCase());
    if (existingId !== undefined) return existingId;
    if (this.newCircles.length >= MAX_NEW_CIRCLE_COUNT) return null;
    const id = this.createId();
    this.newCircles.push(createCircle(this.listCircles(), { id, name, updatedAt: this.now }));
    this.idsByName.set(name.toLowerCase(), id);
    return id;
  }

  getName(circleId: string): string {
    return this.listCircles().find(({ id }) => id === circleId)?.name ?? circleId;
  }

  private listCircles(): Circle[] {
    return [...this.existingCircles, ...this.newCircles];
  }
}
