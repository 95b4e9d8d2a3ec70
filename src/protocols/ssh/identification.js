import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js'

import { createProtocolError } from './errors.js'

const CLIENT_IDENTIFICATION = 'SSH-2.0-Handout'
const MAX_LINE_BYTES = 1024
const MAX_LINE_COUNT = 100
const CARRIAGE_RETURN = 0x0d
const LINE_FEED = 0x0a

async function readLine (byteReader) {
  const line = []
  while (line.length < MAX_LINE_BYTES) {
    const [byte] = await byteReader.readBytes(1)
    if (byte === LINE_FEED) return Uint8Array.from(line.at(-1) === CARRIAGE_RETURN ? line.slice(0, -1) : line)
    line.push(byte)
  }
  throw createProtocolError(`identification line exceeds MAX_LINE_BYTES ${MAX_LINE_BYTES}`)
}

/** RFC 4253 §4.2: other lines may come first. §5.1: version 1.99 stands for 2.0. */
async function readServerIdentification (byteReader) {
  for (let lineIndex = 0; lineIndex < MAX_LINE_COUNT; lineIndex += 1) {
    const line = await readLine(byteReader)
    const text = utf8toStringLoose(line)
    if (/^SSH-(2\.0|1\.99)-/.test(text)) return line
    if (text.startsWith('SSH-')) throw createProtocolError(`identification ${JSON.stringify(text)} is not protocol version 2.0`)
  }
  throw createProtocolError(`no identification within MAX_LINE_COUNT ${MAX_LINE_COUNT}`)
}

/** Resolves to both identification strings without their line ends, as the exchange hash needs them. */
export async function exchangeIdentifications ({ connection, byteReader }) {
  await connection.write(utf8fromString(`${CLIENT_IDENTIFICATION}\r\n`))
  return { client: utf8fromString(CLIENT_IDENTIFICATION), server: await readServerIdentification(byteReader) }
}
