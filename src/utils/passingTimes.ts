import type { Team, Times } from '../types/results';
import { ascending } from './sortedNumbers';

/** A team passes when its slowest member does, and not until all have. */
export function passingTimes(goodTimesOfMembers: Times[]): Times {
  return goodTimesOfMembers.reduce((slowest, times) =>
    slowest.map((time, index) => {
      const other = times[index];
      if (time === null || other === null) {
        return null;
      }
      return time > other ? time : other;
    }),
  );
}

export function passingOf(team: Team): Times {
  return team.passing ?? team.members[0].times;
}

/** From each team's passing times, those at one checkpoint, earliest first. */
export function passingsAt(teamsTimes: Times[], checkpoint: number): number[] {
  const passings = [];
  for (let index = 0; index < teamsTimes.length; index++) {
    const time = teamsTimes[index][checkpoint];
    if (time !== null) {
      passings.push(time);
    }
  }
  return ascending(passings);
}
