import { createDeviceStorage } from '../sync/jsonStorage';
import {
  expiryChecked,
  PRODUCT_ID,
  productLoaded,
  productLoadFailed,
  selectEntitlementStatus,
  selectHasPendingPurchase,
} from './billingSlice';
import { deviceChanged } from './deviceSlice';
import { callApi, requestSync } from './sessionThunks';

export function checkEntitlementExpiry() {
  return (dispatch, getState, { services }) => {
    dispatch(expiryChecked(services.clock.getTime()));
  };
}

export function loadProduct() {
  return async (dispatch, getState, { services }) => {
    try {
      const products = await services.billing.getProducts();
      dispatch(productLoaded(products.find(({ productId }) => productId === PRODUCT_ID)));
    } catch {
      dispatch(productLoadFailed());
    }
  };
}

// The store keeps the receipt. `purchaserId` records whose it is until the server has answered,
// so that it outlives a restart or a sign-out and is never sent for another user.
function storePurchaserId({ asyncStorage }, purchaserId) {
  return createDeviceStorage(asyncStorage).writeValue('purchaserId', purchaserId);
}

function clearPendingPurchase() {
  return async (dispatch, getState, { services }) => {
    if (!selectHasPendingPurchase(getState())) return;
    dispatch(deviceChanged({ purchaserId: null }));
    await storePurchaserId(services, null);
  };
}

/** Sends each receipt of `purchases` to the server, whose answer settles a pending purchase. */
function redeemPurchases(purchases) {
  return async (dispatch, getState, { syncSession }) => {
    try {
      for (const purchase of purchases) {
        const { entitlements } = await dispatch(callApi((api) => api.postEntitlement(purchase)));
        await syncSession.updateAccount({ entitlements });
      }
    } catch (error) {
      if (error.isRejection) await dispatch(clearPendingPurchase());
      // Sync retries with backoff, and its recovery refreshes billing.
      else dispatch(requestSync());
      throw error;
    }
    await dispatch(clearPendingPurchase());
  };
}

/** Resolves to purchased, cancelled or failed. Rejects when the server does not record it. */
export function purchaseProduct() {
  return async (dispatch, getState, { services, syncSession }) => {
    const purchaserId = syncSession.userId;
    await storePurchaserId(services, purchaserId);
    const { status, receipt } = await services.billing
      .purchase(PRODUCT_ID)
      .catch(() => ({ status: 'failed' }));
    // Not earlier: a refresh while the store's sheet is open would find no receipt and clear it.
    dispatch(deviceChanged({ purchaserId }));
    const purchases = status === 'purchased' ? [{ productId: PRODUCT_ID, receipt }] : [];
    await dispatch(redeemPurchases(purchases));
    return status;
  };
}

export function redeemPendingPurchase() {
  return async (dispatch, getState, { services }) => {
    if (!selectHasPendingPurchase(getState())) return;
    await dispatch(redeemPurchases(await services.billing.getEntitlements()));
  };
}

/** Resolves to the entitlement's status afterwards: none, active or expired. */
export function restorePurchases() {
  return async (dispatch, getState, { services }) => {
    await dispatch(redeemPurchases(await services.billing.restore()));
    dispatch(checkEntitlementExpiry());
    return selectEntitlementStatus(getState());
  };
}

/** Never rejects: a purchase that cannot be redeemed stays pending for the next call. */
export function refreshBilling() {
  return (dispatch) => {
    dispatch(checkEntitlementExpiry());
    return Promise.allSettled([dispatch(loadProduct()), dispatch(redeemPendingPurchase())]);
  };
}
