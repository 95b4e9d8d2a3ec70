import fc from 'fast-check'

import { encodeByte, encodeString, encodeText, encodeUint32 } from '#protocols/ssh/wire.js'
import { AppError } from '#shared/errors.js'
import { runCleanups } from '#test/support/cleanup.js'
import { getPropertyOptions } from '#test/support/property-options.js'

/** Well-formed fields in any order, which get further into a parser than random bytes do. */
export function createFieldsArbitrary (...texts) {
  return fc.array(fc.oneof(
    fc.nat(2).map(encodeByte),
    fc.oneof(fc.nat(16), fc.nat(2 ** 32 - 1)).map(encodeUint32),
    fc.constantFrom('', ...texts).map(encodeText),
    fc.uint8Array().map(encodeString),
    fc.uint8Array()
  ))
}

function applyMutation (bytes, { offset, removedCount, insertedBytes }) {
  return Buffer.concat([bytes.subarray(0, offset), insertedBytes, bytes.subarray(offset + removedCount)])
}

/** The valid `fields` with up to three ranges replaced by arbitrary bytes. */
export function createMutationArbitrary (...fields) {
  const validBytes = Buffer.concat(fields)
  const mutationArbitrary = fc.record({
    offset: fc.nat(validBytes.length),
    removedCount: fc.nat(2),
    insertedBytes: fc.uint8Array({ maxLength: 2 })
  })
  return fc.array(mutationArbitrary, { maxLength: 3 }).map((mutations) => mutations.reduce(applyMutation, validBytes))
}

/** Checks that `parseInput` resolves, or rejects with an AppError, for every input. */
export function assertOnlyCodedErrors (arbitrary, parseInput, { runCount = 200 } = {}) {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    try {
      await parseInput(input)
    } catch (error) {
      if (!(error instanceof AppError)) throw error
    }
  })
  return fc.assert(property.afterEach(runCleanups), getPropertyOptions(runCount))
}
