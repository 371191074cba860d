import type { AppData } from '../../domain/data/appData';
import type { Moment } from '../../domain/moments/moment';

/** Consecutive moments of one person, newest first. A segment is never split across pages. */
export type MomentSegment = readonly Moment[];

/** A moment with every field at its limit takes 33 KB as JSON, so a segment is below 512 KB. */
const MAX_SEGMENT_LENGTH = 15;

const segmentsByTimeline = new WeakMap<readonly Moment[], readonly MomentSegment[]>();

/** Lists the segments in the order of `data.people`, which changes least between writes. */
export function listMomentSegments(data: AppData): MomentSegment[] {
  const segments: MomentSegment[] = [];
  for (const personId of data.people.keys()) {
    const timeline = data.momentsByPersonId.get(personId);
    if (!timeline) continue;
    if (timeline.length <= MAX_SEGMENT_LENGTH) segments.push(timeline);
    else segments.push(...splitTimeline(timeline));
  }
  return segments;
}

/** The inverse of `listMomentSegments`. It visits each segment, not each moment. */
export function joinMomentSegments(
  segments: readonly MomentSegment[],
  people: AppData['people'],
): Map<string, MomentSegment> {
  const timelines = new Map<string, MomentSegment>();
  let startIndex = 0;
  while (startIndex < segments.length) {
    const firstSegment = segments[startIndex];
    const personId = firstSegment?.[0]?.personId;
    if (!firstSegment || !personId) throw new Error(`Moment segment ${startIndex} has no personId`);
    let endIndex = startIndex + 1;
    while (segments[endIndex]?.[0]?.personId === personId) endIndex += 1;
    const isSplit = endIndex - startIndex > 1;
    // With the person's own string as the key, a lookup compares references instead of characters.
    timelines.set(
      people.get(personId)?.id ?? personId,
      isSplit ? joinTimeline(segments.slice(startIndex, endIndex)) : firstSegment,
    );
    startIndex = endIndex;
  }
  return timelines;
}

/** Counts from the oldest moment, so that a new moment changes only the first segment. */
function splitTimeline(timeline: readonly Moment[]): readonly MomentSegment[] {
  const cachedSegments = segmentsByTimeline.get(timeline);
  if (cachedSegments) return cachedSegments;

  const segments: MomentSegment[] = [];
  for (let endIndex = timeline.length; endIndex > 0; endIndex -= MAX_SEGMENT_LENGTH) {
    segments.push(timeline.slice(Math.max(0, endIndex - MAX_SEGMENT_LENGTH), endIndex));
  }
  segmentsByTimeline.set(timeline, segments.reverse());
  return segments;
}

function joinTimeline(segments: readonly MomentSegment[]): readonly Moment[] {
  const timeline = ([] as Moment[]).concat(...segments);
  segmentsByTimeline.set(timeline, segments);
  return timeline;
}
