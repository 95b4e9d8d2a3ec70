/** Reads whole chunks until `minByteCount` bytes have arrived, so surplus bytes in the last chunk are returned too. */
export async function readBuffer (connection, minByteCount) {
  const chunks = []
  let receivedBytes = 0
  while (receivedBytes < minByteCount) {
    const chunk = await connection.read()
    chunks.push(chunk)
    receivedBytes += chunk.length
  }
  return Buffer.concat(chunks)
}
