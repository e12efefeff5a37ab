import type { FeedTeam } from '../types/feed';
import type { Member } from '../types/results';

export function finishTime(
  member: Member,
  finishIndex: number,
): number | undefined {
  const time = member.times[finishIndex] ?? 0;
  return time > 0 ? time : undefined;
}

/** The slowest member's finish time, or the feed's total if one has none. */
export function teamTotal(
  team: FeedTeam,
  finishIndex: number,
): number | undefined {
  let slowest = 0;
  for (const member of team.members) {
    const time = finishTime(member, finishIndex);
    if (time === undefined) {
      return team.totalSeconds;
    }
    slowest = Math.max(slowest, time);
  }
  return slowest;
}
