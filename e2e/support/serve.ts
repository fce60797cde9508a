import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves a folder on a free port for as long as `use` runs. It gets the origin, and a way to stop early. */
export async function serve(folder, use) {
  const server = createServer(sirv(folder, { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const stop = () => server.close().closeAllConnections();
  try {
    await use(`http://127.0.0.1:${server.address().port}`, stop);
  } finally {
    stop();
  }
}
