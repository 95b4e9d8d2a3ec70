export { TEXT_ENCODINGS } from './encodings.js'
export { getMaxPreviewBytes, getPreviewErrorCode, isPreviewable } from './preview-kinds.js'
export { createViewerSession, ViewerStatus } from './viewer-session.js'
