// A sessionId is advertised, so another sender can claim it, and its files would then count as already received.
import { toHex } from '@exodus/bytes/hex.js'
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'

/** Returns `manifest` with its SHA-256 appended to `sessionId`. Only a session with the same content has the same result. */
export function qualifyManifest (crypto, manifest) {
  const digest = crypto.createHash('sha256').update(utf8fromStringLoose(JSON.stringify(manifest))).digest()
  return { ...manifest, sessionId: `${manifest.sessionId}:${toHex(digest)}` }
}
