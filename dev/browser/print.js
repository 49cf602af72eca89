/** Stands in for expo-print with the Chromium behind pdfMiddleware.js. */
export const print = {
  async printHtml(html) {
    const response = await fetch('/pdf/print', { method: 'POST', body: html });
    if (!response.ok) throw new Error(`POST /pdf/print failed with status=${response.status}`);
    return response.bytes();
  },

  /** Opens the PDF in a new tab, whose viewer has a print button. */
  async printPdf(uri) {
    window.open(uri);
  },
};
