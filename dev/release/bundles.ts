import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findFile, runExpo } from '../expo';

const MAX_BUNDLE_BYTES = 7_000_000;

/** Exports both Hermes bundles, and checks their size and that no module comes from dev/. */
export function checkBundles(outputDirectory: string): void {
  runExpo(
    [
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    '.',
  );
  for (const platform of ['ios', 'android']) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(findFile(directory, '.hbc.map'), 'utf8'),
    );
    const { size } = statSync(findFile(directory, '.hbc'));
    console.log(
      `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`,
    );

    assert.ok(
      sources.includes('/src/lib/device/paidListing.ts'),
      `The ${platform} source map does not list project paths as expected.`,
    );
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|tests)\//.test(source)),
      [],
      `The ${platform} bundle contains development modules.`,
    );
    assert.ok(
      size < MAX_BUNDLE_BYTES,
      `The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`,
    );
  }
}
