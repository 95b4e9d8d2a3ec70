import { fromBase64 } from '@exodus/bytes/base64.js'
import { range } from 'es-toolkit'
import { createNanoEvents } from 'nanoevents'
import pLimit from 'p-limit'

import { AppMessage, MAX_RANGE_BYTES, PageMessage } from '#shared/viewer-messages.js'

const MAX_PENDING_RANGE_COUNT = 4

const appMessages = createNanoEvents()
const limitConcurrency = pLimit(MAX_PENDING_RANGE_COUNT)

// Android dispatches on `document` and iOS on `window`. The capture phase sees both.
window.addEventListener('message', (event) => {
  const message = JSON.parse(event.data)
  appMessages.emit(message.type, message)
}, { capture: true })

export function sendMessage (type, fields) {
  window.ReactNativeWebView.postMessage(JSON.stringify({ type, ...fields }))
}

export function subscribeToMessage (type, listener) {
  return appMessages.on(type, listener)
}

export function waitForMessage (type, isExpected = () => true) {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToMessage(type, (message) => {
      if (!isExpected(message)) return
      unsubscribe()
      resolve(message)
    })
  })
}

async function requestRange ({ offset, length }) {
  // A counter would repeat after a reload, while responses to the previous page are still in flight.
  const requestId = Math.random()
  const response = waitForMessage(AppMessage.RANGE, (message) => message.requestId === requestId)
  sendMessage(PageMessage.RANGE_REQUESTED, { requestId, offset, length })
  return fromBase64((await response).base64)
}

/** Reads the open file from `startOffset` up to `endOffset`, in messages of at most MAX_RANGE_BYTES. */
export async function readBytes (startOffset, endOffset) {
  const bytes = new Uint8Array(endOffset - startOffset)
  await limitConcurrency.map(range(startOffset, endOffset, MAX_RANGE_BYTES), async (offset) => {
    const length = Math.min(MAX_RANGE_BYTES, endOffset - offset)
    bytes.set(await requestRange({ offset, length }), offset - startOffset)
  })
  return bytes
}
