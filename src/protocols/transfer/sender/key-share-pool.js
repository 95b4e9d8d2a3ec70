// The sender's key share does not depend on the receiver, so it is computed while the session waits for one.
// Each key share, with its nonce and scalar, is handed out once.
import { createKeyShare } from '#protocols/transfer/key-exchange.js'
import { createId } from '#shared/create-id.js'

export function createKeySharePool ({ crypto, passwordHash }) {
  const keyShares = []
  let isFilling = false

  async function generateKeyShare () {
    const nonce = createId(crypto)
    return { nonce, ...await createKeyShare({ crypto, passwordHash, nonce }) }
  }

  /** Computes one at a time, and stops when the first receiver needs the processor for its handshake. */
  async function fillPool (count) {
    isFilling = true
    for (let index = 0; index < count; index += 1) {
      keyShares.push(generateKeyShare())
      await keyShares.at(-1)
      if (!isFilling) return
    }
  }

  function stopFilling () {
    isFilling = false
  }

  /** Resolves to `{ nonce, scalar, keyShare }`. */
  function takeKeyShare () {
    stopFilling()
    return keyShares.shift() ?? generateKeyShare()
  }

  return { fillPool, stopFilling, takeKeyShare }
}
