#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

// The browser keeps takes by address, so the port stays the same unless another is asked for.
const DEFAULT_PORT = 8420;
const USAGE = `Usage: voice-reversal-recorder [--port N]

Serves the app on 127.0.0.1, at port ${DEFAULT_PORT} unless given. 0 picks a free port.`;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    const port = { type: 'string', short: 'p', default: process.env.PORT ?? String(DEFAULT_PORT) };
    return parseArgs({ options: { port, help: { type: 'boolean', short: 'h' } } }).values;
  } catch (error) {
    return fail(`${error.message}\n\n${USAGE}`);
  }
}

const { port, help } = readOptions();
const dist = fileURLToPath(new URL('../dist', import.meta.url));

if (help) {
  console.log(USAGE);
} else {
  if (!/^\d+$/.test(port) || Number(port) > 65_535)
    fail(`The port must be a number from 0 to 65535, not "${port}".`);
  if (!existsSync(`${dist}/index.html`))
    fail('The app has not been built. Run `npm run build` first.');
  const setHeaders = (response) => response.setHeader('Cache-Control', 'no-cache');
  const server = createServer(sirv(dist, { etag: true, setHeaders }));
  server.on('error', (error) =>
    fail(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Choose another with --port.`
        : error.message,
    ),
  );
  server.listen(Number(port), '127.0.0.1', () =>
    console.log(`Voice Reversal Recorder is at http://127.0.0.1:${server.address().port}/`),
  );
}
