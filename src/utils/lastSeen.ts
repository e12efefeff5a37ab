import type { LastSeen, Member, Team, Times } from '../types/results';
import { lastTimedIndex } from './lastTimedIndex';

type Party = Pick<Team, 'status' | 'members'>;

export function isGoing(member: Member): boolean {
  return member.status === 'RUN';
}

export function hasStopped(member: Member): boolean {
  return member.status !== 'RUN' && member.status !== 'FIN';
}

/** A running team, or one where a member goes on after another has stopped. */
export function isOnCourse({ status, members }: Party): boolean {
  return (
    status === 'RUN' || (members.some(isGoing) && members.some(hasStopped))
  );
}

/** The furthest that any of `followed` got, and who of `party` was timed there. */
function furthest(followed: Times[], party: Times[]): LastSeen | undefined {
  const checkpoint = Math.max(...followed.map(lastTimedIndex));
  if (checkpoint < 0) {
    return undefined;
  }
  const there = party
    .map(times => times[checkpoint])
    .filter(time => time !== null);
  return {
    checkpoint,
    seconds: Math.max(...there),
    timed: there.length,
  };
}

/**
 * Where a team on the course is, or how far a retired one got. One member's
 * time is enough, so a missed chip read does not lose a pair. `good` holds
 * each member's good times.
 */
export function lastSeen(team: Party, good: Times[]): LastSeen | undefined {
  const timesOf = (test: (member: Member) => boolean) =>
    good.filter((_, index) => test(team.members[index]));

  if (isOnCourse(team)) {
    const stillIn = timesOf(member => !hasStopped(member));
    return furthest(timesOf(isGoing), stillIn);
  }
  if (team.status === 'DNF') {
    const retired = timesOf(member => member.status === 'DNF');
    return furthest(retired, retired);
  }
  return undefined;
}
