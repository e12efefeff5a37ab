import type { Times } from '../types/results';

function hasStartLine(times: Times, finishIndex: number): boolean {
  return times[0] === 0 && finishIndex > 0;
}

/** The usual case: past the start, every time is above zero and in order. */
function isClean(times: Times, finishIndex: number): boolean {
  const first = hasStartLine(times, finishIndex) ? 1 : 0;
  let latest = 1;
  for (let index = first; index < times.length; index++) {
    const time = times[index];
    if (time !== null) {
      if (time < latest) {
        return false;
      }
      latest = time;
    }
  }
  return true;
}

/** Whether a time can be true, judged by itself and by the finish time. */
function isPossible(times: Times, index: number, finishIndex: number): boolean {
  const time = times[index] ?? -1;
  const finish = times[finishIndex] ?? 0;
  if (time <= 0) {
    return index === 0 && hasStartLine(times, finishIndex);
  }
  if (finish <= 0) {
    return true;
  }
  return index < finishIndex ? time <= finish : time >= finish;
}

interface Run {
  indexes: number[];
  lastTime: number;
}

function longest(runs: Run[]): number[] {
  return runs.reduce<number[]>(
    (best, { indexes }) => (indexes.length >= best.length ? indexes : best),
    [],
  );
}

/**
 * A member's times with the doubtful ones blanked. It keeps the longest run
 * that never goes down, so one bad reading spoils only itself.
 */
export function goodTimes(times: Times, finishIndex: number): Times {
  if (isClean(times, finishIndex)) {
    return times;
  }
  const runs: Run[] = [];
  times.forEach((time, index) => {
    if (time !== null && isPossible(times, index, finishIndex)) {
      const before = longest(runs.filter(run => run.lastTime <= time));
      runs.push({ indexes: before.concat(index), lastTime: time });
    }
  });
  const kept = longest(runs);
  return times.map((time, index) => (kept.includes(index) ? time : null));
}
