import { mapValues } from 'es-toolkit'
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
const OK_RESPONSE = createStatusResponse(StatusCode.OK)
const EOF_RESPONSE = createStatusResponse(StatusCode.EOF)
const DATA_RESPONSE = { type: PacketType.DATA, fields: [encodeText('hello')] }
const ATTRS_RESPONSE = { type: PacketType.ATTRS, fields: encodeAttributes(FileType.DIRECTORY) }
const LINK_ENTRY_FIELDS = [encodeText('link'), encodeText(''), ...encodeAttributes(FileType.LINK)]
const NAME_RESPONSE = { type: PacketType.NAME, fields: [encodeUint32(1), ...LINK_ENTRY_FIELDS] }

// The valid responses of each operation, in order, by the name of the request that they answer.
const LISTING_RESPONSES = {
  OPENDIR: [HANDLE_RESPONSE],
  READDIR: [NAME_RESPONSE],
  STAT: [ATTRS_RESPONSE],
  REALPATH: [NAME_RESPONSE, NAME_RESPONSE, NAME_RESPONSE]
}
const DOWNLOAD_RESPONSES = { OPEN: [HANDLE_RESPONSE], READ: [DATA_RESPONSE, EOF_RESPONSE], CLOSE: [OK_RESPONSE] }
const UPLOAD_RESPONSES = {
  OPEN: [HANDLE_RESPONSE],
  WRITE: [OK_RESPONSE],
  CLOSE: [OK_RESPONSE],
  LSTAT: [ATTRS_RESPONSE],
  REMOVE: [OK_RESPONSE]
}

function encodeAttributes (fileType) {
  const [uid, gid, accessTime, modificationTime, extensionCount] = [1000, 1000, 0, 0, 1]
  const numbers = [uid, gid, fileType, accessTime, modificationTime, extensionCount].map(encodeUint32)
  return [encodeUint32(ALL_ATTRIBUTE_FLAGS), encodeUint64(5), ...numbers, encodeText('type'), encodeText('data')]
}

/** The valid `response`, a mutation of it, or any other packet. */
function createResponseArbitrary (response) {
  const mutatedResponse = createMutationArbitrary(...response.fields).map((bytes) => ({ type: response.type, fields: [bytes] }))
  const anyPacket = fc.record({ type: fc.constantFrom(...Object.values(PacketType)), fields: createFieldsArbitrary('..') })
  return fc.oneof(
    { weight: 4, arbitrary: fc.constant(response) },
    { weight: 2, arbitrary: mutatedResponse },
    { weight: 1, arbitrary: anyPacket }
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
  ['listDirectory', listDirectory, LISTING_RESPONSES],
  ['downloadFile', downloadFile, DOWNLOAD_RESPONSES],
  ['fetchPolicy', fetchPolicy, DOWNLOAD_RESPONSES],
  ['uploadFile', uploadFile, UPLOAD_RESPONSES]
])('responses to %s raise only coded errors', (_name, runOperation, validResponses) => {
  const createSequenceArbitrary = (responses) => fc.tuple(...responses.map(createResponseArbitrary))
  const scriptArbitrary = fc.record(mapValues(validResponses, createSequenceArbitrary))
  return assertOnlyCodedErrors(scriptArbitrary, async (script) => {
    const queuesByType = new Map()
    for (const [requestName, responses] of Object.entries(script)) queuesByType.set(PacketType[requestName], [...responses])
    const { context } = await openScriptedSftp(({ type }) => queuesByType.get(type)?.shift() ?? EOF_RESPONSE)
    await runOperation(context, FILE)
  })
})
