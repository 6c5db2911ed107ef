import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFile, runExpo } from '../expo';

function checkAndroidManifest(manifest: string): void {
  const declarations = [...manifest.matchAll(/<uses-permission [^>]*>/g)].map(([tag]) => tag);
  const requested = declarations
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /permission\.(\w+)/.exec(tag)?.[1]);
  assert.deepEqual(
    requested,
    ['VIBRATE'],
    'The Android manifest must request only VIBRATE, for the haptic tick.',
  );
  assert.ok(
    declarations.some((tag) => tag.includes('INTERNET')),
    'The Android manifest must remove INTERNET from merged libraries.',
  );
}

/** Generates the native projects in a temporary directory, and checks permissions, privacy and backup. */
export function checkNativeProjects(): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'dewcurve-'));
  try {
    for (const name of ['app.config.ts', 'package.json', 'assets'])
      cpSync(name, path.join(directory, name), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction');
    runExpo(['prebuild', '--no-install'], directory);

    const readGenerated = (suffix: string): string =>
      readFileSync(findFile(path.join(directory, 'ios'), suffix), 'utf8');
    checkAndroidManifest(
      readFileSync(path.join(directory, 'android/app/src/main/AndroidManifest.xml'), 'utf8'),
    );
    assert.match(
      readGenerated('PrivacyInfo.xcprivacy'),
      /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
    assert.match(
      readGenerated('Info.plist'),
      /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
    );
    console.log('Native projects: only VIBRATE is requested, no data is collected, backup is on');
  } finally {
    rmSync(directory, { recursive: true });
  }
}
