import { AppMessage, PageMessage } from '#shared/viewer-messages.js'
import { sendMessage, subscribeToMessage } from './bridge.js'
import { loadPdfDocument } from './pdf-document.js'

// Bounds the memory of a zoomed page. Beyond it, pdf.js draws the visible part on a second, sharp canvas.
const MAX_CANVAS_PIXELS = 5 * 1024 * 1024

/** No scripting manager is passed, so a PDF's JavaScript never runs. Links work only within the document. */
function createPdfViewer ({ pdfjs, pdfDocument, content }) {
  const eventBus = new pdfjs.EventBus()
  const linkService = new pdfjs.PDFLinkService({ eventBus, ignoreDestinationZoom: true })
  linkService.externalLinkEnabled = false

  const pdfViewer = new pdfjs.PDFViewer({
    container: content.closest('#container'),
    viewer: content,
    eventBus,
    linkService,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
    enableAutoLinking: false,
    maxCanvasPixels: MAX_CANVAS_PIXELS
  })
  linkService.setViewer(pdfViewer)
  linkService.setDocument(pdfDocument)
  pdfViewer.setDocument(pdfDocument)
  return pdfViewer
}

function waitForEvent (pdfViewer, eventName) {
  return new Promise((resolve, reject) => {
    pdfViewer.eventBus.on(eventName, resolve, { once: true })
    pdfViewer.pagesPromise.catch(reject)
  })
}

/** @returns {Promise<import('./viewport.js').View>} */
export async function openPdf ({ content, sizeBytes }) {
  const { pdfjs, pdfDocument } = await loadPdfDocument(sizeBytes)
  const firstPage = await pdfDocument.getPage(1)
  const pageWidth = firstPage.getViewport({ scale: pdfjs.PixelsPerInch.PDF_TO_CSS_UNITS }).width

  content.classList.add('pdfViewer')
  const pdfViewer = createPdfViewer({ pdfjs, pdfDocument, content })
  await waitForEvent(pdfViewer, 'pagesinit')

  function reportPage () {
    sendMessage(PageMessage.PAGE_CHANGED, { pageNumber: pdfViewer.currentPageNumber, pageCount: pdfViewer.pagesCount })
  }

  reportPage()
  pdfViewer.eventBus.on('pagechanging', reportPage)
  subscribeToMessage(AppMessage.GO_TO_PAGE, ({ pageNumber }) => { pdfViewer.currentPageNumber = pageNumber })
  return {
    minZoom: 0.4,
    maxZoom: 8,
    doubleTapZoom: 2.5,
    firstRender: waitForEvent(pdfViewer, 'pagerendered'),
    applyLayout ({ zoom, width }) {
      // On a wide screen, a page stops at its printed size.
      const zoomedWidth = Math.min(width, pageWidth) * zoom
      // With a fixed width, a wider page further on does not push the others off center.
      content.style.width = `${zoomedWidth}px`
      pdfViewer.currentScale = zoomedWidth / pageWidth
    }
  }
}
