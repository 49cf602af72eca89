import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

const LONGEST_ANIMATION_MS = 700;

// Chromium itself logs each failed request, including the ones that a journey causes on purpose.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

/** Returns the live list of console errors, console warnings and exceptions in `context`. */
function collectConsoleProblems(context) {
  const problems = [];
  context.on('weberror', (webError) => problems.push(webError.error().message));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_LOG.test(message.text())) problems.push(message.text());
  });
  return problems;
}

/** Playwright's `test`, which also fails when the app logs an error or a warning. */
export const test = baseTest.extend({
  context: async ({ context }, provideFixture) => {
    const problems = collectConsoleProblems(context);
    await provideFixture(context);
    expect(problems).toEqual([]);
  },

  /** A page in a browser context of its own, as a second device. */
  secondPage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    const problems = collectConsoleProblems(context);
    await provideFixture(await context.newPage());
    await context.close();
    expect(problems).toEqual([]);
  },
});

export { expect };

// Reanimated drives animations from JavaScript, so the page has no signal that they have ended.
export async function waitForAnimations(page) {
  await page.waitForTimeout(LONGEST_ANIMATION_MS);
}

/** Asserts that axe-core has no serious or critical finding on the current screen. */
export async function expectAccessible(page) {
  await waitForAnimations(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  expect(findings).toEqual([]);
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function selectDate(page, label, calendarDate) {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
  await page.getByLabel('Choose a date').fill(calendarDate);
  await pressButton(page, 'Done');
}
