import { PreviewKind, ViewerErrorCode } from '#shared/viewer-messages.js'

/** The WebView holds an image or a text whole, and pdf.js reserves address space for the whole of a PDF. */
const MAX_PREVIEW_BYTES = {
  [PreviewKind.PDF]: 250_000_000,
  [PreviewKind.IMAGE]: 50_000_000,
  [PreviewKind.TEXT]: 10_000_000
}

// The formats that both Android's WebView and WKWebView decode.
const IMAGE_TYPE_PATTERN = /^image\/(png|apng|jpeg|gif|webp|bmp|svg\+xml)$/
// RTF has a text type, but its source is not what its author wrote.
const TEXT_TYPE_PATTERN = /^(text\/(?!rtf$).+|application\/(json|xml|toml|sql|x-sh))$/

/** Returns the PreviewKind of `mimeType`, or null when the viewer has none for it. */
export function getPreviewKind ({ mimeType }) {
  if (mimeType === 'application/pdf') return PreviewKind.PDF
  if (IMAGE_TYPE_PATTERN.test(mimeType)) return PreviewKind.IMAGE
  if (TEXT_TYPE_PATTERN.test(mimeType)) return PreviewKind.TEXT
  return null
}

export function getMaxPreviewBytes (item) {
  return MAX_PREVIEW_BYTES[getPreviewKind(item)] ?? 0
}

/** Returns the ViewerErrorCode that rules a preview out before any byte is read, or null. */
export function getPreviewErrorCode (item) {
  if (getPreviewKind(item) === null) return ViewerErrorCode.UNSUPPORTED_TYPE
  if (item.sizeBytes > getMaxPreviewBytes(item)) return ViewerErrorCode.FILE_TOO_LARGE
  if (item.sizeBytes === 0) return ViewerErrorCode.EMPTY_FILE
  return null
}

/** False when only another app could show the content of `item`. */
export function isPreviewable (item) {
  return [null, ViewerErrorCode.EMPTY_FILE].includes(getPreviewErrorCode(item))
}
