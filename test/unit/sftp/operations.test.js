import { setImmediate as flushPromises } from 'node:timers/promises'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { downloadFile } from '#protocols/sftp/download.js'
import { listDirectory } from '#protocols/sftp/listing.js'
import { FileType, PacketType, StatusCode } from '#protocols/sftp/packets.js'
import { fetchLimits } from '#protocols/sftp/requests.js'
import { uploadFile } from '#protocols/sftp/upload.js'
import { encodeString, encodeText, encodeUint32, encodeUint64 } from '#protocols/ssh/wire.js'
import { createStatusResponse, HANDLE_RESPONSE, openScriptedSftp } from '#test/support/ssh/scripted-sftp.js'

const FILE = { remotePath: ['a.txt'], localPath: '/local', sizeBytes: 5 }
const PERMISSIONS_FLAG = 0x04
const FIFO_FILE_TYPE = 0o010000

/** Opens every path, and answers other requests from `responders` by packet type, or with OK. */
function openSession (responders, options) {
  return openScriptedSftp(({ type }) => {
    if (type === PacketType.OPEN || type === PacketType.OPENDIR) return HANDLE_RESPONSE
    return type in responders ? responders[type]() : createStatusResponse(StatusCode.OK)
  }, options)
}

function createNameResponse (names, fileType = FileType.REGULAR) {
  const attributes = [PERMISSIONS_FLAG, fileType].map(encodeUint32)
  const entries = names.flatMap((name) => [encodeText(name), encodeText(''), ...attributes])
  return { type: PacketType.NAME, fields: [encodeUint32(names.length), Buffer.concat(entries)] }
}

async function listNames (...pages) {
  const { context } = await openSession({ [PacketType.READDIR]: () => pages.shift() ?? createStatusResponse(StatusCode.EOF) })
  return (await listDirectory(context, { remotePath: [] })).map(({ name }) => name)
}

describe('listDirectory', () => {
  test('omits names that allow path traversal', async () => {
    expect(await listNames(createNameResponse(['.', '..', '', '../x', '/etc', 'a\0b', 'a.txt']))).toEqual(['a.txt'])
  })

  test('omits a FIFO', async () => {
    expect(await listNames(createNameResponse(['pipe'], FIFO_FILE_TYPE), createNameResponse(['a.txt']))).toEqual(['a.txt'])
  })

  test('rejects a listing that never ends', async () => {
    const page = createNameResponse(Array(5000).fill('a'))
    const { context } = await openSession({ [PacketType.READDIR]: () => page })
    await expect(listDirectory(context, { remotePath: [] })).rejects.toThrow('exceeds MAX_ENTRY_COUNT')
  })
})

test('fetchLimits falls back to 32 KiB when the server refuses the extension that it announced', async () => {
  const responders = { [PacketType.EXTENDED]: () => createStatusResponse(StatusCode.PERMISSION_DENIED) }
  const { context } = await openSession(responders, { extensions: { 'limits@openssh.com': '1' } })
  expect(await fetchLimits(context)).toEqual({ maxReadBytes: 32_768, maxWriteBytes: 32_768 })
})

test.each([0, 7])('downloadFile rejects %i bytes in answer to a READ of 6', async (length) => {
  const response = { type: PacketType.DATA, fields: [encodeString(new Uint8Array(length))] }
  const { context } = await openSession({ [PacketType.READ]: () => response })
  await expect(downloadFile(context, FILE)).rejects.toMatchObject({ code: RemoteErrorCode.PROTOCOL_VIOLATION })
})

test('downloadFile requests no remainder of a short READ after it has closed the handle', async () => {
  const responses = [createStatusResponse(StatusCode.FAILURE)]
  const shortResponse = { type: PacketType.DATA, fields: [encodeString(new Uint8Array(1024))] }
  const { context, requestTypes } = await openSession({ [PacketType.READ]: () => responses.shift() ?? shortResponse })
  await Promise.allSettled([downloadFile(context, { ...FILE, sizeBytes: 65_535 })])
  await flushPromises()
  expect(requestTypes.at(-1)).toBe(PacketType.CLOSE)
})

test.each([
  [RemoteErrorCode.SERVER_FULL, 0],
  [RemoteErrorCode.SERVER_FAILED, 1000]
])('uploadFile reports FAILURE as %s when statvfs shows %i available blocks', async (expectedCode, availableBlockCount) => {
  const statvfsFields = [4096, 4096, 9000, 2000, availableBlockCount].map(encodeUint64)
  const { context } = await openSession({
    [PacketType.WRITE]: () => createStatusResponse(StatusCode.FAILURE),
    [PacketType.EXTENDED]: () => ({ type: PacketType.EXTENDED_REPLY, fields: statvfsFields })
  }, { extensions: { 'statvfs@openssh.com': '2' } })
  await expect(uploadFile(context, FILE)).rejects.toMatchObject({ code: expectedCode })
})

test.each([
  ['downloadFile', downloadFile, PacketType.READ],
  ['uploadFile', uploadFile, PacketType.WRITE]
])('%s keeps 2 MiB of a 1 GB file in flight', async (_name, transferFile, requestType) => {
  const { context, requestTypes, closeConnection } = await openSession({ [requestType]: () => undefined })
  const outcome = Promise.allSettled([transferFile(context, { ...FILE, sizeBytes: 1_000_000_000 })])
  await flushPromises()
  closeConnection()
  await outcome
  expect(requestTypes.filter((type) => type === requestType).length * context.limits.maxReadBytes).toBe(2 * 1024 * 1024)
})
