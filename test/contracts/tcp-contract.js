import { randomBytes } from 'node:crypto'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { ErrorCode } from '#shared/errors.js'
import { registerCleanup } from '#test/support/cleanup.js'
import { readBuffer } from '#test/support/read-buffer.js'
import { waitUntil } from '#test/support/wait-until.js'

const CONNECTION_LOST = { code: ErrorCode.CONNECTION_LOST }
const UNREACHABLE = { code: ErrorCode.UNREACHABLE }

/** More than the read queue and the kernel's socket buffers hold together. */
const OVERFLOW_BYTES = 24_000_000

function openConnection (tcp, options) {
  return tcp.openConnection({ host: LOOPBACK_ADDRESS, timeoutMs: 10_000, ...options })
}

export async function connectPair (tcp) {
  let accepted
  const server = await tcp.startServer({ onConnection: (connection) => { accepted = connection } })
  const client = await openConnection(tcp, { port: server.port })
  await waitUntil(() => accepted)
  for (const { close } of [server, client, accepted]) registerCleanup(close)
  return { server, client, accepted }
}

export function describeTcpContract (createTcp) {
  test('carries bytes in both directions', async () => {
    const { client, accepted } = await connectPair(createTcp())
    await client.write(Uint8Array.of(1, 2))
    await accepted.write(Uint8Array.of(3))
    expect([[...await readBuffer(accepted, 2)], [...await readBuffer(client, 1)]]).toEqual([[1, 2], [3]])
  })

  test('writes only the bytes of a subarray', async () => {
    const { client, accepted } = await connectPair(createTcp())
    await client.write(Uint8Array.of(1, 2, 3, 4).subarray(1, 3))
    expect([...await readBuffer(accepted, 2)]).toEqual([2, 3])
  })

  test('keeps the order of concurrent writes', async () => {
    const { client, accepted } = await connectPair(createTcp())
    const chunks = Array.from({ length: 50 }, () => randomBytes(100_001))
    const [received] = await Promise.all([readBuffer(accepted, 50 * 100_001), ...chunks.map((chunk) => client.write(chunk))])
    expect(received.equals(Buffer.concat(chunks))).toBe(true)
  })

  test('delivers the bytes that arrived before the peer closed', async () => {
    const { client, accepted } = await connectPair(createTcp())
    await client.write(Uint8Array.of(7))
    client.close()
    expect([...await accepted.read()]).toEqual([7])
  })

  test('rejects a pending read when the peer closes', async () => {
    const { client, accepted } = await connectPair(createTcp())
    const pendingRead = accepted.read()
    client.close()
    await expect(pendingRead).rejects.toMatchObject(CONNECTION_LOST)
  })

  test('rejects a pending read on close', async () => {
    const { client } = await connectPair(createTcp())
    const pendingRead = client.read()
    client.close()
    await expect(pendingRead).rejects.toMatchObject(CONNECTION_LOST)
  })

  test('rejects a write that is waiting for the reader on close', async () => {
    const { client, accepted } = await connectPair(createTcp())
    const pendingWrite = client.write(new Uint8Array(OVERFLOW_BYTES))
    await accepted.read()
    client.close()
    await expect(pendingWrite).rejects.toMatchObject(CONNECTION_LOST)
  })

  test('rejects a write after close', async () => {
    const { client } = await connectPair(createTcp())
    client.close()
    await expect(client.write(Uint8Array.of(1))).rejects.toMatchObject(CONNECTION_LOST)
  })

  test('keeps accepted connections open when the server closes', async () => {
    const { server, client, accepted } = await connectPair(createTcp())
    server.close()
    await client.write(Uint8Array.of(1))
    expect([...await accepted.read()]).toEqual([1])
  })

  test('rejects with UNREACHABLE when nothing listens on the port', async () => {
    const tcp = createTcp()
    const { server } = await connectPair(tcp)
    server.close()
    await expect(openConnection(tcp, { port: server.port })).rejects.toMatchObject(UNREACHABLE)
  })

  test('rejects with the abort reason when the signal aborts during connect', async () => {
    const tcp = createTcp()
    const server = await tcp.startServer({ onConnection: (connection) => connection.close() })
    registerCleanup(server.close)
    const controller = new AbortController()
    const pendingConnection = openConnection(tcp, { port: server.port, signal: controller.signal })
    controller.abort(new Error('cancelled'))
    await expect(pendingConnection).rejects.toBe(controller.signal.reason)
  })

  test('rejects with UNREACHABLE when the port to listen on is in use', async () => {
    const tcp = createTcp()
    const { server } = await connectPair(tcp)
    await expect(tcp.startServer({ port: server.port, onConnection () {} })).rejects.toMatchObject(UNREACHABLE)
  })
}
