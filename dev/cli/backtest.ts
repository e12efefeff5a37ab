import { readFeed } from '../../src/lib/readFeed';
import { runOnFeedFile } from './feedFile';
import { replay, score } from './replay';

const CUTS = [0.25, 0.5, 0.75, 1];

runOnFeedFile('backtest', text => {
  const { races } = readFeed(text);
  const replays = races.flatMap(({ routes, categories }) =>
    routes.map(route => replay(route, categories, CUTS)),
  );
  const trialsByCut = CUTS.map((_, index) =>
    replays.flatMap(cuts => cuts[index]),
  );
  if (trialsByCut.flat().length === 0) {
    throw new Error('nothing to replay: the feed needs finishers with splits');
  }

  console.table(
    trialsByCut.map((trials, index) => ({
      cut: CUTS[index],
      teams: trials.length,
      ...score(trials),
    })),
  );
  console.log(JSON.stringify(score(trialsByCut.flat())));
});
