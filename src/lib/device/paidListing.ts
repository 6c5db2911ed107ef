import type { Entitlement } from '../services';

/** The app is a paid listing: the app store charges before the download, so every copy is unlocked. */
export const paidListingEntitlement: Entitlement = {
  isUnlocked: async () => true,
  purchase: async () => ({ isUnlocked: true }),
};
