// The packet format of §3, on an SSH channel.
import { createProtocolError } from '#protocols/ssh/errors.js'
import {
  countBytes, createWireReader, decodeUint32, encodeByte, encodeUint32, joinChunks, UINT32_BYTES
} from '#protocols/ssh/wire.js'
import { PacketType } from './packets.js'

// OpenSSH's limit.
const MAX_PACKET_BYTES = 256 * 1024
// The type, the request id and the length of the data.
const DATA_HEADER_BYTES = 1 + 2 * UINT32_BYTES

export function writePacket (channel, type, fields) {
  return channel.writeChunks([encodeUint32(1 + countBytes(fields)), encodeByte(type), ...fields])
}

/**
 * The content of a DATA packet stays in the chunks that the channel yielded, so that a download copies it only once.
 * @returns {() => Promise<{ type: number, reader: object, dataChunks: Uint8Array[] }>} `reader` is positioned after the type.
 */
export function createSftpPacketReader ({ channel, onActivity }) {
  let remainder = new Uint8Array(0)

  async function readChunks (length) {
    const chunks = []
    for (let offset = 0; offset < length; offset += chunks.at(-1).length) {
      while (remainder.length === 0) remainder = await channel.read()
      onActivity()
      chunks.push(remainder.subarray(0, length - offset))
      remainder = remainder.subarray(length - offset)
    }
    return chunks
  }

  return async function readPacket () {
    const packetLength = decodeUint32(joinChunks(await readChunks(UINT32_BYTES)))
    if (packetLength > MAX_PACKET_BYTES) {
      throw createProtocolError(`SFTP packetLength ${packetLength} exceeds MAX_PACKET_BYTES ${MAX_PACKET_BYTES}`)
    }
    const header = joinChunks(await readChunks(Math.min(packetLength, DATA_HEADER_BYTES)))
    const chunks = await readChunks(packetLength - header.length)
    const isData = header[0] === PacketType.DATA
    const reader = createWireReader(isData ? header : joinChunks([header, ...chunks]))
    return { type: reader.readByte(), reader, dataChunks: isData ? chunks : [] }
  }
}
