export interface FeedClient {
  /** The feed's text. Rejects if it cannot be had, or once `signal` aborts. */
  fetchFeed(signal: AbortSignal): Promise<string>;
}
