import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Expo without a network, telemetry, prompts or file watching. */
export const OFFLINE_ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function runExpo(expoArguments: string[], projectDirectory: string): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: projectDirectory,
    env: OFFLINE_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** The path of the one file below `directory` whose name ends with `suffix`. */
export function findFile(directory: string, suffix: string): string {
  const [match, ...others] = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(
    (name) => name.endsWith(suffix),
  );
  if (match === undefined || others.length > 0)
    throw new Error(`Expected exactly one file ending in "${suffix}" below ${directory}.`);
  return path.join(directory, match);
}
