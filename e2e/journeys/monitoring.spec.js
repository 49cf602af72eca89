import { buildAsset, buildBeneficiary, buildPlan } from '../../test/builders';
import { buildMonitorSettings, buildVerifier } from '../../test/monitorBuilders';
import { createAccount, createEmailAddress, listMessages } from '../support/accounts';
import { advanceClock, confirmDeath, openLatestLink, openMonitoring } from '../support/monitoring';
import { expect, expectAccessible, pressButton, test } from '../support/test';

async function createPlanner() {
  const anaEmail = createEmailAddress('ana');
  const benEmail = createEmailAddress('ben');
  const account = await createAccount(
    buildPlan({
      beneficiaries: [
        buildBeneficiary({ email: anaEmail }),
        buildBeneficiary({ id: 'ben', fullName: 'Benjamin Okafor', email: benEmail }),
      ],
      assets: [
        buildAsset({ estValue: '487000.00' }, { ana: '50.00', ben: '30.00' }),
        buildAsset({ id: 'savings', name: 'Savings' }, { ben: '100.00' }),
      ],
    }),
  );
  return { ...account, anaEmail, benEmail };
}

async function enableMonitoring(page, permissionAnswer) {
  await page.getByRole('button', { name: /^Choose a verifier/ }).click();
  await page.getByRole('button', { name: /^Ana Ruiz/ }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Turn on monitoring');
  await pressButton(page, permissionAnswer);
  await pressButton(page, 'I’ll ask them');
}

async function openAwaitingMonitor(page) {
  const planner = await createPlanner();
  const verifier = buildVerifier({ email: createEmailAddress('carmen') });
  await planner.api.putMonitor(buildMonitorSettings({ verifiers: [verifier] }));
  await advanceClock(page, 30, 1, 14);
  await openMonitoring(page, planner);
  await expect(page.getByText('Awaiting confirmation')).toBeVisible();
  return { ...planner, verifierEmail: verifier.email };
}

const getFullIntervalRing = (page) =>
  // A change to or from daylight saving time can move a due time near midnight by one day.
  page.getByRole('img', { name: /^(29|30|31) days until your next check-in/ });

test('a due check-in arrives as a push, and "I\'m OK" makes the monitor active', async ({
  page,
}) => {
  const planner = await createPlanner();
  await openMonitoring(page, planner);
  await expectAccessible(page);
  const registration = page.waitForResponse('**/devices/*');
  await enableMonitoring(page, 'Allow');
  await registration;
  await expectAccessible(page);
  await pressButton(page, 'Go back');

  await advanceClock(page, 30);

  await expect(page.getByRole('dialog', { name: 'Time to check in with Heirwell' })).toBeVisible();
  expect((await planner.api.getMonitor()).state).toBe('checkin_due');
  await pressButton(page, 'Tap this notification');
  await expect(page.getByText('Check-in due')).toBeVisible();
  await pressButton(page, "I'm OK");
  await expect(getFullIntervalRing(page)).toBeVisible();
  expect((await planner.api.getMonitor()).state).toBe('active');
});

test('a denied permission shows a warning, and the reminder goes by e-mail', async ({ page }) => {
  const planner = await createPlanner();
  await openMonitoring(page, planner);
  await enableMonitoring(page, 'Deny');
  await expect(page.getByText(`Your reminders go by e-mail to ${planner.email}.`)).toBeVisible();

  await advanceClock(page, 30);

  expect(await listMessages(planner.email)).toMatchObject([
    { channel: 'email', subject: 'Time to check in with Heirwell' },
  ]);
});

test('a denial makes the monitor active and contacts no beneficiary', async ({
  page,
  secondPage,
}) => {
  const { anaEmail, benEmail, verifierEmail } = await openAwaitingMonitor(page);
  await expectAccessible(page);

  await openLatestLink(secondPage, verifierEmail);
  await pressButton(secondPage, 'They are alive');

  await expect(getFullIntervalRing(page)).toBeVisible();
  await advanceClock(page, 1);
  expect([...(await listMessages(anaEmail)), ...(await listMessages(benEmail))]).toEqual([]);
});

test('a confirmation sends a beneficiary only the share that the app previewed', async ({
  page,
  secondPage,
}) => {
  const { api, anaEmail, verifierEmail } = await openAwaitingMonitor(page);
  await page.getByRole('button', { name: /^See what each person gets/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Ana Ruiz/ }).click();
  await expect(page.getByText('- House: 50%')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Close');
  await pressButton(page, 'Go back');

  await confirmDeath(secondPage, verifierEmail);
  await advanceClock(page, 0);

  await expect(page.getByText(/^Carmen Diaz confirmed it on/)).toBeVisible();
  await expect(page.getByText(/^Told by e-mail on/)).toHaveCount(2);
  await expectAccessible(page);
  const [{ text }, ...laterMessages] = await listMessages(anaEmail);
  expect(laterMessages).toEqual([]);
  expect(text.match(/^- .*/gm)).toEqual(['- House: 50%']);
  expect(text).not.toMatch(/Savings|Benjamin|30%|487,?000/);
  expect((await api.getMonitor()).notificationLog).toMatchObject([
    { beneficiaryId: 'ana', status: 'sent' },
    { beneficiaryId: 'ben', status: 'sent' },
  ]);
});
