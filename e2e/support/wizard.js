import { expect, pressButton } from './test';

export function chooseAnswer(page, title) {
  return page.getByRole('radio', { name: title }).click();
}

/** Presses Next and waits for the following step. */
export async function goToNextStep(page) {
  const progress = page.getByText(/^Step \d+ of \d+ · /).last();
  const previousText = await progress.textContent();
  await pressButton(page, 'Next');
  await expect(progress).not.toHaveText(previousText);
}
