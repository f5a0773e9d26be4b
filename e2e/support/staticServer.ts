import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import compression from 'compression';
import serveFiles from 'serve-handler';

/** Serves `directory` as a single-page app on a free loopback port. */
export async function startStaticServer(directory: string, { isCompressed = false } = {}) {
  const compress = compression({ filter: () => isCompressed });
  const serveRequest: RequestListener = (request, response) =>
    serveFiles(request, response, {
      public: directory,
      rewrites: [{ source: '**', destination: '/index.html' }],
      // Without this, the HTTP cache could supply a file that the service worker lacks.
      headers: [{ source: '**', headers: [{ key: 'Cache-Control', value: 'no-store' }] }],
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
