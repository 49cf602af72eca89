/**
 * @typedef {{productId: string, receipt: string}} Purchase
 *
 * @typedef {object} Billing
 * @property {() => Promise<{productId: string, price: string}[]>} getProducts What is for sale,
 *   with localized prices.
 * @property {(productId: string) => Promise<{status: 'purchased' | 'cancelled', receipt?: string}>}
 *   purchase Shows the store's payment sheet. Rejects when the store refuses.
 * @property {() => Promise<Purchase[]>} restore The store account's purchases. May ask the user to
 *   sign in to the store.
 * @property {() => Promise<Purchase[]>} getEntitlements The purchases that the store knows on this
 *   device. Never prompts.
 */

/**
 * No store's billing is connected, so nothing is for sale and the Paywall says so.
 *
 * @type {Billing}
 */
export const billing = {
  getProducts: async () => [],

  async purchase(productId) {
    throw new Error(`No store billing is connected to sell productId=${productId}`);
  },

  restore: async () => [],
  getEntitlements: async () => [],
};
