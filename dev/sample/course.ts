import type { Category } from '../../src/types/results';
import type { Sex } from './names';

export interface RoutePlan {
  id: string;
  name: string;
  /** Each checkpoint, with the minutes that a middling team needs to reach it. */
  legs: [name: string, minutes: number][];
}

/** About 100 km. */
export const LONG_ROUTE: RoutePlan = {
  id: 'long',
  name: 'Long route',
  legs: [
    ['Javorový', 85],
    ['Řeka', 45],
    ['Ropice', 70],
    ['Morávka', 75],
    ['Travný', 80],
    ['Krásná', 50],
    ['Lysá hora', 100],
    ['Ostravice', 80],
    ['Smrk', 110],
    ['Čeladná', 80],
    ['Čertův mlýn', 105],
    ['Pustevny', 45],
    ['Radhošť', 90],
    ['Velký Javorník', 120],
    ['Frenštát', 65],
  ],
};

export const MIDDLE_ROUTE: RoutePlan = {
  id: 'middle',
  name: 'Middle route',
  legs: LONG_ROUTE.legs.slice(6),
};

export const SHORT_ROUTE: RoutePlan = {
  id: 'short',
  name: 'Short route',
  legs: LONG_ROUTE.legs.slice(10),
};

export interface CategoryPlan extends Category {
  members: Sex[];
}

function category(id: string, name: string, ...members: Sex[]): CategoryPlan {
  const sameSex = members[0] === 'man' ? 'men' : 'women';
  const group = new Set(members).size > 1 ? 'mixed' : sameSex;
  return { id, name, group, members };
}

export const CATEGORIES = [
  category('m2', 'Men pairs', 'man', 'man'),
  category('w2', 'Women pairs', 'woman', 'woman'),
  category('x2', 'Mixed pairs', 'woman', 'man'),
  category('m2v', 'Men pairs 45+', 'man', 'man'),
  category('x2v', 'Mixed pairs 45+', 'woman', 'man'),
  category('m1', 'Men solo', 'man'),
  category('w1', 'Women solo', 'woman'),
  category('m1v', 'Men solo 45+', 'man'),
  category('w1v', 'Women solo 45+', 'woman'),
  category('m3', 'Men trios', 'man', 'man', 'man'),
  category('w3', 'Women trios', 'woman', 'woman', 'woman'),
  category('x3', 'Mixed trios', 'woman', 'man', 'man'),
];
