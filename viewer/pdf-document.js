import { AppError } from '#shared/errors.js'
import { AppMessage, PageMessage, ViewerErrorCode } from '#shared/viewer-messages.js'
import { readBytes, sendMessage, waitForMessage } from './bridge.js'
import { loadBinaryResource, loadScript, loadStyleSheet, loadTextResource } from './resources.js'

const RESOURCE_DIRECTORIES = { cMapUrl: 'cmaps', standardFontDataUrl: 'standard_fonts', wasmUrl: 'wasm' }

/** Supplies CMaps, standard fonts and image decoders, which pdf.js would otherwise fetch. */
class BinaryDataFactory {
  fetch ({ kind, filename }) {
    return loadBinaryResource(`${RESOURCE_DIRECTORIES[kind]}/${encodeURIComponent(filename)}`)
  }
}

/** The legacy build of pdf.js uses these features without a polyfill. */
function assertWebViewSupported () {
  if (!Promise.withResolvers || !AbortSignal.any || !CSS.supports('width', 'round(down, 1px, 1px)')) {
    throw new AppError(ViewerErrorCode.OUTDATED_WEB_VIEW, `pdf.js does not run in userAgent "${navigator.userAgent}"`)
  }
}

async function startWorker () {
  const source = await loadTextResource('pdf-worker')
  const worker = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })))
  // pdf.js does not watch a worker that it is given, and would wait for it forever.
  worker.onerror = () => sendMessage(PageMessage.FAILED, { errorCode: ViewerErrorCode.RENDERER_TERMINATED })
  return worker
}

function createRangeTransport ({ pdfjs, sizeBytes }) {
  class RangeTransport extends pdfjs.PDFDataRangeTransport {
    async requestDataRange (startOffset, endOffset) {
      this.onDataRange(startOffset, await readBytes(startOffset, endOffset))
    }
  }
  return new RangeTransport(sizeBytes, null)
}

/** Resolves to the exports of the pdf.js bundle and the open document, once any password is correct. */
export async function loadPdfDocument (sizeBytes) {
  assertWebViewSupported()
  const [port] = await Promise.all([startWorker(), loadScript('pdf.js'), loadStyleSheet('pdf.css')])
  const { pdfjs } = window
  const verbosity = pdfjs.VerbosityLevel.ERRORS

  const loadingTask = pdfjs.getDocument({
    range: createRangeTransport({ pdfjs, sizeBytes }),
    worker: new pdfjs.PDFWorker({ port, verbosity }),
    disableAutoFetch: true,
    disableStream: true,
    useWorkerFetch: false,
    BinaryDataFactory,
    // Android has no Helvetica, Times or Courier, so the bundled standard fonts stand in for them.
    useSystemFonts: false,
    verbosity
  })
  loadingTask.onPassword = async (submitPassword, reason) => {
    const response = waitForMessage(AppMessage.PASSWORD)
    sendMessage(PageMessage.PASSWORD_REQUESTED, { isRetry: reason === pdfjs.PasswordResponses.INCORRECT_PASSWORD })
    submitPassword((await response).password)
  }
  return { pdfjs, pdfDocument: await loadingTask.promise }
}
