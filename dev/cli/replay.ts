import type { FeedRoute } from '../../src/types/feed';
import type { Category, Route } from '../../src/types/results';
import { buildRoute } from '../../src/utils/buildResults';
import { estimateNextLeg } from '../../src/utils/nextLeg';
import type { LegEstimate } from '../../src/utils/nextLeg';
import { passingOf } from '../../src/utils/passingTimes';
import { median } from '../../src/utils/sortedNumbers';
import { cutRoute } from '../sample/cutRoute';

/** What the app would have said of one team, and what then happened. */
export interface Trial {
  estimate?: LegEstimate;
  actualMinutes: number;
}

function trialsOf(then: Route, final: Route): Trial[] {
  const finalTimes = new Map(
    final.teams.map(team => [team.id, passingOf(team)]),
  );
  return then.teams.flatMap(team => {
    const seen = team.lastSeen;
    const arrival = seen && finalTimes.get(team.id)?.[seen.checkpoint + 1];
    if (team.status !== 'RUN' || !seen || !arrival) {
      return [];
    }
    const actualMinutes = (arrival - seen.seconds) / 60;
    return [{ estimate: estimateNextLeg(then, team), actualMinutes }];
  });
}

/** Cuts a finished route at each share of its median finish time, and estimates. */
export function replay(
  route: FeedRoute,
  categories: Category[],
  shares: number[],
): Trial[][] {
  const final = buildRoute(route, categories);
  const totals = final.teams.flatMap(team => team.totalSeconds ?? []);
  if (totals.length === 0) {
    return shares.map(() => []);
  }
  const medianTotal = median(totals);
  return shares.map(share => {
    const cut = cutRoute(route, medianTotal * share);
    return trialsOf(buildRoute(cut, categories), final);
  });
}

function rounded(value: number): number | null {
  return Number.isNaN(value) ? null : Number(value.toFixed(3));
}

/** Scores the ranges as the app shows them. The error is from their middles. */
export function score(trials: Trial[]) {
  const answers = trials.flatMap(({ estimate, actualMinutes: actual }) =>
    estimate
      ? [{ from: estimate.fromMinutes, to: estimate.toMinutes, actual }]
      : [],
  );
  const inside = answers.filter(
    ({ from, to, actual }) => from <= actual && actual <= to,
  );
  const errors = answers.map(({ from, to, actual }) =>
    Math.abs((from + to) / 2 - actual),
  );
  return {
    answered: rounded(answers.length / trials.length),
    medianErrorMinutes: rounded(median(errors)),
    inside: rounded(inside.length / answers.length),
    medianWidthMinutes: rounded(
      median(answers.map(({ from, to }) => to - from)),
    ),
  };
}
