export function getRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

/** Drags the list row `name` to the left, which reveals its Delete button. */
export async function swipeRow(page, name) {
  const row = getRow(page, name);
  await row.hover();
  const { x, y, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
