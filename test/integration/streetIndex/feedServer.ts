// A loopback server with the register's two-level ATOM feed and one archive.

import { once } from 'node:events';
import { createServer } from 'node:http';
import { FIXTURE_NAME, FIXTURE_ZIP } from '../../unit/streetIndex/registerFixture';

export const ARCHIVE_PATH = `/${FIXTURE_NAME}.zip`;

export function createFeed(entries) {
  return `<?xml version="1.0"?><feed xmlns="http://www.w3.org/2005/Atom">${entries}</feed>`;
}

/** A test replaces an item of `routes` with a body, or with a function that takes the response. */
export async function startFeedServer() {
  const routes = {
    '/feed.xml': createFeed(`
      <entry><title>Okoř [571334]</title><link rel="alternate" href="/okor.xml"/></entry>
      <entry>
        <title type="text">Praha [554782]</title>
        <link rel="describedby" href="/metadata.xml"/>
        <link rel="alternate" href="/praha.xml"/>
      </entry>`),
    '/praha.xml': createFeed(`
      <entry><link href="${ARCHIVE_PATH}"/></entry>
      <entry><link href="/20260831_OB_554782_ADR.csv.zip"/></entry>`),
    [ARCHIVE_PATH]: FIXTURE_ZIP,
  };
  const server = createServer((request, response) => {
    const route = routes[request.url];
    if (typeof route === 'function') {
      route(response);
    } else {
      response.writeHead(route === undefined ? 404 : 200).end(route);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    routes,
    feedUrl: `http://127.0.0.1:${server.address().port}/feed.xml`,
    async stop() {
      server.closeAllConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
