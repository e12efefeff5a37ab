import { DOWNLOAD_LIMIT_MS } from '../../config/limits';
import { DownloadError, messageOf } from '../../lib/DownloadError';
import type { FeedClient } from '../../lib/feedClient';
import { readFeed } from '../../lib/readFeed';
import type { DownloadTrigger, Failure, Snapshot } from '../../types/download';
import { buildResults } from '../../utils/buildResults';
import { movesSince } from '../../utils/moves';
import type { AppThunk } from '../createStore';
import {
  downloadCancelled,
  downloadFailed,
  downloadStarted,
} from '../downloadSlice';
import { downloadSucceeded } from '../events';

/** The limit is ours because iOS times only silence, so a trickle never ends. */
async function fetchInTime(client: FeedClient, request: AbortController) {
  const timer = setTimeout(() => request.abort(), DOWNLOAD_LIMIT_MS);
  try {
    return await client.fetchFeed(request.signal);
  } catch (error) {
    const cause = request.signal.aborted ? 'timed out' : messageOf(error);
    throw new DownloadError('unreachable', cause);
  } finally {
    clearTimeout(timer);
  }
}

/** Reads, ranks and stores a feed. The screen changes only once the disk has. */
function saveFeed(text: string): AppThunk<Promise<Snapshot>> {
  return async (_, getState, { archive, now }) => {
    const results = buildResults(readFeed(text));
    const { snapshot: previous, pins } = getState();
    const snapshot = {
      results,
      lastDownloadAt: now().toISOString(),
      moves: movesSince(previous, results, pins.list),
    };
    await archive.replaceSnapshot(snapshot).catch(error => {
      throw new DownloadError('notSaved', messageOf(error));
    });
    return snapshot;
  };
}

function recordFailure(error: unknown): AppThunk {
  return async (dispatch, _, { archive }) => {
    const failure: Failure = {
      kind: error instanceof DownloadError ? error.kind : 'damaged',
      cause: messageOf(error),
    };
    dispatch(downloadFailed(failure));
    // The banner is up already; a disk too full for this note adds nothing.
    await archive.write('lastError', failure).catch(() => undefined);
  };
}

export function download(trigger: DownloadTrigger): AppThunk {
  return async (dispatch, getState, { feedClient, inFlight }) => {
    if (getState().download.running) {
      return;
    }
    const request = new AbortController();
    const isWanted = () => inFlight.download === request;
    inFlight.download = request;
    dispatch(downloadStarted(trigger));

    try {
      const text = await fetchInTime(feedClient, request);
      if (isWanted()) {
        dispatch(downloadSucceeded(await dispatch(saveFeed(text))));
      }
    } catch (error) {
      if (isWanted()) {
        await dispatch(recordFailure(error));
      }
    }
  };
}

/** Ends a download with no error. A write that has begun runs to its end. */
export function cancelDownload(): AppThunk<void> {
  return (dispatch, _, { inFlight }) => {
    inFlight.download?.abort();
    inFlight.download = undefined;
    dispatch(downloadCancelled());
  };
}
