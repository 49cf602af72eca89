import { createSlice } from '@reduxjs/toolkit';

import { selectEntitlements, selectUser } from './accountSlice';

/** The one product, which unlocks every document type but the will. */
export const PRODUCT_ID = 'complete_plan';

export const billingSlice = createSlice({
  name: 'billing',
  // productStatus: loading, available, unavailable or failed.
  // expiryCheckTime: the epoch milliseconds that an entitlement's `expiresAt` is compared with.
  initialState: { productStatus: 'loading', price: null, expiryCheckTime: 0 },
  reducers: {
    productLoaded(state, { payload: product }) {
      state.productStatus = product ? 'available' : 'unavailable';
      state.price = product?.price ?? null;
    },
    productLoadFailed(state) {
      state.productStatus = 'failed';
    },
    expiryChecked(state, { payload: time }) {
      state.expiryCheckTime = time;
    },
  },
  selectors: {
    selectProductStatus: (state) => state.productStatus,
    selectPrice: (state) => state.price,
    selectArePurchasesAvailable: (state) => state.price !== null,
  },
});

export const { productLoaded, productLoadFailed, expiryChecked } = billingSlice.actions;
export const { selectProductStatus, selectPrice, selectArePurchasesAvailable } =
  billingSlice.selectors;

/** Returns none, active or expired. The cached `active` flag alone would never expire offline. */
export function selectEntitlementStatus(state) {
  const entitlement = selectEntitlements(state).find(({ productId }) => productId === PRODUCT_ID);
  if (!entitlement) return 'none';
  const { active, expiresAt } = entitlement;
  const isPastExpiry = expiresAt && Date.parse(expiresAt) <= state.billing.expiryCheckTime;
  return active && !isPastExpiry ? 'active' : 'expired';
}

/** Whether this user started a purchase whose outcome the server has not recorded. */
export function selectHasPendingPurchase(state) {
  const { purchaserId } = state.device;
  return Boolean(purchaserId) && purchaserId === selectUser(state)?.id;
}
