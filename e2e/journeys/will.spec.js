import { createEmailAddress } from '../support/accounts';
import { downloadPdf, waitForPdf } from '../support/documents';
import { readPdfText } from '../support/pdfText';
import { completeOnboarding, signInByEmail } from '../support/signIn';
import {
  expect,
  expectAccessible,
  fillField,
  pressButton,
  selectDate,
  test,
} from '../support/test';
import { chooseAnswer, goToNextStep } from '../support/wizard';

async function addPerson(page, buttonName, { fullName, relationship, dob }) {
  await pressButton(page, buttonName);
  await fillField(page, 'Full name', fullName);
  if (relationship) await chooseAnswer(page.getByRole('dialog'), relationship);
  if (dob) await selectDate(page, 'Date of birth', dob);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function finishStep(page) {
  await expectAccessible(page);
  await goToNextStep(page);
}

test('a new user goes from Welcome to a downloaded will', async ({ page }) => {
  await test.step('sign in and onboard', async () => {
    await page.goto('/');
    await signInByEmail(page, createEmailAddress());
    await completeOnboarding(page);
    await pressButton(page, 'Start my will');
  });

  await test.step('name the family and who inherits', async () => {
    await addPerson(page, 'Add your spouse', { fullName: 'David Moreno' });
    await addPerson(page, 'Add a child', { fullName: 'Mia Moreno', dob: '2017-03-21' });
    await addPerson(page, 'Add a child', { fullName: 'Leo Moreno', dob: '2020-08-09' });
    await finishStep(page);
    await chooseAnswer(page, 'My spouse, then my children equally');
    await finishStep(page);
  });

  await test.step('add an asset as a gift', async () => {
    await pressButton(page, 'Add an asset');
    await fillField(page, 'Name', 'Lake cabin');
    await chooseAnswer(page, 'Real estate');
    await fillField(page, 'Estimated value', '210,000');
    await pressButton(page, 'Add a person or charity');
    await pressButton(page, /Mia Moreno/);
    await pressButton(page, 'Save');
    await expect(page.getByRole('checkbox', { name: 'Lake cabin' })).toBeChecked();
    await pressButton(page, 'Add a cash gift');
    await pressButton(page, /Leo Moreno/);
    await fillField(page, 'Amount for Leo Moreno', '2500');
    await finishStep(page);
  });

  await test.step('choose the guardian and the executor', async () => {
    const fullName = "Ștefan O'Brien-Nguyễn";
    await addPerson(page, 'Someone else', { fullName, relationship: 'Sibling' });
    await finishStep(page);
    await chooseAnswer(page, 'No backup');
    await finishStep(page);
    await finishStep(page);
    await chooseAnswer(page, fullName);
    await finishStep(page);
  });

  await test.step('state wishes and create the will', async () => {
    await fillField(page, 'Funeral wishes (optional)', 'Songs & stories, <no> speeches.');
    await finishStep(page);
    await expectAccessible(page);
    await pressButton(page, 'Create my will');
    await waitForPdf(page);
  });

  const text = await readPdfText((await downloadPdf(page)).bytes);
  expect(text).toContain('I am married to David Moreno');
  expect(text).toContain('My living children are Mia Moreno and Leo Moreno.');
  expect(text).toContain('“Lake cabin” to Mia Moreno (my child).');
  expect(text).toContain('$2,500 to Leo Moreno (my child)');
  expect(text).toContain('I give my entire residuary estate to David Moreno (my spouse).');
  expect(text).toContain('If David Moreno (my spouse) does not survive me by 30 days');
  expect(text).toContain("Ștefan O'Brien-Nguyễn (my sibling) as guardian");
  expect(text).toContain('David Moreno (my spouse) as personal representative');
  expect(text).toContain('Songs & stories, <no> speeches.');
  expect(text).not.toContain('210,000');
});
