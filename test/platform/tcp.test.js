import { ErrorCode } from '#shared/errors.js'
import { connectPair, describeTcpContract } from '#test/contracts/tcp-contract.js'
import { PLATFORMS, resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

const ABOVE_HIGH_WATER_BYTES = 3_000_000

describe.each(PLATFORMS)('TCP on %s', (platform) => {
  let native, tcp

  beforeEach(() => {
    native = resetNativeModules({ platform })
    tcp = require('#platform/tcp.js').createTcp()
  })

  function emitData (id, bytes) {
    native.emitEvent('data', { id, data: Buffer.from(bytes).toString('base64') })
  }

  async function connectClient () {
    const connect = jest.spyOn(native.modules.TcpSockets, 'connect')
    const { client } = await connectPair(tcp)
    return { client, socketId: connect.mock.lastCall[0] }
  }

  async function connectPausedClient () {
    const { client, socketId } = await connectClient()
    emitData(socketId, new Uint8Array(ABOVE_HIGH_WATER_BYTES))
    return { client, socketId }
  }

  describeTcpContract(() => tcp)

  test('passes a received string to the native decoder without re-encoding it', async () => {
    const { client, socketId } = await connectClient()
    const decodeBase64 = jest.spyOn(native.modules.QuickBase64, 'base64ToArrayBuffer')
    // A round trip through bytes would normalize this string to "CQ==".
    native.emitEvent('data', { id: socketId, data: 'CR==' })
    await client.read()
    expect(decodeBase64).toHaveBeenCalledWith('CR==', false)
  })

  test('pauses the native socket when the read queue is full', async () => {
    const pause = jest.spyOn(native.modules.TcpSockets, 'pause')
    const { socketId } = await connectPausedClient()
    expect(pause).toHaveBeenCalledWith(socketId)
  })

  test('resumes the native socket when the read queue drains', async () => {
    const resume = jest.spyOn(native.modules.TcpSockets, 'resume')
    const { client, socketId } = await connectPausedClient()
    await client.read()
    expect(resume).toHaveBeenCalledWith(socketId)
  })

  test('delivers a chunk that arrived between the pause and the close', async () => {
    const { client, socketId } = await connectPausedClient()
    emitData(socketId, [9])
    native.emitEvent(platform === 'ios' ? 'error' : 'end', { id: socketId })
    await client.read()
    expect([...await client.read()]).toEqual([9])
  })

  test('delivers a chunk that arrived before the connect event', async () => {
    const { connect } = native.modules.TcpSockets
    native.modules.TcpSockets.connect = (socketId, ...parameters) => {
      connect(socketId, ...parameters)
      emitData(socketId, [9])
    }
    const { client } = await connectPair(tcp)
    expect([...await client.read()]).toEqual([9])
  })

  test('rejects with UNREACHABLE when timeoutMs elapses', async () => {
    native.modules.TcpSockets.connect = () => {}
    const pendingConnection = tcp.openConnection({ host: '127.0.0.1', port: 1, timeoutMs: 1 })
    await expect(pendingConnection).rejects.toMatchObject({ code: ErrorCode.UNREACHABLE })
  })
})
