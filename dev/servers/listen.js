import { once } from 'node:events';
import { createServer } from 'node:http';

export const LOOPBACK_HOST = '127.0.0.1';

/** Serves `handler`, on a free port unless `port` is given. Returns `{url, close}`. */
export async function startHttpServer(handler, { port = 0, host = LOOPBACK_HOST } = {}) {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
