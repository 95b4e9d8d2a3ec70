export { getPreviewKind, isPreviewable, MAX_PREVIEW_BYTES, PreviewKind } from './preview-kinds.js'
