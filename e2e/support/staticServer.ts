import { once } from 'node:events';
import { createServer } from 'node:http';

import serveFiles from 'serve-handler';

/** Serves `directory` as a single-page app on a free loopback port. */
export async function startStaticServer(directory: string) {
  const server = createServer((request, response) =>
    serveFiles(request, response, {
      public: directory,
      rewrites: [{ source: '**', destination: '/index.html' }],
      // Without this, the HTTP cache could supply a file that the service worker lacks.
      headers: [{ source: '**', headers: [{ key: 'Cache-Control', value: 'no-store' }] }],
    }),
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
