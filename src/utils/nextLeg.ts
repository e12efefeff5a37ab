import type { LastSeen, Route, Team, Times } from '../types/results';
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
 * The teams that left the checkpoint at about the same time. Of those who left
 * last, only the quick ones have reached the next, so those are left out.
 */
function neighbours(route: Route, { checkpoint, seconds }: LastSeen): Team[] {
  const left = route.checkpoints[checkpoint].passings;
  const arrived = route.checkpoints[checkpoint + 1].passings;
  // The last arrival but one, since the very last may be a bad reading.
  const turn = Math.min(left.length, arrived.length) - 2;
  if (turn < 0) {
    return [];
  }
  const settledBy =
    left[turn] - STRAGGLER_ALLOWANCE * (arrived[turn] - left[turn]);
  const end = Math.min(
    Math.max(countBelow(left, settledBy), NEIGHBOURS.fewest),
    countBelow(left, seconds) + NEIGHBOURS.most / 2,
    left.length,
  );
  const earliest = left[Math.max(0, end - NEIGHBOURS.most)];
  return route.teams.filter(team => {
    const time = passingOf(team)[checkpoint];
    return time !== null && time >= earliest && time <= left[end - 1];
  });
}

/** The time that a pace is measured from. Before the first checkpoint is the start. */
function timeAt(times: Times, checkpoint: number): number | null {
  return checkpoint < 0 ? 0 : times[checkpoint];
}

/** The most similar teams that have done the leg, with it scaled to our pace. */
function findPeers(route: Route, team: Team, seen: LastSeen) {
  const here = seen.checkpoint;
  let paceFrom = here - PACE_LEGS;
  while (timeAt(passingOf(team), paceFrom) === null) {
    paceFrom--;
  }
  // At a start line nobody has a pace yet, so all count as equally quick.
  const ownPace = seen.seconds - (timeAt(passingOf(team), paceFrom) ?? 0) || 1;

  const peers = neighbours(route, seen).flatMap(other => {
    const times = passingOf(other);
    const began = timeAt(times, paceFrom);
    const left = times[here];
    const arrived = times[here + 1];
    if (began === null || left === null || arrived === null) {
      return [];
    }
    const pace = left - began || 1;
    return {
      minutes: ((arrived - left) / 60) * (ownPace / pace),
      unlikeness:
        Math.abs(pace - ownPace) / ownPace +
        Math.abs(left - seen.seconds) / (seen.seconds || 1),
    };
  });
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
