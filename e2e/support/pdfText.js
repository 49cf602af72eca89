async function readPageLines(page) {
  const { items } = await page.getTextContent();
  const text = items.map((item) => (item.hasEOL ? `${item.str}\n` : item.str)).join('');
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Resolves to `[{width, height, lines}]`, one entry per page of the PDF in `bytes`. */
export async function readPdfPages(bytes) {
  // pdfjs-dist ships only ES modules, and Playwright compiles this file to CommonJS.
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS })
    .promise;
  try {
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const { width, height } = page.getViewport({ scale: 1 });
      pages.push({ width, height, lines: await readPageLines(page) });
    }
    return pages;
  } finally {
    await pdf.destroy();
  }
}

/** Resolves to the whole text of the PDF in `bytes` on one line, whatever its line breaks. */
export async function readPdfText(bytes) {
  const lines = (await readPdfPages(bytes)).flatMap((page) => page.lines);
  return lines.join('\n').replaceAll('-\n', '-').replaceAll('\n', ' ');
}
