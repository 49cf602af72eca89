import familyPlan from '../../dev/plans/family-colorado.json';
import { buildAsset, buildBeneficiary, buildPlan } from '../../test/builders';
import {
  buildMonitorSettings,
  buildNotifiablePlan,
  buildVerifier,
} from '../../test/monitorBuilders';
import { createAccount, createEmailAddress } from '../support/accounts';
import { API_URL } from '../support/environment';
import { advanceClock, confirmDeath, openMonitoring } from '../support/monitoring';
import { fillField, pressButton } from '../support/test';
import { test } from './capture';

const LONG_NAME =
  'Maximiliana-Wilhelmina Ștefania O’Brien-Nguyễn de la Cruz y Fernández-Montgomery';

const pressRow = (page, name) => page.getByRole('button', { name }).click();
const waitForText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
const scrollToText = (page, text) =>
  page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());

/** Overrides fields of GET /monitor, for states that the dev server cannot produce. */
function overrideMonitor(page, getFields) {
  return page.route(`${API_URL}/monitor`, async (route) => {
    const response = await route.fetch();
    const monitor = await response.json();
    await route.fulfill({ response, json: { ...monitor, ...getFields(monitor) } });
  });
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('setup', async ({ page, captureScreen }) => {
  await openMonitoring(page, await createAccount(familyPlan));
  await captureScreen('monitoring-off');
  await pressRow(page, 'Choose a verifier');
  await captureScreen('monitoring-verifier-picker');
  await pressRow(page, 'Ana Ruiz');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a second verifier');
  await pressButton(page, 'Someone else');
  await fillField(page, 'E-mail', 'ana@example.com');
  await pressButton(page, 'Save');
  await captureScreen('monitoring-verifier-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await scrollToText(page, 'Your verifier');
  await captureScreen('monitoring-setup');
  await pressButton(page, 'Turn on monitoring');
  await pressButton(page, 'Deny');
  await waitForText(page, 'Monitoring is on');
  await captureScreen('monitoring-enabled-dialog');
  await pressButton(page, 'I’ll ask them');
  await captureScreen('monitoring-permission-denied');
  await page.getByRole('switch', { name: 'Monitoring' }).click();
  await captureScreen('monitoring-disable-dialog');
});

test('states', async ({ page, secondPage, captureScreen }) => {
  const account = await createAccount(familyPlan);
  const verifiers = [
    buildVerifier({ name: 'Ana Ruiz', email: createEmailAddress('ana') }),
    buildVerifier({ name: 'Carmen Ruiz', email: null, phone: '+12025550142' }),
  ];
  await account.api.putMonitor(buildMonitorSettings({ verifiers }));
  await advanceClock(page, 3);
  await openMonitoring(page, account);
  // An unregistered device gets no push, whose stand-in would cover the screen.
  await page.route(`${API_URL}/devices/*`, (route) => route.abort());
  await pressRow(page, 'Notifications are off');
  await pressButton(page, 'Allow');
  await captureScreen('monitoring-active');
  await scrollToText(page, 'Your verifiers');
  await captureScreen('monitoring-active-scrolled');
  await pressRow(page, 'Carmen Ruiz');
  await captureScreen('monitoring-verifier-edit');
  await pressButton(page, 'Close');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -3000);

  for (const [name, dayCount, badge] of [
    ['due', 27, 'Check-in due'],
    ['grace', 1, 'Are you OK?'],
    ['awaiting', 14, 'Awaiting confirmation'],
  ]) {
    await advanceClock(page, dayCount);
    await waitForText(page, badge);
    await captureScreen(`monitoring-${name}`);
  }

  const statuses = ['sent', 'queued', 'failed', 'cancelled'];
  await overrideMonitor(page, ({ currentTime }) => ({
    notificationLog: statuses.map((status, index) => {
      const { id, fullName } = familyPlan.beneficiaries[index];
      const delivery = { status, channel: 'email', sentAt: currentTime };
      return { id, beneficiaryId: id, beneficiaryName: fullName, ...delivery };
    }),
  }));
  await confirmDeath(secondPage, verifiers[0].email);
  await waitForText(page, 'Who was told');
  await captureScreen('monitoring-triggered');
  await pressButton(page, 'Cancel 2 unsent messages');
  await captureScreen('monitoring-cancel-dialog');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Go back');
  await captureScreen('monitoring-home-triggered');
});

test('warnings, long names and offline', async ({ page, captureScreen }) => {
  const account = await createAccount(
    buildNotifiablePlan({ beneficiaries: [buildBeneficiary({ fullName: LONG_NAME })] }),
  );
  await account.api.putMonitor(
    buildMonitorSettings({ verifiers: [buildVerifier({ name: LONG_NAME })] }),
  );
  await advanceClock(page, 30);
  await overrideMonitor(page, ({ verifiers: [verifier] }) => ({
    missingPrerequisites: ['beneficiary'],
    verifiers: [{ ...verifier, introductionStatus: 'failed' }],
  }));
  await openMonitoring(page, account);
  await pressRow(page, /^We can’t reach/);
  await captureScreen('monitoring-verifier-resend');
  await pressButton(page, 'Close');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await pressButton(page, "I'm OK");
  await waitForText(page, 'Last updated');
  await captureScreen('monitoring-offline');
  await scrollToText(page, 'If we don’t hear from you');
  await captureScreen('monitoring-long-names');
  await pressRow(page, 'See what each person gets');
  await captureScreen('monitoring-load-failed');
  await page.route(`${API_URL}/monitor/notices`, () => {});
  await pressButton(page, 'Retry');
  await captureScreen('monitoring-loading');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Go back');
  await captureScreen('monitoring-home-due');
});

test('prerequisites and previews', async ({ page, captureScreen }) => {
  await overrideMonitor(page, () => ({
    missingPrerequisites: ['email', 'verifier', 'beneficiary'],
  }));
  await openMonitoring(page, await createAccount(familyPlan));
  await captureScreen('monitoring-prerequisites');
  await pressRow(page, 'Choose who is told');
  await waitForText(page, 'Wouldn’t be told');
  await captureScreen('monitoring-previews');
  await pressRow(page, 'David Moreno');
  await captureScreen('monitoring-notice');
});

test('previews without a beneficiary', async ({ page, captureScreen }) => {
  await openMonitoring(page, await createAccount(buildPlan({ assets: [buildAsset()] })));
  await pressRow(page, 'See what each person gets');
  await waitForText(page, 'Nobody to tell yet');
  await captureScreen('monitoring-previews-empty');
});
