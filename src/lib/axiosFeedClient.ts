import axios from 'axios';
import { DOWNLOAD_LIMIT_MS } from '../config/limits';
import type { FeedClient } from './feedClient';

export function createAxiosFeedClient(url: string): FeedClient {
  return {
    async fetchFeed(signal) {
      const response = await axios.get<string>(url, {
        signal,
        // Android stops the caller's own timer while the app is paused.
        timeout: DOWNLOAD_LIMIT_MS,
        // A cookie would be an identifier.
        withCredentials: false,
        // A cached copy would be stamped with the present time.
        headers: { 'Cache-Control': 'no-cache, no-store' },
        // As JSON, axios would hand back a broken body with no error.
        responseType: 'text',
      });
      return response.data;
    },
  };
}
