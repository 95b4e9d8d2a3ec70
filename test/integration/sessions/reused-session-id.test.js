// A sessionId is public, because the sender advertises it. So another sender can announce the same one.
import { receiveSessionClosed, selectNearbySessions } from '#core/receive-session/index.js'
import { selectSendSession, sendSessionEnded } from '#core/send-session/index.js'
import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { readLibraryTree, storeItems } from '#test/support/library.js'
import { completeTransfer } from '#test/support/sessions.js'
import { startDevice } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'

const SESSION_ID = 'ab'.repeat(16)

let bus
let receiver

async function sendUnderSessionId (tree, options) {
  const sender = await startDevice({ bus })
  await storeItems(sender, tree)
  const { crypto } = sender.services
  const randomBytes = jest.fn(crypto.randomBytes).mockReturnValueOnce(Buffer.from(SESSION_ID, 'hex'))
  sender.services.crypto = { ...crypto, randomBytes }
  await completeTransfer({ sender, receiver }, options)
  expect(sender.select(selectSendSession).id).toBe(SESSION_ID)

  sender.dispatch(sendSessionEnded())
  receiver.dispatch(receiveSessionClosed())
  await waitUntil(() => receiver.select(selectNearbySessions).length === 0)
}

beforeEach(async () => {
  bus = createMessageBus()
  receiver = await startDevice({ bus })
})

test.each([null, 600])("a file with viewLimitSeconds %s does not count as another sender's", async (viewLimitSeconds) => {
  await sendUnderSessionId({ 'a.txt': 'fake' }, { viewLimitSeconds })

  await sendUnderSessionId({ 'a.txt': 'real' })

  expect(readLibraryTree(receiver).Received).toEqual({ 'a.txt': 'fake', 'a (2).txt': 'real' })
})

test('a sender cannot add a file to the directory of another sender', async () => {
  await sendUnderSessionId({ Minutes: { 'a.txt': 'real' } })

  await sendUnderSessionId({ Minutes: { 'b.txt': 'added' } })

  expect(readLibraryTree(receiver).Received.Minutes).toEqual({ 'a.txt': 'real' })
})
