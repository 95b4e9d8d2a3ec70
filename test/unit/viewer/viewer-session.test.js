import { createViewerSession, isPreviewable, ViewerStatus } from '#core/viewer/index.js'
import { AppMessage, MAX_RANGE_BYTES, PageMessage, ViewerErrorCode } from '#shared/viewer-messages.js'

const ITEM = { name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 2 * MAX_RANGE_BYTES, expiresAt: null }

function createSession () {
  const appMessages = []
  const readRange = jest.fn(async () => Uint8Array.of(1, 2, 3))
  const postMessage = (text) => appMessages.push(JSON.parse(text))
  const session = createViewerSession({ fileSystem: { readRange }, path: '/content/a1', item: ITEM, postMessage })
  const sendPageMessage = (type, fields) => session.handleMessage(JSON.stringify({ type, ...fields }))
  return { session, readRange, appMessages, sendPageMessage }
}

test('answers a range request with base64', async () => {
  const { appMessages, sendPageMessage } = createSession()

  await sendPageMessage(PageMessage.RANGE_REQUESTED, { requestId: 7, offset: 0, length: 3 })

  expect(appMessages).toEqual([{ type: AppMessage.RANGE, requestId: 7, base64: 'AQID' }])
})

test.each([
  { offset: -1, length: 1 },
  { offset: 0, length: 0 },
  { offset: '0', length: 1 },
  { offset: 0, length: MAX_RANGE_BYTES + 1 },
  { offset: ITEM.sizeBytes, length: 1 }
])('does not read the range %j', async (range) => {
  const { readRange, sendPageMessage } = createSession()

  await sendPageMessage(PageMessage.RANGE_REQUESTED, range)

  expect(readRange).not.toHaveBeenCalled()
})

test('fails with READ_FAILED when a read rejects', async () => {
  const { session, readRange, sendPageMessage } = createSession()
  readRange.mockRejectedValue(new Error('EIO'))

  await sendPageMessage(PageMessage.RANGE_REQUESTED, { offset: 0, length: 3 })

  expect(session.getState()).toMatchObject({ status: ViewerStatus.FAILED, errorCode: ViewerErrorCode.READ_FAILED })
})

test('opens a reloaded page with the last position and encoding', () => {
  const { session, appMessages, sendPageMessage } = createSession()
  sendPageMessage(PageMessage.POSITION_CHANGED, { position: { zoom: 2 } })
  session.setEncoding('shift_jis')

  sendPageMessage(PageMessage.READY)

  expect(appMessages.at(-1)).toMatchObject({ type: AppMessage.OPEN, position: { zoom: 2 }, encoding: 'shift_jis' })
})

test('gives a reloaded page the password without asking again', () => {
  const { session, appMessages, sendPageMessage } = createSession()
  session.submitPassword('meet42')

  sendPageMessage(PageMessage.READY)
  sendPageMessage(PageMessage.PASSWORD_REQUESTED, { isRetry: false })

  expect(appMessages.at(-1)).toEqual({ type: AppMessage.PASSWORD, password: 'meet42' })
})

test.each([
  ['application/pdf', 250_000_000, true],
  ['application/pdf', 250_000_001, false],
  ['image/jpeg', 50_000_001, false],
  ['text/csv', 10_000_001, false],
  ['text/plain', 0, true],
  ['text/rtf', 1, false],
  ['image/tiff', 1, false]
])('isPreviewable of %s with %i bytes is %s', (mimeType, sizeBytes, expected) => {
  expect(isPreviewable({ mimeType, sizeBytes })).toBe(expected)
})
