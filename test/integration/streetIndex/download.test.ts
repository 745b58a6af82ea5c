// Downloading registers from a loopback feed server.

import { downloadRegisterSources } from '../../../scripts/street-index/downloadRegisters';
import { describeError } from '../../../scripts/street-index/errors';
import { FIXTURE_ZIP } from '../../unit/streetIndex/registerFixture';
import { ARCHIVE_PATH, createFeed, startFeedServer } from './feedServer';

let server;

beforeEach(async () => {
  server = await startFeedServer();
});

afterEach(() => server.stop());

function downloadSources(options = {}) {
  return downloadRegisterSources({
    feedUrl: server.feedUrl,
    municipalities: [{ code: 554782, name: 'Praha' }],
    reportProgress: () => {},
    ...options,
  });
}

function getErrorMessage(options = {}) {
  return downloadSources(options).then(() => 'no error', describeError);
}

function dropConnection(response) {
  response.writeHead(200, { 'Content-Length': 1000 }).write('PK', () => response.destroy());
}

test('downloads the newest archive of the municipality', async () => {
  const sources = await downloadSources();
  expect(sources.map(({ bytes }) => Uint8Array.from(bytes))).toEqual([FIXTURE_ZIP]);
});

test.each([
  ['an HTTP error', ARCHIVE_PATH, undefined, '.csv.zip: HTTP 404'],
  ['a dropped connection', ARCHIVE_PATH, dropConnection, '.csv.zip: terminated'],
  ['an HTML page', '/feed.xml', '<html>Maintenance</html>', 'feed.xml is not an ATOM feed'],
  ['a missing municipality', '/feed.xml', createFeed(''), 'links no feed for Praha [554782]'],
  ['a feed without an archive', '/praha.xml', createFeed(''), 'praha.xml links no ZIP archive'],
])('names %s', async (_, path, route, expectedMessage) => {
  server.routes[path] = route;
  expect(await getErrorMessage()).toContain(expectedMessage);
});

test('names a timeout', async () => {
  server.routes['/feed.xml'] = () => {};
  expect(await getErrorMessage({ timeoutMs: 50 })).toMatch(/feed.xml: .*timeout/);
});

test('names a refused connection', async () => {
  await server.stop();
  expect(await getErrorMessage()).toContain('ECONNREFUSED');
});
