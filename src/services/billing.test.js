import { billing } from './billing';

it.each(['getProducts', 'restore', 'getEntitlements'])(
  '%s resolves to an empty list',
  async (name) => {
    expect(await billing[name]()).toEqual([]);
  },
);

it('refuses a purchase', async () => {
  await expect(billing.purchase('complete_plan')).rejects.toThrow('No store billing');
});
