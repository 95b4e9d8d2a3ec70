import { createByteReader } from '#protocols/byte-reader.js'
import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { exchangeIdentifications } from '#protocols/ssh/identification.js'
import { createScriptedConnection } from '#test/support/ssh/scripted-streams.js'

async function readIdentification (serverText) {
  const connection = createScriptedConnection([Buffer.from(serverText)])
  const { server } = await exchangeIdentifications({ connection, byteReader: createByteReader(connection) })
  return Buffer.from(server).toString()
}

test.each([
  ['with a comment', 'SSH-2.0-Server build 7\r\n', 'SSH-2.0-Server build 7'],
  ['after other lines', 'Authorized use only\r\n\r\nSSH-2.0-Server\r\n', 'SSH-2.0-Server'],
  ['without a carriage return', 'SSH-2.0-Server\n', 'SSH-2.0-Server'],
  ['of version 1.99', 'SSH-1.99-Server\r\n', 'SSH-1.99-Server']
])('reads an identification %s', async (_description, serverText, expected) => {
  expect(await readIdentification(serverText)).toBe(expected)
})

test.each([
  ['protocol version 1', 'SSH-1.5-Server\r\n'],
  ['a line over the length limit', 'x'.repeat(2000)],
  ['too many lines before the identification', 'x\r\n'.repeat(200)]
])('rejects %s', async (_description, serverText) => {
  await expect(readIdentification(serverText)).rejects.toMatchObject({ code: RemoteErrorCode.PROTOCOL_VIOLATION })
})
