import { buildAsset, buildBeneficiary, buildPlan } from '../../test/builders';
import { createAccount, createEmailAddress } from '../support/accounts';
import { API_URL } from '../support/environment';
import { advanceClock } from '../support/monitoring';
import { expect, expectAccessible, fillField, pressButton, test } from '../support/test';

const PHONE_WIDTHS = [320, 390];
const DAYS_PER_STEP = [30, 1, 7];

/** Captures the whole page, which is taller than the screen that `captureScreen` covers. */
async function capturePage(page, name) {
  for (const width of PHONE_WIDTHS) {
    await page.setViewportSize({ width, height: 700 });
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      const path = `output/screenshots/${name}-${width}-${colorScheme}.png`;
      await page.screenshot({ path, fullPage: true, caret: 'initial' });
    }
  }
  await expectAccessible(page);
}

async function captureUrl(page, url, name) {
  await page.goto(url);
  await capturePage(page, name);
}

async function findLatestEmail(page, recipient) {
  const messages = await (await page.request.get(`${API_URL}/dev/messages`)).json();
  const index = messages.findLastIndex((message) => message.to === recipient);
  const linkUrl = /http\S+/.exec(messages[index].text)?.[0];
  return { htmlUrl: `${API_URL}/dev/messages/${index}`, linkUrl };
}

/** Captures the latest e-mail to `recipient`, and returns its link. */
async function captureEmail(page, recipient, name) {
  const { htmlUrl, linkUrl } = await findLatestEmail(page, recipient);
  await captureUrl(page, htmlUrl, `email-${name}`);
  return linkUrl;
}

async function createMonitor() {
  const verifier = createEmailAddress('ana');
  const beneficiary = createEmailAddress('david');
  const { email: planner, api } = await createAccount(
    buildPlan({
      beneficiaries: [
        buildBeneficiary({ id: 'david', fullName: 'David Moreno', email: beneficiary }),
      ],
      assets: [
        buildAsset({ name: 'House on Alder Street' }, { david: '50.00' }),
        buildAsset({ id: 'savings', name: 'Savings' }, { david: '33.34' }),
        buildAsset(
          { id: 'piano', name: 'Grandmother’s upright piano and its sheet music' },
          { david: '100.00' },
        ),
      ],
    }),
  );
  const verifiers = [{ name: 'Ana Ruiz', email: verifier }];
  await api.putMonitor({ enabled: true, intervalDays: 30, graceDays: 7, verifiers });
  return { api, planner, verifier, beneficiary };
}

test('development console', async ({ page }) => {
  await captureUrl(page, `${API_URL}/dev`, 'console-start');
  await pressButton(page, 'Add a sample planner');
  for (const step of ['due date', 'grace period', 'end of grace']) {
    await page.getByRole('article').first().getByRole('button', { name: step }).click();
  }
  await expect(page.getByRole('article').first()).toContainText('awaiting_confirmation');
  await capturePage(page, 'console-awaiting');
});

test('sign-in code and redirect', async ({ page }) => {
  const email = createEmailAddress();
  await page.request.post(`${API_URL}/auth/email/request`, { data: { email } });
  await captureEmail(page, email, 'sign-in-code');
  await captureUrl(page, `${API_URL}/auth/redirect`, 'page-sign-in-redirect');
});

test('reminders and check-in', async ({ page }) => {
  const { planner, verifier } = await createMonitor();
  await advanceClock(page, 30);
  const firstLink = await captureEmail(page, planner, 'reminder');
  await advanceClock(page, 1);
  await captureEmail(page, planner, 'grace-reminder');
  await advanceClock(page, 30);
  const latestLink = await captureEmail(page, planner, 'request-alert');

  await captureUrl(page, firstLink, 'page-check-in-expired');
  await captureUrl(page, latestLink, 'page-check-in-open');
  await pressButton(page, "I'm OK");
  await expect(page.getByRole('heading', { name: 'You’re checked in' })).toBeVisible();
  await capturePage(page, 'page-check-in-done');
  await captureUrl(page, latestLink, 'page-check-in-used');
  await captureUrl(page, firstLink, 'page-check-in-void');
  await captureUrl(page, (await findLatestEmail(page, verifier)).linkUrl, 'page-verify-void');
});

test('request and denial', async ({ page }) => {
  const { planner, verifier } = await createMonitor();
  await advanceClock(page, 0);
  await captureEmail(page, verifier, 'introduction');
  await advanceClock(page, ...DAYS_PER_STEP);
  const firstLink = await captureEmail(page, verifier, 'request');
  await advanceClock(page, 30);
  await captureUrl(page, firstLink, 'page-verify-expired');

  await page.request.post(`${API_URL}/dev/replies`, { form: { sender: verifier, text: 'What?' } });
  const latestLink = await captureEmail(page, verifier, 'clarification');
  await page.goto(latestLink);
  await pressButton(page, 'They are alive');
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await capturePage(page, 'page-verify-denied');
  await captureUrl(page, latestLink, 'page-verify-used');
  await advanceClock(page, 0);
  await captureEmail(page, planner, 'denial-alert');
});

test('confirmation and notice', async ({ page }) => {
  const { planner, verifier, beneficiary } = await createMonitor();
  await advanceClock(page, ...DAYS_PER_STEP);
  const verificationLink = (await findLatestEmail(page, verifier)).linkUrl;
  const checkInLink = (await findLatestEmail(page, planner)).linkUrl;

  await captureUrl(page, verificationLink, 'page-verify-open');
  await pressButton(page, 'Confirm that they have died');
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'page-verify-invalid');
  await fillField(page, 'Type CONFIRM if you are certain', 'confirm');
  await pressButton(page, 'Confirm that they have died');
  await expect(page.getByRole('heading', { name: 'We are so sorry' })).toBeVisible();
  await capturePage(page, 'page-verify-confirmed');
  await captureUrl(page, verificationLink, 'page-verify-triggered');
  await captureUrl(page, checkInLink, 'page-check-in-triggered');

  await advanceClock(page, 0);
  await captureEmail(page, planner, 'trigger-alert');
  await captureUrl(page, await captureEmail(page, beneficiary, 'notice'), 'page-notice');
});

test('unknown link and failed request', async ({ page }) => {
  await captureUrl(page, `${API_URL}/verify/unknown`, 'page-not-found');

  const { verifier } = await createMonitor();
  await advanceClock(page, ...DAYS_PER_STEP);
  await page.goto((await findLatestEmail(page, verifier)).linkUrl);
  // A form above the size limit gets the same page as a database outage.
  await page.locator('[type=hidden]').evaluate((input) => (input.value = 'x'.repeat(1_000_001)));
  await pressButton(page, 'Confirm that they have died');
  await expect(page.getByRole('link', { name: 'Try again' })).toBeVisible();
  await capturePage(page, 'page-error');
});
