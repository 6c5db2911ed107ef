import type { Entitlement } from '../../src/lib/services';

export const ENTITLEMENT_MODES = ['unlocked', 'locked', 'refused', 'unreachable', 'slow'] as const;
export type EntitlementMode = (typeof ENTITLEMENT_MODES)[number];

/** An app store whose behavior follows `mode`, which may be changed later. */
export function createFakeEntitlement(
  initialMode: EntitlementMode,
): Entitlement & { mode: EntitlementMode } {
  async function connectToStore(): Promise<void> {
    if (entitlement.mode === 'unreachable')
      throw new Error('Fake app store: mode is "unreachable".');
    if (entitlement.mode === 'slow') await new Promise(() => undefined);
  }

  const entitlement: Entitlement & { mode: EntitlementMode } = {
    mode: initialMode,
    async isUnlocked() {
      await connectToStore();
      return entitlement.mode === 'unlocked';
    },
    async purchase() {
      await connectToStore();
      if (entitlement.mode === 'refused')
        return { isUnlocked: false, reason: 'The payment was declined.' };
      entitlement.mode = 'unlocked';
      return { isUnlocked: true };
    },
  };
  return entitlement;
}
