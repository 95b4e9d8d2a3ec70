import { randomBytes } from 'node:crypto'
import fc from 'fast-check'

import { ErrorCode } from '#shared/errors.js'
import { runCleanups } from '#test/support/cleanup.js'
import { getPropertyOptions } from '#test/support/property-options.js'
import { downloadText, uploadContent } from '#test/support/remote-files.js'
import { startDevelopmentSftpServer } from '#test/support/ssh/development-server.js'
import { addProxy, createSftpClient } from '#test/support/ssh/sftp-client.js'
import { runUntilTimeout } from '#test/support/stalled-connection.js'
import { createDisconnectFault } from '#test/support/tcp-proxy.js'
import { waitUntil } from '#test/support/wait-until.js'

const CONTENT = randomBytes(150_000).toString('hex')
const HANDSHAKE_BYTES = 2000
const RUN_COUNT = 12

const faultPositionArbitrary = fc.record({
  direction: fc.constantFrom('toClient', 'toServer'),
  offset: fc.noBias(fc.oneof(fc.nat(HANDSHAKE_BYTES), fc.nat(CONTENT.length)))
})
const fragmentLengthsArbitrary = fc.tuple(
  fc.integer({ min: 1, max: 5 }),
  fc.integer({ min: 1, max: 40 }),
  fc.integer({ min: 100, max: 1500 })
)

beforeEach(() => { jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }) })
afterEach(() => { jest.useRealTimers() })

function assertProperty (arbitrary, predicate) {
  return fc.assert(fc.asyncProperty(arbitrary, predicate).afterEach(runCleanups), getPropertyOptions(RUN_COUNT))
}

/** Connects, uploads CONTENT and resolves to what a download of it yields. */
async function runRoundTrip (server, overrideServices) {
  const remoteFs = createSftpClient(overrideServices)
  await remoteFs.connectServer(server.connectOptions)
  await uploadContent(remoteFs, { remotePath: ['a.txt'], content: CONTENT })
  return downloadText(remoteFs, { remotePath: ['a.txt'], sizeBytes: CONTENT.length })
}

async function expectCleanFailure ({ tree, proxy }) {
  await waitUntil(() => proxy.getConnectionCount() === 0 && jest.getTimerCount() === 0)
  if (tree.listNames('').includes('a.txt')) expect(tree.readFile('a.txt').toString()).toBe(CONTENT)
}

/** Returns a Connection whose reads are at most `fragmentLengths` long, in rotation. */
function fragmentReads (connection, fragmentLengths) {
  let remainder = new Uint8Array(0)
  let readCount = 0
  async function read () {
    if (remainder.length === 0) remainder = await connection.read()
    const fragment = remainder.subarray(0, fragmentLengths[readCount++ % fragmentLengths.length])
    remainder = remainder.subarray(fragment.length)
    return fragment
  }
  return { ...connection, read }
}

test('a lost connection fails and leaves no truncated file, socket or timer', () => {
  return assertProperty(faultPositionArbitrary, async ({ direction, offset }) => {
    const server = await addProxy(await startDevelopmentSftpServer())
    server.proxy.faults[direction] = createDisconnectFault(offset)
    await expect(runRoundTrip(server)).rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST })
    await expectCleanFailure(server)
  })
})

test('a stalled connection times out and leaves no truncated file, socket or timer', () => {
  return assertProperty(faultPositionArbitrary, async ({ direction, offset }) => {
    const server = await addProxy(await startDevelopmentSftpServer())
    const error = await runUntilTimeout({ faults: server.proxy.faults, direction, offset }, () => runRoundTrip(server))
    expect([ErrorCode.UNREACHABLE, ErrorCode.CONNECTION_LOST]).toContain(error.code)
    await expectCleanFailure(server)
  })
})

test('a fragmented connection transfers identical content', () => {
  return assertProperty(fragmentLengthsArbitrary, async (fragmentLengths) => {
    const overrideServices = ({ tcp }) => ({
      tcp: { openConnection: async (options) => fragmentReads(await tcp.openConnection(options), fragmentLengths) }
    })
    expect(await runRoundTrip(await startDevelopmentSftpServer(), overrideServices)).toBe(CONTENT)
  })
})
