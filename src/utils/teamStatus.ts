import type { Status } from '../types/results';

const SEVERITY: Record<Status, number> = {
  FIN: 0,
  RUN: 1,
  DNS: 2,
  DNF: 3,
  DSQ: 4,
};

/** The worst member's status. Of the team's own, only a jury's DSQ stands. */
export function teamStatus(
  members: { status: Status }[],
  declared?: Status,
): Status {
  let worst: Status = declared === 'DSQ' ? 'DSQ' : 'FIN';
  for (const { status } of members) {
    if (SEVERITY[status] > SEVERITY[worst]) {
      worst = status;
    }
  }
  return worst;
}
