import { PDFDocument } from 'pdf-lib/cjs';

/** A print service that records each `html` in `printedHtml` and prints it as one blank page. */
export function createMemoryPrint() {
  const printedHtml = [];
  return {
    printedHtml,
    async printHtml(html) {
      printedHtml.push(html);
      const pdf = await PDFDocument.create();
      pdf.addPage();
      return pdf.save();
    },
  };
}

export function createMemoryFiles() {
  const temporaryFilesByName = new Map();
  return {
    temporaryFilesByName,
    async writeTemporaryFile({ fileName, bytes }) {
      temporaryFilesByName.set(fileName, bytes);
      return `file:///cache/${fileName}`;
    },
    deleteTemporaryFiles: async () => temporaryFilesByName.clear(),
  };
}
