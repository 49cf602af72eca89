export function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '32px';
    heading.scrollIntoView();
  });
}
