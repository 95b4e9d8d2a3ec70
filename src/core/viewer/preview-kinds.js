export const PreviewKind = Object.freeze({ PDF: 'pdf', IMAGE: 'image', TEXT: 'text' })

/** The WebView holds an image or a text whole, and pdf.js reserves address space for the whole of a PDF. */
export const MAX_PREVIEW_BYTES = Object.freeze({
  [PreviewKind.PDF]: 250_000_000,
  [PreviewKind.IMAGE]: 50_000_000,
  [PreviewKind.TEXT]: 10_000_000
})

// The formats that both Android's WebView and WKWebView decode.
const IMAGE_TYPE_PATTERN = /^image\/(png|apng|jpeg|gif|webp|bmp|avif|svg\+xml)$/
// RTF has a text type, but its source is not what its author wrote.
const TEXT_TYPE_PATTERN = /^(text\/(?!rtf$).+|application\/(json|xml|toml|sql|x-sh))$/

/** Returns the PreviewKind of `mimeType`, or null when the viewer has none for it. */
export function getPreviewKind ({ mimeType }) {
  if (mimeType === 'application/pdf') return PreviewKind.PDF
  if (IMAGE_TYPE_PATTERN.test(mimeType)) return PreviewKind.IMAGE
  if (TEXT_TYPE_PATTERN.test(mimeType)) return PreviewKind.TEXT
  return null
}

export function isPreviewable (item) {
  const previewKind = getPreviewKind(item)
  return previewKind !== null && item.sizeBytes <= MAX_PREVIEW_BYTES[previewKind]
}
