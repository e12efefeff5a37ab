// The real axios client against a server on loopback. Only the clock is fake.
import { setTimeout as sleepInRealTime } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import axios from 'axios';
import { createAxiosFeedClient } from '../../src/lib/axiosFeedClient';
import { selectFailure, selectListItems } from '../../src/store/selectors';
import { download } from '../../src/store/thunks/download';
import { feed, finisher } from '../support/builders';
import { serving, startFeedServer } from '../support/feedServer';
import { dataIn, inUse, startStore } from '../support/phone';

const newFeed = feed(finisher('Hének'));

let server, phone, store;
beforeEach(async () => {
  server = await startFeedServer(serving(newFeed));
  ({ phone, store } = await inUse(feed(finisher('A'))));
  phone.fetchFeed = createAxiosFeedClient(server.url).fetchFeed;
});
afterEach(() => server.stop());

const refresh = () => store.dispatch(download('pull'));

async function expectFailure(kind, attempt) {
  const before = dataIn(store);
  await attempt();

  expect(selectFailure(store.getState()).kind).toBe(kind);
  expect(dataIn(store)).toEqual(before);
  expect(dataIn(await startStore(phone))).toEqual(before);
}

const status = code => response => serving(newFeed)(response.writeHead(code));

function dropping(response) {
  response.writeHead(200, { 'Content-Length': 5000 });
  response.write('{"races":', () => response.destroy());
}

test.each([
  ['404', 'unreachable', status(404)],
  ['500', 'unreachable', status(500)],
  ['a connection that drops mid-body', 'unreachable', dropping],
  ['a file cut short', 'damaged', response => response.end('{"races":')],
  ['a sign-in page', 'damaged', response => response.end('<html>Sign in')],
  ['an empty body', 'damaged', response => response.end()],
  ['a huge body', 'tooLarge', response => response.end(' '.repeat(25_000_001))],
])('%s ends as %s, and loses nothing', async (_, kind, answer) => {
  server.answer = answer;

  await expectFailure(kind, refresh);
});

async function sendOneByte(response) {
  await new Promise(sent => response.write(' ', sent));
  await sleepInRealTime(10);
}

test.each([
  ['silence', () => {}],
  ['a trickle', sendOneByte],
])('%s is given up after 20 s, and loses nothing', async (_, eachSecond) => {
  server.answer = () => {};

  await expectFailure('unreachable', async () => {
    const downloading = refresh();
    const [, response] = await server.nextRequest();
    for (let second = 0; second < 20; second++) {
      expect(store.getState().download.running).toBe('pull');
      await eachSecond(response);
      await jest.advanceTimersByTimeAsync(1000);
    }
    await downloading;
  });
});

function redirecting(response) {
  server.answer = serving(newFeed);
  response.writeHead(302, { Location: '/moved.json' }).end();
}

function gzipping(response) {
  response.writeHead(200, { 'Content-Encoding': 'gzip' });
  response.end(gzipSync(JSON.stringify(newFeed)));
}

function mislabelling(response) {
  serving(newFeed)(response.writeHead(200, { 'Content-Type': 'text/html' }));
}

test.each([
  ['a redirect', redirecting],
  ['gzip', gzipping],
  ['a wrong Content-Type', mislabelling],
])('the feed arrives through %s', async (_, answer) => {
  server.answer = answer;
  await refresh();

  expect(selectListItems(store.getState()).at(-1).name).toBe('Hének');
});

test('the request refuses a cached copy', async () => {
  await refresh();

  expect(server.requests[0].headers['cache-control']).toBe(
    'no-cache, no-store',
  );
});

// Only a phone has a cookie jar, so here we can see only the setting.
test('the request takes and sends no cookies', async () => {
  const get = jest.spyOn(axios, 'get');
  await refresh();

  expect(get.mock.lastCall[1].withCredentials).toBe(false);
});
