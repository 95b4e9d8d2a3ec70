// The server's side of the transport layer, one step at a time, for behaviour that no real server can be made to show.
// It reuses the client's packet code, so it checks the client's decisions; the interop tests check the encodings.
import crypto from 'node:crypto'
import { ed25519, x25519 } from '@noble/curves/ed25519.js'

import { createByteReader } from '#protocols/byte-reader.js'
import { exchangeIdentifications } from '#protocols/ssh/identification.js'
import { deriveCiphers } from '#protocols/ssh/key-exchange.js'
import { createMessage, MessageType } from '#protocols/ssh/messages.js'
import { createOffer, encodeKexInit, negotiateAlgorithms } from '#protocols/ssh/negotiation.js'
import { createPacketReader, createPacketWriter } from '#protocols/ssh/packets.js'
import { encodeMpint, encodeString, encodeText } from '#protocols/ssh/wire.js'

// first_kex_packet_follows precedes the reserved uint32 that ends KEXINIT.
const GUESS_FLAG_OFFSET_FROM_END = 5

const hashBytes = (...fields) => crypto.createHash('sha256').update(Buffer.concat(fields)).digest()
const encodeBlob = (bytes) => Buffer.concat([encodeText('ssh-ed25519'), encodeString(bytes)])

export function createSigningKey () {
  const { secretKey, publicKey } = ed25519.keygen()
  const keyBlob = encodeBlob(publicKey)
  return {
    keyBlob,
    hostKey: { algorithm: 'ssh-ed25519', fingerprint: `SHA256:${hashBytes(keyBlob).toString('base64').replace('=', '')}` },
    signHash: (exchangeHash) => encodeBlob(ed25519.sign(exchangeHash, secretKey))
  }
}

export async function createScriptedServer ({ connection, isStrict }) {
  const byteReader = createByteReader(connection)
  const { client: identification } = await exchangeIdentifications({ connection, byteReader })
  const packetReader = createPacketReader(byteReader)
  const packetWriter = createPacketWriter({ connection, crypto })
  // Unlike GCM, these MACs cover the sequence number.
  const defaultOffer = { ...createOffer(null), outgoingCipher: ['aes128-ctr'], incomingCipher: ['aes128-ctr'] }
  if (isStrict) defaultOffer.keyExchange.push('kex-strict-s-v00@openssh.com')
  let sessionId = null

  /** `guessedMessage` follows KEXINIT as a guess. `clientKexInit` is for a caller that has already read that message. */
  async function exchangeKeys ({ signingKey, offerOverrides, guessedMessage, clientKexInit }) {
    const offer = { ...defaultOffer, ...offerOverrides }
    const serverKexInit = encodeKexInit({ crypto, offer, isInitialExchange: false })
    serverKexInit[serverKexInit.length - GUESS_FLAG_OFFSET_FROM_END] = guessedMessage ? 1 : 0
    await packetWriter.writeMessages([serverKexInit])
    if (guessedMessage) await packetWriter.writeMessages(guessedMessage)
    const { payload } = clientKexInit ?? await packetReader.readMessage()
    const clientPublicKey = (await packetReader.readMessage()).reader.readString()

    const { secretKey, publicKey } = x25519.keygen()
    const sharedSecret = x25519.getSharedSecret(secretKey, clientPublicKey)
    const hashedStrings = [identification, identification, payload, serverKexInit, signingKey.keyBlob, clientPublicKey, publicKey]
    const exchangeHash = hashBytes(...hashedStrings.map(encodeString), encodeMpint(sharedSecret))
    const replyFields = [signingKey.keyBlob, publicKey, signingKey.signHash(exchangeHash)].map(encodeString)
    const reply = createMessage(MessageType.KEX_ECDH_REPLY, ...replyFields)
    await packetWriter.writeMessages(reply, createMessage(MessageType.NEWKEYS))
    await packetReader.readMessage()

    sessionId ??= exchangeHash
    const algorithms = negotiateAlgorithms(offer, payload)
    const clientCiphers = deriveCiphers({ crypto, algorithms, sharedSecret, exchangeHash, sessionId })
    packetWriter.setCipher(clientCiphers.incoming, { resetSequenceNumber: isStrict })
    packetReader.setCipher(clientCiphers.outgoing, { resetSequenceNumber: isStrict })
  }

  return { exchangeKeys, readMessage: packetReader.readMessage, writeMessages: packetWriter.writeMessages }
}
