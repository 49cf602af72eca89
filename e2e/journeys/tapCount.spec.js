import { createEmailAddress } from '../support/accounts';
import { getPdfViewer, waitForPdf } from '../support/documents';
import { readCode } from '../support/signIn';
import { expect, pressButton, test } from '../support/test';
import { chooseAnswer, goToNextStep } from '../support/wizard';

const MAX_TAP_COUNT = 45;

/**
 * Returns a user who counts pointer presses in the page and types on the keyboard. Playwright's
 * `fill` would focus a field without a press.
 */
async function createCountingUser(page) {
  await page.addInitScript(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  const typedTexts = [];

  async function typeText(name, text) {
    const field = page.getByRole('textbox', { name, exact: true });
    const isFocused = await field.evaluate((element) => element === document.activeElement);
    if (!isFocused) await field.click();
    await page.keyboard.type(text);
    typedTexts.push(text);
  }

  async function enterBirthDate(calendarDate) {
    await pressButton(page, 'Date of birth');
    await page.getByLabel('Choose a date').click();
    await page.getByLabel('Choose a date').fill(calendarDate);
    await pressButton(page, 'Done');
    typedTexts.push(calendarDate);
  }

  async function addPerson(buttonName, fullName, enterDetails) {
    await pressButton(page, buttonName);
    await typeText('Full name', fullName);
    await enterDetails?.(page.getByRole('dialog'));
    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  return { typedTexts, typeText, enterBirthDate, addPerson };
}

test('a married parent of two reaches Preview in 45 taps and types nothing twice', async ({
  page,
}) => {
  const user = await createCountingUser(page);
  const email = createEmailAddress();
  await page.goto('/');

  await pressButton(page, 'Continue with e-mail');
  await user.typeText('E-mail address', email);
  await pressButton(page, 'Send code');
  await user.typeText('Six-digit code', await readCode(page, email));
  await user.typeText('Full legal name', 'Elena Moreno');
  await user.enterBirthDate('1986-05-17');
  await pressButton(page, 'State or region');
  await chooseAnswer(page, 'Colorado');
  await chooseAnswer(page, 'Married');
  await pressButton(page, 'Continue');

  await pressButton(page, 'Start my will');
  await user.addPerson('Add your spouse', 'David Moreno');
  await user.addPerson('Add a child', 'Mia Moreno', () => user.enterBirthDate('2017-03-21'));
  await user.addPerson('Add a child', 'Leo Moreno', () => user.enterBirthDate('2020-08-09'));
  await goToNextStep(page);
  await goToNextStep(page);
  await goToNextStep(page);
  await user.addPerson('Someone else', 'Ana Ruiz', (sheet) => chooseAnswer(sheet, 'Sibling'));
  await goToNextStep(page);
  await user.addPerson('Someone else', 'Carmen Ruiz', (sheet) => chooseAnswer(sheet, 'Parent'));
  await goToNextStep(page);
  await goToNextStep(page);
  await chooseAnswer(page, 'Ana Ruiz');
  await goToNextStep(page);
  await user.typeText('Funeral wishes (optional)', 'A small gathering.');
  await goToNextStep(page);
  await expect(page.getByRole('button', { name: /Fix$/ })).toHaveCount(0);
  await pressButton(page, 'Create my will');
  await waitForPdf(page);

  await expect(getPdfViewer(page)).toContainText('Elena Moreno');
  const tapCount = await page.evaluate(() => window.tapCount);
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(user.typedTexts).toEqual([...new Set(user.typedTexts)]);
});
