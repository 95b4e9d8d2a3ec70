import { readFileSync } from 'node:fs'
import { fromHex } from '@exodus/bytes/hex.js'
import { bytesToNumberLE } from '@noble/curves/utils.js'
import { mapValues } from 'es-toolkit'

import { calculateGenerator, calculateSharedPoint, deriveSessionKey } from '#protocols/transfer/cpace.js'
import { TransferReason } from '#protocols/transfer/index.js'

const fixture = JSON.parse(readFileSync('test/fixtures/cpace-ristretto255.json', 'utf8'))
const vectors = mapValues(fixture.G_Coffee25519, (hex) => fromHex(hex))
const points = fixture.G_Coffee25519_points
const validScalar = bytesToNumberLE(fromHex(points.Valid.s))
const generatorInput = { secret: vectors.PRS, channelId: vectors.CI, nonce: vectors.sid }

test('derives the published generator', () => {
  expect(calculateGenerator(generatorInput).toBytes()).toEqual(vectors.g)
})

test.each([['Ya', 'ya'], ['Yb', 'yb']])('derives the published key share %s', (keyShareName, scalarName) => {
  const keyShare = calculateGenerator(generatorInput).multiply(bytesToNumberLE(vectors[scalarName])).toBytes()

  expect(keyShare).toEqual(vectors[keyShareName])
})

test.each([['ya', 'Yb'], ['yb', 'Ya']])('derives the published shared point from %s and %s', (scalarName, keyShareName) => {
  const sharedPoint = calculateSharedPoint({ scalar: bytesToNumberLE(vectors[scalarName]), keyShare: vectors[keyShareName] })

  expect(sharedPoint).toEqual(vectors.K)
})

test('derives the published initiator-responder session key', () => {
  const sessionKey = deriveSessionKey({
    nonce: vectors.sid,
    sharedPoint: vectors.K,
    initiator: { keyShare: vectors.Ya, associatedData: vectors.ADa },
    responder: { keyShare: vectors.Yb, associatedData: vectors.ADb }
  })

  expect(sessionKey).toEqual(vectors.ISK_IR)
})

test('multiplies the published valid point', () => {
  const sharedPoint = calculateSharedPoint({ scalar: validScalar, keyShare: fromHex(points.Valid.X) })

  expect(sharedPoint).toEqual(fromHex(points.Valid['G.scalar_mult_vfy(s,X)']))
})

test.each(['Invalid Y1', 'Invalid Y2'])('rejects the published point "%s"', (pointName) => {
  const input = { scalar: validScalar, keyShare: fromHex(points[pointName]) }

  expect(() => calculateSharedPoint(input)).toThrow(expect.objectContaining({ code: TransferReason.PROTOCOL_VIOLATION }))
})
