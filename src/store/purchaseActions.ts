import { selectSettings } from './selectors';
import type { ActionContext } from './state';

export type PurchaseActions = {
  checkEntitlement: () => Promise<void>;
  purchaseApp: () => Promise<void>;
};

type StoreAnswer = { isUnlocked: boolean; reason?: string };

const CHECK_TIMEOUT_MS = 8000;

export function createPurchaseActions({
  getState,
  setState,
  services,
  commitChanges,
}: ActionContext): PurchaseActions {
  /** If the app store fails, the last known answer stays in the settings. */
  async function applyAnswer(request: () => Promise<StoreAnswer>): Promise<void> {
    setState({ appStoreStatus: 'pending', purchaseRefusalReason: null });
    try {
      const { isUnlocked, reason } = await request();
      const settings = selectSettings(getState());
      if (settings.wasUnlocked !== isUnlocked)
        commitChanges({ settings: [{ ...settings, wasUnlocked: isUnlocked }] });
      setState({ appStoreStatus: 'answered', purchaseRefusalReason: reason ?? null });
    } catch {
      setState({ appStoreStatus: 'unreachable' });
    }
  }

  return {
    async checkEntitlement() {
      // A slow answer still applies when it arrives.
      const timeout = setTimeout(
        () => setState({ appStoreStatus: 'unreachable' }),
        CHECK_TIMEOUT_MS,
      );
      await applyAnswer(async () => ({ isUnlocked: await services.entitlement.isUnlocked() }));
      clearTimeout(timeout);
    },
    purchaseApp: () => applyAnswer(() => services.entitlement.purchase()),
  };
}
