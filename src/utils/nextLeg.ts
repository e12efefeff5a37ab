import type { LastSeen, Route, Team } from '../types/results';
import { isOnCourse } from './lastSeen';
import { passingOf } from './passingTimes';
import { ascending, countBelow, median, quantile } from './sortedNumbers';

// Check any change to these with `npm run backtest`: see docs/estimates.md.
const PACE_LEGS = 4;
const NEIGHBOURS = { most: 200, fewest: 20 };
const PEERS = { most: 40, fewest: 4 };
const STRAGGLER_ALLOWANCE = 0.15;
const TAIL = 0.1;
const MARGIN = { forFewPeers: 0.5, forUnlikePeers: 0.1 };
const STEP_MINUTES = 5;

/** How long after its last checkpoint a team should reach the next. */
export interface LegEstimate {
  fromMinutes: number;
  toMinutes: number;
  lastCheckpoint: string;
  nextCheckpoint: string;
}

/**
 * The span of passing times, around the team's own, to take peers from. Of
 * those who left last only the quick have arrived, so it ends before them.
 */
function neighbourhood(route: Route, { checkpoint, seconds }: LastSeen) {
  const left = route.checkpoints[checkpoint].passings;
  const arrived = route.checkpoints[checkpoint + 1].passings;
  // The last arrival but one, since the very last may be a bad reading.
  const turn = Math.min(left.length, arrived.length) - 2;
  const settledBy =
    left[turn] - STRAGGLER_ALLOWANCE * (arrived[turn] - left[turn]);
  const end = Math.min(
    Math.max(countBelow(left, settledBy), NEIGHBOURS.fewest),
    countBelow(left, seconds) + NEIGHBOURS.most / 2,
    left.length,
  );
  return [left[Math.max(0, end - NEIGHBOURS.most)], left[end - 1]];
}

/** The most similar teams that have done the leg, with it scaled to our pace. */
function findPeers(route: Route, team: Team, seen: LastSeen) {
  const here = seen.checkpoint;
  const [earliest, latest] = neighbourhood(route, seen);
  let paceFrom = here - PACE_LEGS;
  while (passingOf(team)[paceFrom] === null) {
    paceFrom--;
  }
  // At a start line nobody has a pace yet, so all count as equally quick.
  const ownPace = seen.seconds - (passingOf(team)[paceFrom] ?? 0) || 1;

  const peers = [];
  for (const other of route.teams) {
    const times = passingOf(other);
    const left = times[here];
    if (left === null || left < earliest || left > latest) {
      continue;
    }
    const arrived = times[here + 1];
    if (arrived === null || times[paceFrom] === null) {
      continue;
    }
    const pace = left - (times[paceFrom] ?? 0) || 1;
    peers.push({
      minutes: ((arrived - left) / 60) * (ownPace / pace),
      unlikeness:
        Math.abs(pace - ownPace) / ownPace +
        Math.abs(left - seen.seconds) / (seen.seconds || 1),
    });
  }
  return peers.sort((a, b) => a.unlikeness - b.unlikeness).slice(0, PEERS.most);
}

export function estimateNextLeg(
  route: Route,
  team: Team,
): LegEstimate | undefined {
  const seen = team.lastSeen;
  if (!seen || !isOnCourse(team) || seen.checkpoint >= route.finishIndex) {
    return undefined;
  }
  const peers = findPeers(route, team, seen);
  if (peers.length < PEERS.fewest) {
    return undefined;
  }

  const minutes = ascending(peers.map(peer => peer.minutes));
  const margin =
    MARGIN.forFewPeers / peers.length +
    MARGIN.forUnlikePeers * median(peers.map(peer => peer.unlikeness));
  // A team can lose more time than it can gain.
  const from = quantile(minutes, TAIL) / (1 + margin / 2);
  const to = quantile(minutes, 1 - TAIL) * (1 + margin);
  return {
    fromMinutes: Math.floor(from / STEP_MINUTES) * STEP_MINUTES,
    toMinutes: (Math.floor(to / STEP_MINUTES) + 1) * STEP_MINUTES,
    lastCheckpoint: route.checkpoints[seen.checkpoint].name,
    nextCheckpoint: route.checkpoints[seen.checkpoint + 1].name,
  };
}
