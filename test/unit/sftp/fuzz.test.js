import fc from 'fast-check'

import { downloadFile } from '#protocols/sftp/download.js'
import { listDirectory } from '#protocols/sftp/listing.js'
import { FileType, PacketType, StatusCode } from '#protocols/sftp/packets.js'
import { fetchPolicy } from '#protocols/sftp/policy.js'
import { fetchLimits } from '#protocols/sftp/requests.js'
import { openSftpSession } from '#protocols/sftp/session.js'
import { uploadFile } from '#protocols/sftp/upload.js'
import { encodeText, encodeUint32, encodeUint64 } from '#protocols/ssh/wire.js'
import { assertOnlyCodedErrors, createFieldsArbitrary, createMutationArbitrary } from '#test/support/ssh/fuzzing.js'
import { createStatusResponse, encodeSftpPacket, HANDLE_RESPONSE, openScriptedSftp } from '#test/support/ssh/scripted-sftp.js'
import { createScriptedConnection } from '#test/support/ssh/scripted-streams.js'

const ALL_ATTRIBUTE_FLAGS = 0x8000000f
const FILE = { remotePath: ['a.txt'], localPath: '/local', sizeBytes: 5 }
const OK = createStatusResponse(StatusCode.OK)
const EOF = createStatusResponse(StatusCode.EOF)
const DATA = { type: PacketType.DATA, fields: [encodeText('hello')] }
const ATTRS = { type: PacketType.ATTRS, fields: encodeAttributes(FileType.DIRECTORY) }
const NAME = { type: PacketType.NAME, fields: [encodeUint32(1), encodeText('link'), encodeText(''), ...encodeAttributes(FileType.LINK)] }

function encodeAttributes (fileType) {
  const [uid, gid, accessTime, modificationTime, extensionCount] = [1000, 1000, 0, 0, 1]
  const numbers = [uid, gid, fileType, accessTime, modificationTime, extensionCount].map(encodeUint32)
  return [encodeUint32(ALL_ATTRIBUTE_FLAGS), encodeUint64(5), ...numbers, encodeText('type'), encodeText('data')]
}

/** The valid `response`, a mutation of it, or any other packet. */
function createResponseArbitrary (response) {
  return fc.oneof(
    { weight: 4, arbitrary: fc.constant(response) },
    { weight: 2, arbitrary: createMutationArbitrary(...response.fields).map((bytes) => ({ type: response.type, fields: [bytes] })) },
    { weight: 1, arbitrary: fc.record({ type: fc.constantFrom(...Object.values(PacketType)), fields: createFieldsArbitrary('..') }) }
  )
}

test('framing, VERSION and the limits raise only coded errors', () => {
  const stream = createMutationArbitrary(
    encodeSftpPacket(PacketType.VERSION, [encodeUint32(3), encodeText('limits@openssh.com'), encodeText('1')]),
    encodeSftpPacket(PacketType.EXTENDED_REPLY, [encodeUint32(1), ...[34_000, 32_768, 32_768, 10].map(encodeUint64)])
  )
  return assertOnlyCodedErrors(stream, async (bytes) => {
    const { read, write } = createScriptedConnection([bytes])
    await fetchLimits({ session: await openSftpSession({ channel: { read, writeChunks: write }, closeConnection: () => {} }) })
  })
})

test.each([
  ['listDirectory', listDirectory, { OPENDIR: [HANDLE_RESPONSE], READDIR: [NAME], STAT: [ATTRS], REALPATH: [NAME, NAME, NAME] }],
  ['downloadFile', downloadFile, { OPEN: [HANDLE_RESPONSE], READ: [DATA, EOF], CLOSE: [OK] }],
  ['fetchPolicy', fetchPolicy, { OPEN: [HANDLE_RESPONSE], READ: [DATA, EOF], CLOSE: [OK] }],
  ['uploadFile', uploadFile, { OPEN: [HANDLE_RESPONSE], WRITE: [OK], CLOSE: [OK], LSTAT: [ATTRS], REMOVE: [OK] }]
])('responses to %s raise only coded errors', (_name, runOperation, validResponses) => {
  const script = fc.tuple(...Object.entries(validResponses).map(([requestName, responses]) => (
    fc.tuple(fc.constant(PacketType[requestName]), fc.tuple(...responses.map(createResponseArbitrary)))
  )))
  return assertOnlyCodedErrors(script, async (entries) => {
    const responsesByType = new Map(entries.map(([type, responses]) => [type, [...responses]]))
    const { context } = await openScriptedSftp(({ type }) => responsesByType.get(type)?.shift() ?? EOF)
    await runOperation(context, FILE)
  })
})
