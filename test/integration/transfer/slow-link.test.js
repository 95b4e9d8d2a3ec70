import { flow, range, sumBy, windowed } from 'es-toolkit'

import { TransportKind } from '#protocols/transport.js'
import { installFakeTime } from '#test/support/transfer/fake-time.js'
import { createRateLimit, createRecorder } from '#test/support/transfer/links.js'
import { createFile, DONE_OUTCOME, runTransfer, startSender } from '#test/support/transfer/peers.js'

const BYTES_PER_SECOND = 10_000
const SIZE_BYTES = 500_000

installFakeTime()

async function runBluetoothTransfer ({ files = [createFile({ sizeBytes: SIZE_BYTES })] } = {}) {
  const frames = []
  const progress = { sender: [], receiver: [] }
  const onChange = ({ peers }) => progress.sender.push(peers[0].bytesSent)
  const sender = await startSender({ transportKind: TransportKind.BLUETOOTH, files, onChange })
  const { outcome } = await runTransfer(sender, {
    wrapSenderEnd: flow(createRateLimit(BYTES_PER_SECOND), createRecorder(frames)),
    wrapReceiverEnd: createRecorder(frames),
    onProgress: ({ receivedBytes }) => progress.receiver.push(receivedBytes)
  })
  return { outcome, frames, progress }
}

test.each(['sender', 'receiver'])('progress of the %s moves at least twice a second at 10 kB/s', async (role) => {
  const { progress } = await runBluetoothTransfer()

  const steps = windowed([0, ...progress[role], SIZE_BYTES], 2).map(([previous, next]) => next - previous)
  expect(Math.max(...steps)).toBeLessThanOrEqual(BYTES_PER_SECOND / 2)
})

test('frames and heartbeats add under 1% at 10 kB/s', async () => {
  const { outcome, frames } = await runBluetoothTransfer()

  expect(outcome).toEqual(DONE_OUTCOME)
  expect(sumBy(frames, ({ bytes }) => bytes.length)).toBeLessThan(1.01 * SIZE_BYTES)
})

test('a frame may take longer than the inactivity timeout', async () => {
  const files = range(600).map(() => createFile({ name: 'n'.repeat(250), sizeBytes: 1 }))

  const { outcome } = await runBluetoothTransfer({ files })

  expect(outcome).toEqual(DONE_OUTCOME)
})
