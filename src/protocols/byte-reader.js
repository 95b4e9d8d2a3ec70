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

  /** The caller bounds `length`, because it is allocated before the bytes arrive. */
  async function readBytes (length) {
    if (remainder.length >= length) return takeBytes(length)

    const bytes = new Uint8Array(length)
    let offset = 0
    while (offset < length) {
      if (remainder.length === 0) remainder = await connection.read()
      const part = takeBytes(length - offset)
      bytes.set(part, offset)
      offset += part.length
    }
    return bytes
  }

  return { readBytes }
}
