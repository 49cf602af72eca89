import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { launchChromium, printHtmlToPdf } from '../render/chromium';

const PDFJS_DIRECTORY = path.join(__dirname, '../../node_modules/pdfjs-dist/legacy');
const CONTENT_TYPES = { '.html': 'text/html', '.css': 'text/css', '.mjs': 'text/javascript' };

const FILE_PATHS_BY_URL_PATH = new Map([
  ['/pdf/viewer.html', path.join(__dirname, 'pdfViewer.html')],
  ['/pdf/pdf.mjs', path.join(PDFJS_DIRECTORY, 'build/pdf.min.mjs')],
  ['/pdf/pdf.worker.mjs', path.join(PDFJS_DIRECTORY, 'build/pdf.worker.min.mjs')],
  ['/pdf/pdf_viewer.mjs', path.join(PDFJS_DIRECTORY, 'web/pdf_viewer.mjs')],
  ['/pdf/pdf_viewer.css', path.join(PDFJS_DIRECTORY, 'web/pdf_viewer.css')],
]);

let browserPromise;

async function sendPdf(request, response) {
  const html = await readText(request);
  browserPromise ??= launchChromium();
  const bytes = await printHtmlToPdf(await browserPromise, html);
  response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(bytes);
}

async function sendViewerFile(urlPath, response) {
  const content = await readFile(FILE_PATHS_BY_URL_PATH.get(urlPath));
  response.writeHead(200, { 'Content-Type': CONTENT_TYPES[path.extname(urlPath)] }).end(content);
}

/** Metro middleware that prints HTML to PDF and serves the page that draws PDFs. */
export function handlePdfRequest(request, response, next) {
  const [urlPath] = request.url.split('?');
  if (request.method === 'POST' && urlPath === '/pdf/print') sendPdf(request, response).catch(next);
  else if (FILE_PATHS_BY_URL_PATH.has(urlPath)) sendViewerFile(urlPath, response).catch(next);
  else next();
}
