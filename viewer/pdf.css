@import "pdfjs-dist/legacy/web/pdf_viewer.css";

.pdfViewer .page {
  margin: 0 auto var(--margin);
  border: none;
  box-shadow: 0 0 0 1px var(--border);
}

/* A canvas is replaced on each render, and a touch that began on it would never end. */
.pdfViewer canvas {
  pointer-events: none;
}

.pdfViewer .page.loadingIcon::after {
  content: none;
}
