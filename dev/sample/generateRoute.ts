import type { FeedMember, FeedRoute, FeedTeam } from '../../src/types/feed';
import type { Status } from '../../src/types/results';
import type { CategoryPlan, RoutePlan } from './course';
import { personName, teamName } from './names';
import type { Random } from './random';

/** A team's time at each checkpoint: its own pace, fading, with some luck. */
function walk(random: Random, plan: RoutePlan): number[] {
  let pace = 0.9 * random.factor(0.17);
  const fading = 1.012 * random.factor(0.006);
  let elapsed = 0;
  return plan.legs.map(([, minutes]) => {
    pace *= fading;
    elapsed += Math.round(minutes * 60 * pace * random.factor(0.08));
    return elapsed;
  });
}

function stop(member: FeedMember, status: Status, checkpoint: number): void {
  member.status = status;
  member.times.fill(null, checkpoint);
}

function meetMishap(random: Random, members: FeedMember[]): void {
  const checkpoint = 1 + random.below(members[0].times.length - 1);
  if (random.chance(0.04)) {
    members.forEach(member => stop(member, 'DNS', 0));
  } else if (random.chance(0.01)) {
    members.forEach(member => stop(member, 'DSQ', checkpoint));
  } else if (random.chance(0.12)) {
    members.forEach(member => stop(member, 'DNF', checkpoint));
  } else if (random.chance(0.04)) {
    stop(members[0], 'DNF', checkpoint);
  }
}

function generateTeam(
  random: Random,
  plan: RoutePlan,
  category: CategoryPlan,
  bib: number,
): FeedTeam {
  const times = walk(random, plan);
  const members = category.members.map(
    (sex, position): FeedMember => ({
      id: `p${bib}-${position + 1}`,
      ...personName(random, sex),
      status: 'FIN',
      times: times.map((time, checkpoint) => {
        const isMissed = checkpoint < times.length - 1 && random.chance(0.015);
        return isMissed ? null : time + random.below(6);
      }),
      ignoredSplits: [],
    }),
  );
  meetMishap(random, members);

  const [{ firstName, lastName }] = members;
  return {
    id: `t${bib}`,
    bib: String(bib),
    name: members.length > 1 ? teamName(random) : `${firstName} ${lastName}`,
    categoryId: category.id,
    ranks: {},
    members,
  };
}

/** Teams that arrive within moments of each other cross the line together. */
function makeTies(teams: FeedTeam[]): void {
  for (const { times } of teams.flatMap(team => team.members)) {
    const finish = times[times.length - 1];
    times[times.length - 1] = finish && Math.ceil(finish / 4) * 4;
  }
}

interface Field {
  teamCount: number;
  firstBib: number;
  categories: CategoryPlan[];
}

/** A route as it stands when the last team is home. */
export function generateRoute(
  random: Random,
  plan: RoutePlan,
  { teamCount, firstBib, categories }: Field,
): FeedRoute {
  const teams = Array.from({ length: teamCount }, (_, index) =>
    generateTeam(random, plan, random.pick(categories), firstBib + index),
  );
  makeTies(teams);
  const checkpoints = plan.legs.map(([name], index) => ({
    id: `c${index + 1}`,
    order: index + 1,
    name,
    isFinish: index === plan.legs.length - 1,
  }));
  return { id: plan.id, name: plan.name, checkpoints, teams };
}
