import { PDFDocument, StandardFonts } from 'pdf-lib/cjs';

// In points. The footer sits inside the bottom margin, above a home printer's unprintable edge.
const PAGE_MARGIN = 72;
const FOOTER_BASELINE = 36;
const FOOTER_FONT_SIZE = 10;

// iOS has no CSS page counters, so footers are drawn on the printed pages. The standard fonts
// encode only WinAnsi: `label` must never hold a name.
function stampPageFooters(pages, { label, hasPageNumbers }, font) {
  const options = { y: FOOTER_BASELINE, size: FOOTER_FONT_SIZE, font };
  pages.forEach((page, index) => {
    page.drawText(label, { ...options, x: PAGE_MARGIN });
    if (!hasPageNumbers) return;
    const pageNumber = `Page ${index + 1} of ${pages.length}`;
    const textWidth = font.widthOfTextAtSize(pageNumber, FOOTER_FONT_SIZE);
    page.drawText(pageNumber, { ...options, x: page.getWidth() - PAGE_MARGIN - textWidth });
  });
}

/** Concatenates `parts` (`[{bytes, footer}]`) into one PDF. Each part is numbered on its own. */
export async function mergePdfParts(parts) {
  const mergedPdf = await PDFDocument.create({ updateMetadata: false });
  const font = await mergedPdf.embedFont(StandardFonts.TimesRoman);
  for (const { bytes, footer } of parts) {
    const partPdf = await PDFDocument.load(bytes, { updateMetadata: false });
    const pages = await mergedPdf.copyPages(partPdf, partPdf.getPageIndices());
    pages.forEach((page) => mergedPdf.addPage(page));
    stampPageFooters(pages, footer, font);
  }
  return mergedPdf.save();
}
