import { randomBytes } from 'node:crypto'
import fc from 'fast-check'

import { createPacketStream } from '#protocols/bluetooth/packet-stream.js'
import { CloseReason, PacketType } from '#protocols/bluetooth/packets.js'
import { ErrorCode } from '#shared/errors.js'
import { getPropertyOptions } from '#test/support/property-options.js'
import { readBuffer } from '#test/support/read-buffer.js'

const PAYLOAD_BYTES = 13
const CONNECTION_LOST = { code: ErrorCode.CONNECTION_LOST }

/** Two streams at MTU 23. `link.shouldDrop(packet)` decides which packets are lost. */
function createLink ({ shouldDrop = () => false, mtu = 23 } = {}) {
  const link = { shouldDrop, packets: [] }
  const createStream = (peerName) => createPacketStream({
    mtu,
    async sendPacket (packet) {
      link.packets.push(packet)
      if (!link.shouldDrop(packet)) Promise.resolve().then(() => link[peerName].handlePacket(packet))
    }
  })
  return Object.assign(link, { writer: createStream('reader'), reader: createStream('writer') })
}

function createDropRule ({ type, sequenceNumber, dropCount = 1 }) {
  let remainingCount = dropCount
  return (packet) => {
    if (packet.type !== type || packet.sequenceNumber !== sequenceNumber) return false
    remainingCount -= 1
    return remainingCount >= 0
  }
}

function countPackets (link, type) {
  return link.packets.filter((packet) => packet.type === type).length
}

async function expectReceivedBytes (link, expectedBytes) {
  const bytes = await readBuffer(link.reader.connection, expectedBytes.length)
  expect(expectedBytes.equals(bytes)).toBe(true)
}

async function expectDelivery (link, { packetCount, durationMs }) {
  const bytes = randomBytes(packetCount * PAYLOAD_BYTES)
  const pendingWrite = link.writer.connection.write(bytes)
  await Promise.all([pendingWrite, expectReceivedBytes(link, bytes), jest.advanceTimersByTimeAsync(durationMs)])
}

beforeEach(() => { jest.useFakeTimers() })
afterEach(() => { jest.useRealTimers() })

describe('retransmission', () => {
  test('recovers from a gap without waiting for the timeout', async () => {
    const link = createLink({ shouldDrop: createDropRule({ type: PacketType.DATA, sequenceNumber: 5 }) })

    await expectDelivery(link, { packetCount: 40, durationMs: 0 })
  })

  test('recovers from a lost retransmission without waiting for the timeout', async () => {
    const link = createLink({ shouldDrop: createDropRule({ type: PacketType.DATA, sequenceNumber: 5, dropCount: 3 }) })

    await expectDelivery(link, { packetCount: 40, durationMs: 0 })
  })

  test('sends one NAK for the packets that follow a gap', () => {
    const link = createLink()
    const payload = Uint8Array.of(1)

    for (const sequenceNumber of [1, 2, 3]) link.reader.handlePacket({ type: PacketType.DATA, sequenceNumber, payload })

    expect(countPackets(link, PacketType.NAK)).toBe(1)
  })

  test('recovers from a lost last packet after the timeout', async () => {
    const link = createLink({ shouldDrop: createDropRule({ type: PacketType.DATA, sequenceNumber: 2 }) })

    await expectDelivery(link, { packetCount: 3, durationMs: 700 })
  })

  test('delivers a retransmitted packet once', async () => {
    const link = createLink({ shouldDrop: ({ type }) => type === PacketType.ACK })
    await expectDelivery(link, { packetCount: 2, durationMs: 2000 })

    link.shouldDrop = () => false

    await expectDelivery(link, { packetCount: 2, durationMs: 0 })
  })

  test('retransmits nothing without loss', async () => {
    const link = createLink()

    await expectDelivery(link, { packetCount: 41, durationMs: 5000 })

    expect(countPackets(link, PacketType.DATA)).toBe(41)
  })

  test('recovers from a gap where the sequence number wraps', async () => {
    const link = createLink({ shouldDrop: createDropRule({ type: PacketType.DATA, sequenceNumber: 0xffff }) })

    await expectDelivery(link, { packetCount: 0x10000 + 40, durationMs: 0 })
  })
})

describe('flow control', () => {
  const bytes = randomBytes(400_000)

  async function createPausedLink () {
    const link = createLink({ mtu: 517 })
    const onWritten = jest.fn()
    link.writer.connection.write(bytes).then(onWritten)
    await jest.advanceTimersByTimeAsync(60_000)
    return { link, onWritten }
  }

  test('keeps a write pending while the peer does not read', async () => {
    const { onWritten } = await createPausedLink()

    expect(onWritten).not.toHaveBeenCalled()
  })

  test('sends no data while paused', async () => {
    const { link } = await createPausedLink()
    link.packets = []

    await jest.advanceTimersByTimeAsync(10_000)

    expect(countPackets(link, PacketType.DATA)).toBe(0)
  })

  test('resumes when the peer reads', async () => {
    const { link } = await createPausedLink()

    await expectReceivedBytes(link, bytes)
  })

  test('resumes although the ACK that ends the pause is lost', async () => {
    const { link } = await createPausedLink()
    const { sequenceNumber } = link.packets.find(({ type }) => type === PacketType.PAUSE)
    link.shouldDrop = createDropRule({ type: PacketType.ACK, sequenceNumber })

    await Promise.all([expectReceivedBytes(link, bytes), jest.advanceTimersByTimeAsync(1000)])
  })
})

describe('end of a stream', () => {
  test('keeps an idle stream open', async () => {
    const link = createLink()

    await jest.advanceTimersByTimeAsync(60_000)

    await expectDelivery(link, { packetCount: 1, durationMs: 0 })
  })

  test('ends after 7 s without a packet', async () => {
    const link = createLink({ shouldDrop: () => true })

    await jest.advanceTimersByTimeAsync(7000)

    expect(await link.reader.ended).toBe(CloseReason.LINK_LOST)
  })

  test('rejects a pending write', async () => {
    const { writer } = createLink({ shouldDrop: () => true })
    const pendingWrite = writer.connection.write(randomBytes(1000))

    writer.connection.close()

    await expect(pendingWrite).rejects.toMatchObject(CONNECTION_LOST)
  })
})

describe('after the CLOSE of the peer', () => {
  function createClosedConnection () {
    const { reader } = createLink()
    reader.handlePacket({ type: PacketType.DATA, sequenceNumber: 0, payload: Uint8Array.of(7) })
    reader.handlePacket({ type: PacketType.CLOSE, closeReason: CloseReason.CONNECTION_CLOSED })
    return reader.connection
  }

  test('delivers the bytes that arrived before it', async () => {
    expect(await createClosedConnection().read()).toEqual(Uint8Array.of(7))
  })

  test('rejects a read once those bytes are consumed', async () => {
    const connection = createClosedConnection()
    await connection.read()

    await expect(connection.read()).rejects.toMatchObject(CONNECTION_LOST)
  })
})

test('fuzz: no sequence of packets makes a stream throw or leave a timer', async () => {
  const packetsArbitrary = fc.array(fc.record({
    type: fc.constantFrom(PacketType.DATA, PacketType.ACK, PacketType.NAK, PacketType.PAUSE, PacketType.OPEN),
    sequenceNumber: fc.oneof(fc.nat(20), fc.nat(0xffff)),
    payload: fc.constant(Uint8Array.of(1))
  }))

  await fc.assert(fc.asyncProperty(packetsArbitrary, async (packets) => {
    const stream = createPacketStream({ mtu: 23, sendPacket: async () => {} })
    const writeResult = stream.connection.write(new Uint8Array(10_000)).catch((error) => error)
    for (const packet of packets) await stream.handlePacket(packet)
    stream.connection.close()
    return (await writeResult).code === ErrorCode.CONNECTION_LOST && jest.getTimerCount() === 0
  }), getPropertyOptions(300))
})
