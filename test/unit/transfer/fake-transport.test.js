import { ErrorCode } from '#shared/errors.js'
import { describeTransportContract } from '#test/contracts/transport-contract.js'
import { createFakeTransportNetwork } from '#test/support/fake-transport.js'

describeTransportContract(() => createFakeTransportNetwork().createTransport)

test('dropConnections ends the connections of that device', async () => {
  const { createTransport } = createFakeTransportNetwork()
  const [sender, receiver] = [createTransport(), createTransport()]
  const { signal } = new AbortController()
  await sender.advertiseSession({ summary: { sessionId: 'a1' }, onConnection: () => {}, signal })
  const connection = await receiver.joinSession({ endpoint: { sessionId: 'a1' }, signal })

  sender.dropConnections()

  await expect(connection.read()).rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST })
})
