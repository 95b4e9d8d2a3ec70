// On first use, @noble/curves builds a table of base point multiples. That blocks the JavaScript thread several times
// longer than the two multiplications of a key exchange take without it. A window size of 1 disables the table.
import { ed25519, x25519 } from '@noble/curves/ed25519.js'
import { p256, p384, p521 } from '@noble/curves/nist.js'

for (const curve of [ed25519, p256, p384, p521]) curve.Point.BASE.precompute(1)

export { ed25519, p256, p384, p521, x25519 }
