import type { DeviceLocale, Services } from '../../src/lib/services';
import { createFakeEntitlement } from './entitlement';
import { createMemoryFiles, type MemoryFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';

/** "de-DE" as a device reports it. */
export function createDeviceLocale(localeTag: string): DeviceLocale {
  const [languageCode = null, regionCode = null] = localeTag.split('-');
  return { languageCode, regionCode, measurementSystem: regionCode === 'US' ? 'us' : 'metric' };
}

/** Services that touch no device, for tests and benchmarks. */
export function createFakeServices(overrides: Partial<Services> = {}): Services & MemoryFiles {
  return {
    ...createMemoryFiles(),
    storage: createMemoryStorage(),
    entitlement: createFakeEntitlement('unlocked'),
    deviceLocales: [createDeviceLocale('en-GB')],
    shareFile: async () => undefined,
    pickFile: async () => null,
    copyText: async () => undefined,
    playHapticTick: () => undefined,
    ...overrides,
  };
}
