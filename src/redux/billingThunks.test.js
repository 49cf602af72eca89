import { buildPlan } from '../../test/builders';
import { createStoreDevice } from '../../test/storeDevice';
import { selectEntitlementStatus, selectHasPendingPurchase } from './billingSlice';
import { purchaseProduct, refreshBilling, restorePurchases } from './billingThunks';
import { endSession } from './sessionThunks';

jest.useFakeTimers();

let device;

beforeEach(async () => {
  device = await createStoreDevice(buildPlan());
});

async function getRefreshedStatus() {
  await device.runThunk(refreshBilling());
  return device.runSelector(selectEntitlementStatus);
}

describe('a purchase whose receipt could not reach the server', () => {
  beforeEach(async () => {
    device.server.isReachable = false;
    await expect(device.runThunk(purchaseProduct())).rejects.toMatchObject({ code: 'unreachable' });
    device.server.isReachable = true;
  });

  it('is redeemed after a restart', async () => {
    await device.restartApp();

    expect(await getRefreshedStatus()).toBe('active');
  });

  it('is redeemed after the purchaser signs out and in', async () => {
    await device.runThunk(endSession({ shouldDeleteData: true }));
    await device.signIn();

    expect(await getRefreshedStatus()).toBe('active');
  });

  it('is not redeemed for another user', async () => {
    await device.runThunk(endSession({ shouldDeleteData: true }));
    await device.signIn('david@example.com');

    expect(await getRefreshedStatus()).toBe('none');
  });
});

it('redeems a purchase when the app was killed before the store answered', async () => {
  const { billing } = device.services;
  const { purchase } = billing;
  billing.purchase = (productId) => purchase(productId).then(() => new Promise(() => {}));
  await device.runThunk((dispatch) => {
    dispatch(purchaseProduct());
  });

  await device.restartApp();

  expect(await getRefreshedStatus()).toBe('active');
});

it('stops retrying a receipt that the server rejects', async () => {
  device.services.billing.purchase = async () => ({ status: 'purchased', receipt: 'invalid' });

  await expect(device.runThunk(purchaseProduct())).rejects.toMatchObject({
    code: 'receipt_rejected',
  });
  expect(device.runSelector(selectHasPendingPurchase)).toBe(false);
});

describe('an entitlement that lasts one minute', () => {
  beforeEach(async () => {
    device.chooseOutcome.mockResolvedValue('grantExpiring');
    await device.runThunk(purchaseProduct());
  });

  it('is active after an offline restart', async () => {
    device.server.isReachable = false;
    await device.restartApp();

    expect(await getRefreshedStatus()).toBe('active');
  });

  it('expires offline', async () => {
    device.server.isReachable = false;
    device.services.clock.advanceTime(60_000);

    expect(await getRefreshedStatus()).toBe('expired');
  });

  it('is not renewed by a restore', async () => {
    device.services.clock.advanceTime(60_000);

    expect(await device.runThunk(restorePurchases())).toBe('expired');
  });
});
