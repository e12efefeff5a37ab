import { once } from 'node:events';
import { createServer } from 'node:http';

/** An organiser's server on loopback. Set `answer` to change what it does. */
export async function startFeedServer(answer) {
  const http = createServer((request, response) => {
    // Only a browser needs these, and asks for them first.
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Cache-Control');
    if (request.method === 'OPTIONS') {
      response.end();
    } else {
      server.requests.push(request);
      server.answer(response, request);
    }
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');

  const server = {
    answer,
    requests: [],
    url: `http://127.0.0.1:${http.address().port}/feed.json`,
    nextRequest: () => once(http, 'request'),
    stop: () => http.close().closeAllConnections(),
  };
  return server;
}

export const serving = feed => response => response.end(JSON.stringify(feed));
