import type { FeedTeam } from '../types/feed';
import type { Times } from '../types/results';

export function finishTime(
  times: Times,
  finishIndex: number,
): number | undefined {
  const time = times[finishIndex] ?? 0;
  return time > 0 ? time : undefined;
}

/** The slowest member's finish time, or the feed's total if one has none. */
export function teamTotal(
  team: FeedTeam,
  finishIndex: number,
): number | undefined {
  let slowest = 0;
  for (const member of team.members) {
    const time = finishTime(member.times, finishIndex);
    if (time === undefined) {
      return team.totalSeconds;
    }
    slowest = Math.max(slowest, time);
  }
  return slowest;
}
