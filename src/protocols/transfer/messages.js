import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js'
import { z } from 'zod'

import { MAX_VIEW_LIMIT_SECONDS } from '#shared/limits.js'
import { hasTooManyDirectories } from './directory-count.js'
import { createHexSchema, idSchema, sanitizeDeviceName } from './fields.js'
import { FrameType } from './frames.js'
import { MAX_DIRECTORY_DEPTH, MAX_FILE_BYTES, MAX_FILE_COUNT, MAX_WRONG_PROOFS_PER_PEER, PROTOCOL_VERSION } from './limits.js'
import { createProtocolError, TransferReason } from './reasons.js'

/** Checks the length first, because zod would otherwise report an issue for each of a million bad elements. */
function createArraySchema (elementSchema, maxLength) {
  return z.custom((value) => Array.isArray(value) && value.length <= maxLength).pipe(z.array(elementSchema))
}

// The cost is part of the salt, and a high one would freeze the receiver.
const saltSchema = z.string().regex(/^\$2b\$04\$[./A-Za-z0-9]{22}$/).nullable()
const digestSchema = createHexSchema(32)
const keyShareSchema = createHexSchema(32)
const reasonMessageSchema = z.object({ reason: z.enum(TransferReason).catch(TransferReason.UNKNOWN) })
const emptyMessageSchema = z.object({})
const nameSchema = z.string().max(1024)
const directoryPathSchema = createArraySchema(nameSchema, MAX_DIRECTORY_DEPTH)

const fileSchema = z.object({
  name: nameSchema,
  sizeBytes: z.int().min(0).max(MAX_FILE_BYTES),
  mimeType: z.string().max(255),
  sha256: digestSchema,
  directoryPath: directoryPathSchema
})

const MESSAGE_SCHEMAS = {
  [FrameType.HELLO]: z.object({ protocolVersion: z.int().min(PROTOCOL_VERSION), peerId: idSchema, peerName: z.string() }),
  [FrameType.CHALLENGE]: z
    .object({ sessionId: idSchema, passwordRequired: z.boolean(), salt: saltSchema, nonce: idSchema, keyShare: keyShareSchema })
    .refine(({ passwordRequired, salt }) => passwordRequired === (salt !== null)),
  [FrameType.KEY_SHARE]: z.object({ keyShare: keyShareSchema }),
  [FrameType.WRONG_PROOF]: z.object({ remainingAttempts: z.int().min(1).max(MAX_WRONG_PROOFS_PER_PEER - 1) }),
  [FrameType.REJECT]: reasonMessageSchema,
  [FrameType.AUTH]: z.object({
    sessionId: idSchema,
    proof: digestSchema,
    nonce: idSchema,
    resumeToken: idSchema.nullable(),
    hasManifest: z.boolean()
  }),
  [FrameType.WELCOME]: z.object({ resumeToken: idSchema }),
  [FrameType.MANIFEST]: z.object({
    v: z.literal(PROTOCOL_VERSION),
    sessionId: idSchema,
    senderName: z.string().transform(sanitizeDeviceName),
    files: createArraySchema(fileSchema, MAX_FILE_COUNT),
    emptyDirectories: createArraySchema(directoryPathSchema.refine((path) => path.length > 0), MAX_FILE_COUNT),
    passwordRequired: z.boolean(),
    salt: saltSchema,
    viewLimitSeconds: z.int().min(1).max(MAX_VIEW_LIMIT_SECONDS).nullable()
  }).refine((manifest) => !hasTooManyDirectories(manifest)),
  [FrameType.ACCEPT]: z.object({
    completedFileIndexes: createArraySchema(z.int().min(0), MAX_FILE_COUNT),
    partialFileOffset: z.int().min(0)
  }),
  [FrameType.DECLINE]: reasonMessageSchema,
  [FrameType.START]: emptyMessageSchema,
  [FrameType.COMPLETE]: emptyMessageSchema,
  [FrameType.CONFIRM]: emptyMessageSchema,
  [FrameType.ABORT]: reasonMessageSchema
}

export function encodeMessage (body) {
  return utf8fromStringLoose(JSON.stringify(body))
}

/** Returns the validated body of a JSON frame. */
export function decodeMessage (type, payload) {
  const schema = MESSAGE_SCHEMAS[type]
  if (!schema) throw createProtocolError(`frame type ${type} has no message`)
  try {
    return schema.parse(JSON.parse(utf8toString(payload)))
  } catch (error) {
    throw createProtocolError(`payload of frame type ${type} is malformed`, error)
  }
}
