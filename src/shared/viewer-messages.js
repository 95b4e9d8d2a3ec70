// The contract between the app and the page in viewer/. A message is a JSON object with a `type`.

/**
 * The props of the ViewerWebView service.
 * @typedef {object} ViewerWebViewProps
 * @property {import('react').Ref<{ postMessage: (text: string) => void }>} ref
 * @property {boolean} isTextSelectable
 * @property {(text: string) => void} onMessage
 * @property {() => void} onTerminated The page did not load, or the system ended its process. Only a new instance recovers.
 */

/** No message carries more of a file than this. */
export const MAX_RANGE_BYTES = 512 * 1024

export const PreviewKind = Object.freeze({ PDF: 'pdf', IMAGE: 'image', TEXT: 'text' })

/** From the app to the page. */
export const AppMessage = Object.freeze({
  APPEARANCE: 'appearance', // { colors, colorScheme, fontScale, bottomPadding }
  OPEN: 'open', // { previewKind, name, mimeType, sizeBytes, isTextSelectable, encoding, position }
  RANGE: 'range', // { requestId, base64 }
  PASSWORD: 'password', // { password }
  ENCODING: 'encoding', // { encoding }
  GO_TO_PAGE: 'go-to-page' // { pageNumber }
})

/** From the page to the app. */
export const PageMessage = Object.freeze({
  READY: 'ready',
  RANGE_REQUESTED: 'range-requested', // { requestId, offset, length }
  PASSWORD_REQUESTED: 'password-requested', // { isRetry }
  RENDERED: 'rendered',
  PAGE_CHANGED: 'page-changed', // { pageNumber, pageCount }
  TEXT_DECODED: 'text-decoded', // { bomEncoding, hasInvalidBytes }
  POSITION_CHANGED: 'position-changed', // { position }, which the app only hands back
  FAILED: 'failed' // { errorCode }
})

export const ViewerErrorCode = Object.freeze({
  DAMAGED_FILE: 'damaged-file',
  OUTDATED_WEB_VIEW: 'outdated-web-view',
  READ_FAILED: 'read-failed',
  RENDERER_TERMINATED: 'renderer-terminated',
  EMPTY_FILE: 'empty-file',
  FILE_TOO_LARGE: 'file-too-large',
  UNSUPPORTED_TYPE: 'unsupported-type'
})
