import { NO_ENTITLEMENT } from '@/domain/billing/entitlement';
import { createAccountStore } from './accountStore';

/** The last known entitlement, cached so that the app works offline. */
export const useEntitlementStore = createAccountStore('entitlement', () => ({
  entitlement: NO_ENTITLEMENT,
}));
