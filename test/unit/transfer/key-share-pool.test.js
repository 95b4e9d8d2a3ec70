import crypto from 'node:crypto'
import { range } from 'es-toolkit'

import { createKeySharePool } from '#protocols/transfer/sender/key-share-pool.js'

function createPool () {
  const randomBytes = jest.fn(crypto.randomBytes)
  return { randomBytes, ...createKeySharePool({ crypto: { randomBytes }, passwordHash: new Uint8Array(0) }) }
}

test.each(['nonce', 'scalar', 'keyShare'])('never repeats a %s, also after the pool is empty', async (fieldName) => {
  const { fillPool, takeKeyShare } = createPool()
  await fillPool(2)

  const keyShares = await Promise.all(range(4).map(takeKeyShare))

  expect(new Set(keyShares.map((keyShare) => keyShare[fieldName])).size).toBe(4)
})

test('hands out a prepared key share without generating another', async () => {
  const { fillPool, takeKeyShare, randomBytes } = createPool()
  await fillPool(1)
  randomBytes.mockClear()

  await takeKeyShare()

  expect(randomBytes).not.toHaveBeenCalled()
})

test('stops filling once a key share is taken', async () => {
  const { fillPool, takeKeyShare, randomBytes } = createPool()
  const filling = fillPool(5)
  await takeKeyShare()
  randomBytes.mockClear()

  await filling

  expect(randomBytes).not.toHaveBeenCalled()
})
