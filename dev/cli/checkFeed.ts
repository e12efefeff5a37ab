import { readFeed } from '../../src/lib/readFeed';
import { buildResults } from '../../src/utils/buildResults';
import { runOnFeedFile } from './feedFile';
import { feedWarnings } from './feedWarnings';
import { oneLine } from './oneLine';
import { resultsTable } from './resultsTable';

runOnFeedFile('check-feed', text => {
  const feed = readFeed(text);
  console.log(resultsTable(buildResults(feed)).join('\n'));
  for (const warning of feedWarnings(feed)) {
    console.error(`warning: ${oneLine(warning)}`);
  }
});
