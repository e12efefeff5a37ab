import fc from 'fast-check';
import { goodTimes } from '../../src/utils/goodTimes';
import { legTimes } from '../../src/utils/legTimes';
import { normalise, searchTeams } from '../../src/utils/searchKey';
import { anyTeams, anyTimes } from '../support/arbitraries';
import {
  CHECKPOINTS,
  feed,
  person,
  ranked,
  resultsOf,
  team,
} from '../support/builders';

const FINISH = 3;
const GROUPS = { men: 'men', veterans: 'men', women: 'women' };

const shuffled = items =>
  fc.shuffledSubarray(items, { minLength: items.length });

test('each rank is one more than a naive count of faster teams', () => {
  fc.assert(
    fc.property(anyTeams, entered => {
      const timed = ranked(...entered).teams.filter(each => each.totalSeconds);
      for (const { ranks, totalSeconds, categoryId } of timed) {
        const faster = timed
          .filter(each => each.totalSeconds < totalSeconds)
          .map(each => each.categoryId);
        expect(ranks).toEqual({
          overall: 1 + faster.length,
          group:
            1 + faster.filter(id => GROUPS[id] === GROUPS[categoryId]).length,
          category: 1 + faster.filter(id => id === categoryId).length,
        });
      }
    }),
  );
});

test('the order of teams, members and checkpoints in the file changes no rank or time', () => {
  function ranksAndTimes(document) {
    const { checkpoints, teams } = resultsOf(document).races[0].routes[0];
    return [
      checkpoints,
      teams.map(each => [
        each.id,
        each.ranks,
        each.totalSeconds,
        each.lastSeen,
      ]),
    ];
  }

  fc.assert(
    fc.property(anyTeams, fc.gen(), (teams, pick) => {
      const reordered = feed(
        ...pick(shuffled, teams).map(each => ({
          ...each,
          members: pick(shuffled, each.members),
        })),
      );
      reordered.races[0].routes[0].checkpoints = pick(shuffled, CHECKPOINTS);

      expect(ranksAndTimes(reordered)).toEqual(ranksAndTimes(feed(...teams)));
    }),
  );
});

describe('whatever a member’s times,', () => {
  const legsOf = times =>
    legTimes({ times }, FINISH).splits.flatMap(split => split.leg ?? []);

  test('the legs add up to the last good time', () => {
    fc.assert(
      fc.property(anyTimes, times => {
        const lastGood =
          goodTimes(times, FINISH).findLast(time => time !== null) ?? 0;

        expect(legsOf(times).reduce((sum, leg) => sum + leg, 0)).toBe(lastGood);
      }),
    );
  });

  test('no leg is negative', () => {
    fc.assert(
      fc.property(anyTimes, times => {
        expect(legsOf(times).filter(leg => leg < 0)).toEqual([]);
      }),
    );
  });
});

test('every name is found by its own unaccented spelling', () => {
  const accented = 'áäąčćďéěęíľłňńóôöřŕšśťúůüýžźżČĎŁŇŘŠŤŽ';
  const plain = 'aaaccdeeeillnnooorrsstuuuyzzzcdlnrstz';
  const anyName = fc.string({
    unit: fc.constantFrom(...accented),
    minLength: 1,
  });

  fc.assert(
    fc.property(anyName, anyName, (first, last) => {
      const name = `${first} ${last}`;
      const typed = name.replace(
        /\S/g,
        letter => plain[accented.indexOf(letter)],
      );
      const { teams } = ranked(team('#', [person(name)]));

      expect(searchTeams(teams, normalise(typed))).toHaveLength(1);
    }),
  );
});
