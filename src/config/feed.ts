/** Where the organiser publishes the results. A release refuses the example. */
export const FEED_URL = 'https://results.example.org/traverz.json';
