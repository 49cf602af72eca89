import { PRODUCT_ID } from '../src/redux/billingSlice';

const STORAGE_KEY = 'sandboxStore:purchases';
const SHORT_VALIDITY_MS = 60_000;

/** What each dev entry shows in place of the store's payment sheet. */
export const SANDBOX_PROMPT = {
  title: 'Sandbox store',
  message: 'No money is charged. Choose what the store answers.',
  choices: [
    { outcome: 'grant', label: 'Grant' },
    { outcome: 'grantExpiring', label: 'Grant for one minute' },
    { outcome: 'refuse', label: 'Refuse' },
    { outcome: 'cancel', label: 'Cancel' },
  ],
};

/**
 * A Billing whose receipts the dev server accepts. `chooseOutcome()` resolves to an outcome of
 * SANDBOX_PROMPT for each purchase. As in a store, purchases outlive a restart and a sign-out.
 */
export function createFakeBilling({ asyncStorage, clock }, chooseOutcome) {
  async function listPurchases() {
    const [[, json]] = await asyncStorage.multiGet([STORAGE_KEY]);
    return JSON.parse(json) ?? [];
  }

  return {
    getProducts: async () => [{ productId: PRODUCT_ID, price: '$39.99' }],

    async purchase(productId) {
      const outcome = await chooseOutcome();
      if (outcome === 'cancel') return { status: 'cancelled' };
      if (outcome === 'refuse') throw new Error(`Sandbox store refused productId=${productId}`);

      const expiresAt = new Date(clock.getTime() + SHORT_VALIDITY_MS).toISOString();
      const receipt = outcome === 'grantExpiring' ? `sandbox:${expiresAt}` : 'sandbox';
      await asyncStorage.multiSet([[STORAGE_KEY, JSON.stringify([{ productId, receipt }])]]);
      return { status: 'purchased', receipt };
    },

    restore: listPurchases,
    getEntitlements: listPurchases,
  };
}
