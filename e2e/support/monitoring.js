import { secondsInDay } from 'date-fns/constants';

import { listMessages, openSignedInApp } from './accounts';
import { API_URL } from './environment';
import { expect, fillField, pressButton } from './test';

/** Moves the monitoring clock once per count, because one job run moves a monitor one state. */
export async function advanceClock(page, ...dayCounts) {
  for (const dayCount of dayCounts) {
    const data = { advanceSeconds: dayCount * secondsInDay };
    await expect(await page.request.post(`${API_URL}/dev/clock`, { data })).toBeOK();
  }
}

export async function openMonitoring(page, account) {
  await openSignedInApp(page, account);
  await page.getByRole('button', { name: /^Monitoring,/ }).click();
}

/** Opens the link in the latest message to `recipient`. */
export async function openLatestLink(page, recipient) {
  const { text } = (await listMessages(recipient)).at(-1);
  await page.goto(/http\S+/.exec(text)[0]);
}

export async function confirmDeath(page, verifierEmail) {
  await openLatestLink(page, verifierEmail);
  await fillField(page, 'Type CONFIRM if you are certain', 'confirm');
  await pressButton(page, 'Confirm that they have died');
  await expect(page.getByRole('heading', { name: 'We are so sorry for your loss' })).toBeVisible();
}
