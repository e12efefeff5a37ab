import type { FeedClient } from '../src/lib/feedClient';
import { hourAfter, sampleFeed } from './sample/sampleEvent';

/** What the server answers, given the version of the feed that the app holds. */
const ANSWERS = {
  normal: () => sampleFeed(),
  live: (heldVersion?: string) => sampleFeed(hourAfter(heldVersion)),
  slow: () => sampleFeed(),
  damaged: () => sampleFeed().slice(0, 5000),
  unreachable: () => {
    throw new Error('Network Error');
  },
  refusing: () => {
    throw new Error('Request failed with status code 503');
  },
};

export type Scenario = keyof typeof ANSWERS;
export const SCENARIOS = Object.keys(ANSWERS) as Scenario[];

const USUAL_DELAY_MS = 400;
/** Longer than the app waits. */
const SLOW_DELAY_MS = 60_000;

function wait(milliseconds: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, milliseconds);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('Aborted'));
    });
  });
}

export function createFakeFeedClient(
  scenario: Scenario,
  heldVersion: () => string | undefined,
): FeedClient {
  return {
    async fetchFeed(signal) {
      await wait(scenario === 'slow' ? SLOW_DELAY_MS : USUAL_DELAY_MS, signal);
      return ANSWERS[scenario](heldVersion());
    },
  };
}
