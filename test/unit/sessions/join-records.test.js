import { randomBytes } from 'node:crypto'
import { range } from 'es-toolkit'
import fc from 'fast-check'

import { openJoinRecord } from '#core/receive-session/join-records.js'
import { createMemoryKeychain } from '#dev/stand-ins/memory-storage.js'
import { MAX_FILE_COUNT } from '#protocols/transfer/limits.js'
import { getPropertyOptions } from '#test/support/property-options.js'

const QUALIFIED_SESSION_ID = 'session:digest'
const TARGET = { summary: { sessionId: 'session' }, endpoint: { addresses: ['127.0.0.1'], port: 4000 } }

function openRecord (keychain) {
  return openJoinRecord({ keychain, crypto: { randomBytes } }, TARGET)
}

test('restores the indexes of expiring files, in whatever order they were added', async () => {
  await fc.assert(fc.asyncProperty(fc.array(fc.nat(20), { maxLength: 30 }), async (fileIndexes) => {
    const keychain = createMemoryKeychain()
    await (await openRecord(keychain)).addExpiringFileIndexes(QUALIFIED_SESSION_ID, fileIndexes)

    const expiringFileIndexes = (await openRecord(keychain)).getExpiringFileIndexes(QUALIFIED_SESSION_ID)

    expect(new Set(expiringFileIndexes)).toEqual(new Set(fileIndexes))
  }), getPropertyOptions(50))
})

test('keeps the keychain entry of the largest session under 1 KB', async () => {
  const keychain = createMemoryKeychain()

  await (await openRecord(keychain)).addExpiringFileIndexes(QUALIFIED_SESSION_ID, range(MAX_FILE_COUNT))

  const [secret] = keychain.secrets.values()
  expect(secret.length).toBeLessThan(1000)
})
