import type { FeedTeam } from '../types/feed';
import type { ParsedTeam } from './feedSchema';
import { readStatus, readText, readWhole } from './feedValues';
import { indexIds } from './indexIds';
import { readSplits } from './readSplits';
import type { Slots } from './readSplits';

/** Exports write 0 or -1 for "no rank" and "no total". */
function readPositive(value: unknown): number | undefined {
  const whole = value ? readWhole(value) : undefined;
  return whole !== undefined && whole >= 1 ? whole : undefined;
}

export function tidyTeam(
  team: ParsedTeam,
  slots: Slots,
  path: string,
): FeedTeam {
  indexIds(team.members, `${path}.members`);
  return {
    id: readText(team.id),
    bib: readText(team.bib),
    name: readText(team.name),
    categoryId: readText(team.categoryId),
    status: readStatus(team.status) || undefined,
    totalSeconds: readPositive(team.totalSeconds),
    ranks: {
      overall: readPositive(team.rankOverall),
      group: readPositive(team.rankGroup),
      category: readPositive(team.rankCategory),
    },
    members: team.members.map((member, index) => {
      const splits = readSplits(
        member.splits,
        slots,
        `${path}.members[${index}]`,
      );
      return {
        id: readText(member.id),
        firstName: readText(member.firstName),
        lastName: readText(member.lastName),
        status: readStatus(member.status),
        times: splits.times,
        ignoredSplits: splits.ignoredSplits,
      };
    }),
  };
}
