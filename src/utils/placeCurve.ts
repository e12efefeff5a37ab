import type { Places } from './places';

/** Places as points from 0 to 1: x along the route, y from the best place down. */
export function placeCurve(places: Places) {
  const known = places.flatMap((place, index) =>
    place ? { place, index } : [],
  );
  const best = Math.min(...known.map(({ place }) => place));
  const worst = Math.max(...known.map(({ place }) => place));
  const points = known.map(({ place, index }) => ({
    place,
    index,
    x: index / (places.length - 1),
    y: best === worst ? 0.5 : (place - best) / (worst - best),
  }));
  return { points, best, worst };
}
