<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>PDF viewer</title>
    <link rel="stylesheet" href="pdf_viewer.css" />
    <style>
      /* A frame is transparent only while its color scheme is its parent's. */
      :root {
        color-scheme: normal;
      }
      #container {
        position: absolute;
        inset: 0;
        overflow: auto;
        scrollbar-width: none;
      }
      .pdfViewer .page.loadingIcon::after {
        content: none;
      }
    </style>
  </head>
  <body>
    <div id="container" tabindex="0"><div class="pdfViewer"></div></div>
    <script type="module">
      import { getDocument, GlobalWorkerOptions, VerbosityLevel } from './pdf.mjs';
      import { EventBus, PDFViewer } from './pdf_viewer.mjs';

      GlobalWorkerOptions.workerSrc = './pdf.worker.mjs';
      const container = document.getElementById('container');
      const eventBus = new EventBus();
      const viewer = new PDFViewer({ container, eventBus, removePageBorders: true });

      function applyScale() {
        // The frame of a screen that is not on top has no size.
        if (container.clientWidth === 0) return;
        viewer.currentScaleValue = 'page-width';
        viewer.currentScale *= Number(frameElement.dataset.scale);
        container.scrollLeft = (container.scrollWidth - container.clientWidth) / 2;
      }

      eventBus.on('pagechanging', ({ pageNumber }) => parent.postMessage({ pageNumber }));
      eventBus.on('pagesinit', () => {
        new ResizeObserver(applyScale).observe(container);
        new MutationObserver(applyScale).observe(frameElement, { attributeFilter: ['data-scale'] });
        parent.postMessage({ pageCount: viewer.pagesCount });
      });

      const url = new URLSearchParams(location.search).get('uri');
      getDocument({ url, verbosity: VerbosityLevel.ERRORS }).promise.then(
        (pdf) => viewer.setDocument(pdf),
        (error) => parent.postMessage({ errorMessage: error.message }),
      );
    </script>
  </body>
</html>
