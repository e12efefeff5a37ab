import type { Member } from '../types/results';
import { goodTimes } from './goodTimes';
import { lastTimedIndex } from './lastTimedIndex';
import { finishTime } from './teamTotal';

type Runner = Pick<Member, 'status' | 'times'>;

export type Split =
  | { kind: 'good'; seconds: number; leg: number }
  | { kind: 'doubtful'; seconds: number }
  | { kind: 'missing' }
  | { kind: 'dnf' };

export interface MemberSplits {
  splits: Split[];
  /** The member retired, but no row is left to say so in. */
  dnfUnderTable: boolean;
}

/** The row after the member's last time, if the route has one left. */
function dnfRow(member: Runner, finishIndex: number): number | undefined {
  const row = lastTimedIndex(member.times) + 1;
  const finished = finishTime(member.times, finishIndex) !== undefined;
  return finished || row === member.times.length ? undefined : row;
}

/** One member's column of the split table. */
export function legTimes(member: Runner, finishIndex: number): MemberSplits {
  const good = goodTimes(member.times, finishIndex);
  const retired = member.status === 'DNF';
  const dnfAt = retired ? dnfRow(member, finishIndex) : undefined;

  let previous = 0;
  const splits = member.times.map((seconds, index): Split => {
    if (seconds === null) {
      return { kind: index === dnfAt ? 'dnf' : 'missing' };
    }
    if (good[index] === null) {
      return { kind: 'doubtful', seconds };
    }
    const leg = seconds - previous;
    previous = seconds;
    return { kind: 'good', seconds, leg };
  });

  return { splits, dnfUnderTable: retired && dnfAt === undefined };
}
