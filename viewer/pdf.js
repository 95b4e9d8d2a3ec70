// The entry point of the second bundle, which only a PDF loads. pdf_viewer.mjs needs pdf.mjs to have run first.
import './pdf.css'

export {
  AnnotationEditorType,
  AnnotationMode,
  getDocument,
  PasswordResponses,
  PDFDataRangeTransport,
  PDFWorker,
  PixelsPerInch,
  VerbosityLevel
} from 'pdfjs-dist/legacy/build/pdf.mjs'
export { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs'
