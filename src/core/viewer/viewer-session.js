// The app's end of the viewer page. A session outlives its page: it keeps the position, the encoding and a PDF's
// password, in memory only, so that a reloaded page continues where the last one was.
import { toBase64 } from '@exodus/bytes/base64.js'
import { attemptAsync } from 'es-toolkit'
import { createNanoEvents } from 'nanoevents'

import { AppMessage, MAX_RANGE_BYTES, PageMessage, ViewerErrorCode } from '#shared/viewer-messages.js'
import { TEXT_ENCODINGS } from './encodings.js'
import { getPreviewKind } from './preview-kinds.js'

export const ViewerStatus = Object.freeze({
  LOADING: 'loading',
  PASSWORD_REQUIRED: 'password-required',
  RENDERED: 'rendered',
  FAILED: 'failed'
})

const INITIAL_STATE = {
  status: ViewerStatus.LOADING,
  errorCode: null,
  isCheckingPassword: false,
  isPasswordWrong: false,
  pageNumber: 0,
  pageCount: 0,
  encoding: TEXT_ENCODINGS[0],
  bomEncoding: null,
  hasInvalidBytes: false
}

/** The page parses untrusted files, so the range that it asks for is checked. */
async function readRangeAsBase64 ({ fileSystem, path, sizeBytes, offset, length }) {
  const isValid = Number.isInteger(offset) && Number.isInteger(length) &&
    offset >= 0 && length > 0 && length <= MAX_RANGE_BYTES && offset + length <= sizeBytes
  if (!isValid) throw new RangeError(`offset ${offset} and length ${length} are invalid for sizeBytes ${sizeBytes}`)
  return toBase64(await fileSystem.readRange({ path, offset, length }))
}

/** Serves the content of `item`, stored at `path`, to the page that `postMessage(text)` reaches. */
export function createViewerSession ({ fileSystem, path, item, initialPosition = null, postMessage }) {
  const events = createNanoEvents()
  const { name, mimeType, sizeBytes } = item
  const file = { name, mimeType, sizeBytes, previewKind: getPreviewKind(item), isTextSelectable: !item.expiresAt }
  let state = INITIAL_STATE
  let position = initialPosition
  let appearance = null
  let password = null

  function sendMessage (type, fields) {
    postMessage(JSON.stringify({ type, ...fields }))
  }

  function updateState (changes) {
    state = { ...state, ...changes }
    events.emit('change')
  }

  function reportFailure (errorCode) {
    updateState({ status: ViewerStatus.FAILED, errorCode })
  }

  const messageHandlers = {
    [PageMessage.READY] () {
      updateState({ status: ViewerStatus.LOADING })
      if (appearance) sendMessage(AppMessage.APPEARANCE, appearance)
      sendMessage(AppMessage.OPEN, { ...file, encoding: state.encoding, position })
    },
    async [PageMessage.RANGE_REQUESTED] ({ requestId, offset, length }) {
      const [readError, base64] = await attemptAsync(() => readRangeAsBase64({ fileSystem, path, sizeBytes, offset, length }))
      if (readError) reportFailure(ViewerErrorCode.READ_FAILED)
      else sendMessage(AppMessage.RANGE, { requestId, base64 })
    },
    [PageMessage.PASSWORD_REQUESTED] ({ isRetry }) {
      if (isRetry) password = null
      if (password !== null) sendMessage(AppMessage.PASSWORD, { password })
      else updateState({ status: ViewerStatus.PASSWORD_REQUIRED, isPasswordWrong: isRetry, isCheckingPassword: false })
    },
    [PageMessage.RENDERED]: () => updateState({ status: ViewerStatus.RENDERED }),
    [PageMessage.PAGE_CHANGED]: ({ pageNumber, pageCount }) => updateState({ pageNumber, pageCount }),
    [PageMessage.TEXT_DECODED]: ({ bomEncoding, hasInvalidBytes }) => updateState({ bomEncoding, hasInvalidBytes }),
    [PageMessage.POSITION_CHANGED]: (message) => { position = message.position },
    [PageMessage.FAILED]: ({ errorCode }) => reportFailure(errorCode)
  }

  return {
    file,
    getState: () => state,
    getPosition: () => position,
    subscribe: (listener) => events.on('change', listener),
    handleTermination: () => reportFailure(ViewerErrorCode.RENDERER_TERMINATED),
    resetStatus: () => updateState({ status: ViewerStatus.LOADING, errorCode: null }),
    handleMessage (text) {
      const message = JSON.parse(text)
      return messageHandlers[message.type](message)
    },
    goToPage: (pageNumber) => sendMessage(AppMessage.GO_TO_PAGE, { pageNumber }),
    setAppearance (nextAppearance) {
      appearance = nextAppearance
      sendMessage(AppMessage.APPEARANCE, appearance)
    },
    setEncoding (encoding) {
      updateState({ encoding })
      sendMessage(AppMessage.ENCODING, { encoding })
    },
    submitPassword (enteredPassword) {
      password = enteredPassword
      updateState({ isCheckingPassword: true, isPasswordWrong: false })
      sendMessage(AppMessage.PASSWORD, { password })
    }
  }
}
