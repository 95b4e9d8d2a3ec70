// Algorithm negotiation, RFC 4253 §7.1.
import { concatBytes } from '@noble/hashes/utils.js'
import { partition } from 'es-toolkit'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'
import { CIPHERS, MACS } from './ciphers.js'
import { HOST_KEY_ALGORITHMS } from './host-keys.js'
import { KEY_EXCHANGE_METHODS } from './key-agreement.js'
import { MessageType } from './messages.js'
import { createWireReader, encodeBoolean, encodeByte, encodeNameList, encodeUint32 } from './wire.js'

const COOKIE_BYTES = 16
const STRICT_CLIENT_MARKER = 'kex-strict-c-v00@openssh.com'
const STRICT_SERVER_MARKER = 'kex-strict-s-v00@openssh.com'

/** The name-lists of KEXINIT, in wire order. "Outgoing" is from the client to the server. */
const NAME_LIST_CATEGORIES = [
  'keyExchange', 'hostKey', 'outgoingCipher', 'incomingCipher', 'outgoingMac', 'incomingMac',
  'outgoingCompression', 'incomingCompression', 'outgoingLanguage', 'incomingLanguage'
]

/** The trusted key's type comes first, so that a server that has gained a key type still presents the trusted key. */
export function createOffer (trustedHostKey) {
  const isTrustedType = (name) => HOST_KEY_ALGORITHMS[name].keyType === trustedHostKey?.algorithm
  const [trustedTypeNames, otherNames] = partition(Object.keys(HOST_KEY_ALGORITHMS), isTrustedType)
  return {
    keyExchange: Object.keys(KEY_EXCHANGE_METHODS),
    hostKey: [...trustedTypeNames, ...otherNames],
    outgoingCipher: Object.keys(CIPHERS),
    incomingCipher: Object.keys(CIPHERS),
    outgoingMac: Object.keys(MACS),
    incomingMac: Object.keys(MACS),
    outgoingCompression: ['none'],
    incomingCompression: ['none'],
    outgoingLanguage: [],
    incomingLanguage: []
  }
}

/** OpenSSH PROTOCOL "strict key exchange extension": the marker is valid in the initial KEXINIT only. */
export function encodeKexInit ({ crypto, offer, isInitialExchange }) {
  const nameLists = isInitialExchange ? { ...offer, keyExchange: [...offer.keyExchange, STRICT_CLIENT_MARKER] } : offer
  return concatBytes(
    encodeByte(MessageType.KEXINIT),
    crypto.randomBytes(COOKIE_BYTES),
    ...NAME_LIST_CATEGORIES.map((category) => encodeNameList(nameLists[category])),
    encodeBoolean(false), // first_kex_packet_follows
    encodeUint32(0) // reserved
  )
}

/** In each category, selects the first name of `offer` that the server lists too. */
export function negotiateAlgorithms (offer, serverKexInit) {
  const reader = createWireReader(serverKexInit)
  reader.skipBytes(1 + COOKIE_BYTES)
  const serverOffer = Object.fromEntries(NAME_LIST_CATEGORIES.map((category) => [category, reader.readNameList()]))
  const hasGuessedPacket = reader.readBoolean()

  function selectName (category) {
    const name = offer[category].find((candidate) => serverOffer[category].includes(candidate))
    if (name) return name
    throw new AppError(RemoteErrorCode.UNSUPPORTED_ALGORITHM, `no supported ${category} algorithm in "${serverOffer[category]}"`)
  }

  function selectProtection (direction) {
    selectName(`${direction}Compression`)
    const cipherName = selectName(`${direction}Cipher`)
    // OpenSSH PROTOCOL "AES-GCM": the MAC lists are ignored.
    return { cipherName, macName: CIPHERS[cipherName].isAead ? null : selectName(`${direction}Mac`) }
  }

  // §7: a guess is right only if both sides prefer the same key exchange and host key algorithms.
  const isGuessRight = ['keyExchange', 'hostKey'].every((category) => serverOffer[category][0] === offer[category][0])
  return {
    keyExchangeName: selectName('keyExchange'),
    hostKeyName: selectName('hostKey'),
    outgoing: selectProtection('outgoing'),
    incoming: selectProtection('incoming'),
    hasStrictMarker: serverOffer.keyExchange.includes(STRICT_SERVER_MARKER),
    hasWrongGuess: hasGuessedPacket && !isGuessRight
  }
}
