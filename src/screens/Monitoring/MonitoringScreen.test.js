import { screen } from '@testing-library/react-native';

import familyPlan from '../../../dev/plans/family-colorado.json';
import { buildBeneficiary } from '../../../test/builders';
import { buildNotifiablePlan, buildVerifier } from '../../../test/monitorBuilders';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  writeRemoteRecord,
} from '../../../test/renderApp';
import {
  createMonitorContext,
  renderMonitorHome,
  renderMonitoring,
} from '../../../test/renderMonitoring';
import { navigationRef } from '../../navigation/navigationRef';

const NEW_MONITOR = { state: 'off', nextDue: null, verifiers: [] };
const UNNOTIFIABLE_PEOPLE = { beneficiaries: [buildBeneficiary({ notifiable: false })] };

describe('while off', () => {
  it('turns on with a verifier from the plan and the chosen schedule', async () => {
    const { account } = await renderMonitoring(NEW_MONITOR);
    await pressButton(/^Choose a verifier/);
    await pressButton(/Ana Ruiz/);
    await pressButton('Save');
    await pressControl('radio', '60 days');
    await pressControl('radio', '7 days');

    await pressButton('Turn on monitoring');

    expect(account.monitor).toMatchObject({
      state: 'active',
      intervalDays: 60,
      graceDays: 7,
      verifiers: [{ name: 'Ana Ruiz', email: 'ana@example.com', phone: null }],
    });
    expect(screen.getByText(/sending Ana a short introduction/)).toBeOnTheScreen();
  });

  it('offers no child or charity as a verifier', async () => {
    await renderMonitoring(NEW_MONITOR, familyPlan);

    await pressButton(/^Choose a verifier/);

    const names = screen.getAllByText(/(Moreno|Ruiz|Bank)$/).map(({ props }) => props.children);
    expect(names).toEqual(['Ana Ruiz', 'Carmen Ruiz', 'David Moreno']);
  });

  it('names the missing prerequisite instead of turning on', async () => {
    await renderMonitoring(NEW_MONITOR);

    await pressButton('Turn on monitoring');

    expect(screen.getByText('Choose a verifier first.')).toBeOnTheScreen();
  });

  it('links an account without an address to its confirmation', async () => {
    const context = await createMonitorContext(NEW_MONITOR);
    context.account.user.email = null;
    await launchApp(context);
    await navigateTo('Monitoring');

    await pressButton(/^Confirm your e-mail/);

    expect(navigationRef.getCurrentRoute().name).toBe('AccountEmail');
  });

  it.each([
    ['BeneficiaryEdit', { beneficiaries: [], assets: [] }],
    ['AssetEdit', { assets: [] }],
    ['NoticePreviews', UNNOTIFIABLE_PEOPLE],
  ])('links a plan without a recipient to %s', async (routeName, planFields) => {
    await renderMonitoring(NEW_MONITOR, buildNotifiablePlan(planFields));

    await pressButton(/^Choose who is told/);

    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  });
});

describe('while running', () => {
  it('dates the request to the verifier in the timeline', async () => {
    await renderMonitoring();

    expect(screen.getByText('Feb 20')).toBeOnTheScreen();
    expect(screen.getByText('We ask Carmen.')).toBeOnTheScreen();
  });

  it.each(['active', 'checkin_due', 'grace', 'awaiting_confirmation'])(
    'starts a new interval after a check-in in the state %s',
    async (state) => {
      await renderMonitoring({ state });

      await pressButton("I'm OK");

      expect(screen.getByText('February 8')).toBeOnTheScreen();
    },
  );

  it('restores the interval when its save fails', async () => {
    const { server } = await renderMonitoring();
    server.isReachable = false;

    await pressControl('radio', '90 days');

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  });

  it("keeps a verifier's typed details when the save fails", async () => {
    const { server } = await renderMonitoring();
    await pressButton(/Carmen Diaz/);
    await fillField('E-mail', 'new@example.com');
    server.isReachable = false;

    await pressButton('Save');

    expect(screen.getByText(/^We can’t reach Heirwell/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('new@example.com');
  });

  it('opens an unreachable verifier from the warning, for removal', async () => {
    const ben = {
      id: 'ben',
      name: 'Ben Cole',
      email: 'ben@example.com',
      introductionStatus: 'failed',
    };
    const { account } = await renderMonitoring({
      verifiers: [buildVerifier({ id: 'carmen' }), buildVerifier(ben)],
    });

    await pressButton(/^We can’t reach Ben/);
    await pressButton('Remove verifier');

    expect(account.monitor.verifiers).toMatchObject([{ name: 'Carmen Diaz' }]);
  });

  it('sends a failed introduction again', async () => {
    await renderMonitoring({
      verifiers: [buildVerifier({ id: 'carmen', introductionStatus: 'failed' })],
    });
    await pressButton(/^We can’t reach Carmen/);

    await pressButton('Save and send again');

    expect(screen.getByText('Introduction on its way')).toBeOnTheScreen();
  });

  it.each([
    ['Turn off', 'off'],
    ['Keep it on', 'active'],
  ])('answers "%s" in the confirmation with the state %s', async (answer, expectedState) => {
    const { account } = await renderMonitoring();
    await pressControl('switch', 'Monitoring');

    await pressButton(answer);

    expect(account.monitor.state).toBe(expectedState);
  });
});

it('cancels the unsent notices of a triggered monitor', async () => {
  const triggeredAt = '2027-01-08T18:00:00.000Z';
  await renderMonitoring({
    state: 'triggered',
    triggeredAt,
    confirmedBy: 'Carmen Diaz',
    notificationLog: [
      { id: '1', beneficiaryName: 'Ana Ruiz', channel: 'sms', status: 'sent', sentAt: triggeredAt },
      { id: '2', beneficiaryName: 'Ben Cole', channel: 'email', status: 'queued', sentAt: null },
    ],
  });

  await pressButton('Cancel the unsent message');
  await pressButton('Don’t send');

  expect(screen.getByText('Told by text on Jan 8')).toBeOnTheScreen();
  expect(screen.getByText('Canceled, never sent')).toBeOnTheScreen();
});

describe('notice previews', () => {
  it('replaces the reason for an exclusion once it is fixed', async () => {
    const context = await renderMonitorHome({}, buildNotifiablePlan(UNNOTIFIABLE_PEOPLE));
    await pressButton(/^Nobody would be told/);
    expect(screen.getByText('“May be notified” is off')).toBeOnTheScreen();

    await writeRemoteRecord(context, 'beneficiary', buildBeneficiary());

    expect(screen.getByText('By e-mail · 1 asset')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const { server } = await renderMonitoring();
    server.isReachable = false;
    await pressButton(/^See what each person gets/);
    server.isReachable = true;

    await pressButton('Retry');
    await pressButton(/Ana Ruiz/);

    expect(screen.getByText('House: 50%')).toBeOnTheScreen();
  });
});
