/**
 * Reads exact byte counts from a Connection, so that a parser does not depend on chunk boundaries.
 * @param {{ read: () => Promise<Uint8Array> }} connection
 */
export function createByteReader (connection) {
  let remainder = new Uint8Array(0)

  function takeBytes (maxLength) {
    const bytes = remainder.subarray(0, maxLength)
    remainder = remainder.subarray(bytes.length)
    return bytes
  }

  /** Fills `target`, and resolves to it. */
  async function readInto (target) {
    let offset = 0
    while (offset < target.length) {
      if (remainder.length === 0) remainder = await connection.read()
      const part = takeBytes(target.length - offset)
      target.set(part, offset)
      offset += part.length
    }
    return target
  }

  /** The caller bounds `length`, because it is allocated before the bytes arrive. */
  async function readBytes (length) {
    return remainder.length >= length ? takeBytes(length) : readInto(new Uint8Array(length))
  }

  return { readBytes, readInto }
}
