import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import compression from 'compression';
import serveFiles from 'serve-handler';

/** Keeps the HTTP cache from supplying a file that the service worker lacks. */
const NO_STORE_RULE = { source: '**', headers: [{ key: 'Cache-Control', value: 'no-store' }] };

/**
 * Serves `directory` as a single-page app on a free loopback port. With `isProduction`, responses are
 * compressed and may be cached.
 */
export async function startStaticServer(directory: string, { isProduction = false } = {}) {
  const compress = compression({ filter: () => isProduction });
  const serveRequest: RequestListener = (request, response) =>
    serveFiles(request, response, {
      public: directory,
      rewrites: [{ source: '**', destination: '/index.html' }],
      headers: isProduction ? [] : [NO_STORE_RULE],
    });
  const server = createServer((request, response) =>
    compress(request, response, () => serveRequest(request, response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
