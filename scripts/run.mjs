import { execSync } from 'node:child_process';
import { delimiter } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

// The command has already said what went wrong; a stack trace of this script would only bury it.
process.on('uncaughtException', (error) => {
  console.error(error.status ? error.message : error);
  process.exit(error.status ?? 1);
});

/** Runs a command in the project, with its own Node and tools first on the PATH. */
export function run(command, options = {}) {
  return execSync(command, {
    cwd: root,
    stdio: 'inherit',
    ...options,
    env: {
      ...process.env,
      PATH: `${root}node_modules/.bin${delimiter}${process.env.PATH}`,
      // Unattended, Expo would otherwise go online and download its debugger.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...options.env,
    },
  });
}

export function succeeds(command) {
  try {
    run(command, { stdio: 'ignore' });
    return true;
  } catch {
    return false;
  }
}
