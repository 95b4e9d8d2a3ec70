import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { OpenFlag, PacketType } from '#protocols/sftp/packets.js'
import { openFile } from '#protocols/sftp/requests.js'
import { INACTIVITY_TIMEOUT_MS } from '#protocols/sftp/session.js'
import { encodeUint32 } from '#protocols/ssh/wire.js'
import { ErrorCode } from '#shared/errors.js'
import { encodeSftpPacket, HANDLE_RESPONSE, openScriptedSftp } from '#test/support/ssh/scripted-sftp.js'
import { waitUntil } from '#test/support/wait-until.js'

const ignoreRequest = () => undefined
const requestHandle = (context) => openFile(context, '/a.txt', OpenFlag.READ)

beforeEach(() => { jest.useFakeTimers() })
afterEach(() => { jest.useRealTimers() })

test('rejects a request after INACTIVITY_TIMEOUT_MS without data', async () => {
  const { context } = await openScriptedSftp(ignoreRequest)
  const request = requestHandle(context)
  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS)
  await expect(request).rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST })
})

test('waits for a response for as long as its bytes keep arriving', async () => {
  const { context, pushBytes } = await openScriptedSftp(ignoreRequest)
  const request = requestHandle(context)
  for (const byte of encodeSftpPacket(PacketType.HANDLE, [encodeUint32(1), ...HANDLE_RESPONSE.fields])) {
    await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS / 2)
    pushBytes(Uint8Array.of(byte))
  }
  await expect(request).resolves.toBeDefined()
})

test('stays open while no request is pending', async () => {
  const { context } = await openScriptedSftp(() => HANDLE_RESPONSE)
  jest.advanceTimersByTime(2 * INACTIVITY_TIMEOUT_MS)
  await expect(requestHandle(context)).resolves.toBeDefined()
})

test('rejects a response with an unknown request id', async () => {
  const { context } = await openScriptedSftp(() => ({ ...HANDLE_RESPONSE, requestId: 99 }))
  await expect(requestHandle(context)).rejects.toMatchObject({ code: RemoteErrorCode.PROTOCOL_VIOLATION })
})

test('rejects an aborted request without waiting for the server', async () => {
  const { context } = await openScriptedSftp(ignoreRequest)
  const controller = new AbortController()
  const request = requestHandle({ ...context, signal: controller.signal })
  controller.abort(new Error('cancelled'))
  await expect(request).rejects.toBe(controller.signal.reason)
})

test('closes the handle that an aborted OPEN yields', async () => {
  const { context, requestTypes } = await openScriptedSftp(({ type }) => type === PacketType.OPEN ? HANDLE_RESPONSE : undefined)
  const controller = new AbortController()
  const request = requestHandle({ ...context, signal: controller.signal })
  controller.abort()
  await Promise.allSettled([request])
  await waitUntil(() => requestTypes.length === 2)
  expect(requestTypes).toEqual([PacketType.OPEN, PacketType.CLOSE])
})
