/** For the whole request, from the tap to the last byte. */
export const DOWNLOAD_LIMIT_MS = 20_000;

/** Parsing more than this could exhaust a cheap phone's memory. */
export const MAX_FEED_CHARACTERS = 25_000_000;

/** Android can write a value of over 2 MB, but never read it back. */
export const CHUNK_CHARACTERS = 250_000;

/** From this age at download, the header says when the feed was published. */
export const OLD_FEED_MS = 30 * 60_000;
