import type { FollowUp } from '../people/person';

/** Orders by `dueDate`, earliest first, followed by the undated ones, newest first. */
export function sortFollowUps(followUps: readonly FollowUp[]): FollowUp[] {
  return [...followUps].reverse().sort(({ dueDate: first }, { dueDate: second }) => {
    if (first === second) return 0;
    return second === null || (first !== null && first < second) ? -1 : 1;
  });
}
