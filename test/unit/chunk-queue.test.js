import { createChunkQueue } from '#shared/chunk-queue.js'

function createOverfullQueue () {
  const source = { isPaused: false }
  const queue = createChunkQueue({
    highWaterBytes: 4,
    onPause: () => { source.isPaused = true },
    onResume: () => { source.isPaused = false }
  })
  queue.push(Uint8Array.of(1, 2, 3, 4, 5))
  return { queue, source }
}

test('pauses the source above highWaterBytes', () => {
  expect(createOverfullQueue().source.isPaused).toBe(true)
})

test('resumes the source once the queue drains', async () => {
  const { queue, source } = createOverfullQueue()

  await queue.read()

  expect(source.isPaused).toBe(false)
})

test('delivers queued chunks after it has ended', async () => {
  const { queue } = createOverfullQueue()

  queue.end(new Error('closed'))

  expect(await queue.read()).toEqual(Uint8Array.of(1, 2, 3, 4, 5))
})

test('discards queued chunks when it is destroyed', async () => {
  const { queue } = createOverfullQueue()

  queue.destroy(new Error('closed'))

  await expect(queue.read()).rejects.toThrow('closed')
})
