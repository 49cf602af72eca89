import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import familyPlan from '../../../dev/plans/family-colorado.json';
import { buildPlan, buildProfile } from '../../../test/builders';
import { markGenerated } from '../../../test/generatedPlans';
import { updateDocument } from '../../../test/planEdits';
import {
  createTestContext,
  flushUpdates,
  launchApp,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { billing as productionBilling } from '../../services/billing';

const listRouteNames = () => navigationRef.getRootState().routes.map(({ name }) => name);
const pressUnlock = () => pressButton('Unlock for $39.99');

/** `prepareContext(context)` runs before the app starts. */
async function openFinancialPoa({ plan, prepareContext } = {}) {
  const context = await createTestContext({ plan });
  prepareContext?.(context);
  await launchApp(context);
  await openTab('Documents');
  await pressButton(/^Financial Power of Attorney/);
  return context;
}

it('shows the Paywall without an entitlement, and the wizard after a sandbox purchase', async () => {
  await openFinancialPoa();
  expect(screen.getByRole('heading', { name: 'Complete your plan' })).toBeOnTheScreen();

  await pressUnlock();

  expect(listRouteNames()).toEqual(['Tabs', 'Wizard']);
  expect(navigationRef.getCurrentRoute().params).toEqual({ type: 'poa_financial' });
});

it.each([
  ['cancel', 'Purchase cancelled'],
  ['refuse', 'The purchase didn’t go through'],
])('stays locked with a message when the store outcome is %s', async (outcome, message) => {
  const { account, services } = await openFinancialPoa();
  services.billing.chooseOutcome.mockResolvedValue(outcome);

  await pressUnlock();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(account.entitlements).toEqual([]);
});

it('finishes an offline purchase on reconnecting', async () => {
  const { server, services } = await openFinancialPoa();
  server.isReachable = false;
  await pressUnlock();
  expect(screen.getByText('Your purchase is safe')).toBeOnTheScreen();

  server.isReachable = true;
  act(() => services.network.emitChange());
  await flushUpdates();

  expect(listRouteNames()).toEqual(['Tabs', 'Wizard']);
});

it('opens the wizard after restoring an earlier purchase', async () => {
  const { services } = await openFinancialPoa();
  await services.billing.purchase('complete_plan');

  await pressButton('Restore purchases');

  expect(listRouteNames()).toEqual(['Tabs', 'Wizard']);
});

it('says when there is no purchase to restore', async () => {
  await openFinancialPoa();

  await pressButton('Restore purchases');

  expect(screen.getByRole('alert')).toHaveTextContent(/^We found no purchase to restore/);
});

it('keeps a generated power readable and locks its answers after an offline expiry', async () => {
  const { server, services } = await openFinancialPoa({
    plan: markGenerated(familyPlan, 'poa_financial'),
    prepareContext({ account }) {
      const expiresAt = '2027-01-09T18:01:00.000Z';
      account.entitlements = [{ productId: 'complete_plan', active: true, expiresAt }];
    },
  });
  server.isReachable = false;
  services.clock.advanceTime(60_000);

  await pressButton('Edit answers');
  expect(screen.getByText('Your purchase has expired')).toBeOnTheScreen();
  await pressButton('Close');

  expect(screen.getByLabelText('Pages of Financial Power of Attorney')).toBeOnTheScreen();
});

it('keeps a saved draft readable without an entitlement', async () => {
  await openFinancialPoa({ plan: familyPlan });

  await pressButton('Read your saved answers');

  expect(screen.getByText(/^David/)).toBeOnTheScreen();
});

it("renders a sample for the planner's state", async () => {
  const { services } = await openFinancialPoa();

  await pressButton('Financial Power of Attorney');

  expect(screen.getByLabelText('Pages of Financial Power of Attorney')).toBeOnTheScreen();
  expect(services.print.printedHtml.join('')).toMatch(/Alex Sample.*Colorado/s);
});

it('links the free official text where the state prescribes the wording', async () => {
  await openFinancialPoa({ plan: buildPlan({ profile: buildProfile({ region: 'NY' }) }) });

  await pressControl('link', 'Open the free official text');

  expect(screen.getByText('In New York you get an official form guide')).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('nysenate.gov'));
});

it("names another document's official form guide above the offers", async () => {
  await openFinancialPoa({ plan: buildPlan({ profile: buildProfile({ region: 'TX' }) }) });

  expect(
    screen.getByText(
      'In Texas, the Health Care Power of Attorney is a guide to the free official form.',
    ),
  ).toBeOnTheScreen();
});

it('says that purchases are unavailable with the production Billing', async () => {
  await openFinancialPoa({
    prepareContext: ({ services }) => (services.billing = productionBilling),
  });

  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Unlock/ })).toBeNull();
});

it('shows the price on Retry after the store was unreachable', async () => {
  const { services } = await openFinancialPoa({
    prepareContext: (context) =>
      jest.spyOn(context.services.billing, 'getProducts').mockRejectedValue(new Error('Timeout')),
  });
  services.billing.getProducts.mockRestore();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Unlock for $39.99' })).toBeEnabled();
});

it('continues to Review after a purchase that Edit answers led to', async () => {
  const plan = updateDocument(familyPlan, 'poa_financial', { currentStepId: 'agent' });
  await openFinancialPoa({ plan: markGenerated(plan, 'poa_financial') });
  await pressButton('Edit answers');

  await pressUnlock();

  expect(screen.getByRole('heading', { name: 'Here’s what it says' })).toBeOnTheScreen();
});
