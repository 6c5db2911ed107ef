import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT } from '../expo';

const PORT = 8097;
const START_TIMEOUT_MS = 120_000;

export const PREVIEW_URL = `http://localhost:${PORT}`;

async function isServerReady(): Promise<boolean> {
  return fetch(PREVIEW_URL).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Starts the dev entry point on loopback and returns the function that stops it. */
export async function startPreviewServer(): Promise<() => void> {
  const server = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--localhost', '--port', String(PORT)],
    {
      env: OFFLINE_ENVIRONMENT,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const stopServer = (): void => void server.kill();
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isServerReady())) {
    if (server.exitCode !== null || Date.now() > deadline) {
      stopServer();
      throw new Error(
        `The preview server did not answer on port ${PORT} within ${START_TIMEOUT_MS} ms.`,
      );
    }
    await sleep(500);
  }
  return stopServer;
}
