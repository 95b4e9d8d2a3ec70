// Anyone on the network can publish a record, so each field is validated before it is listed.
import { z } from 'zod'

import { idSchema, sanitizeDeviceName } from '#protocols/transfer/fields.js'
import { MAX_FILE_BYTES, MAX_FILE_COUNT } from '#protocols/transfer/limits.js'
import { orderAddresses } from './addresses.js'

function createCountSchema (maxValue) {
  return z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(maxValue))
}

const serviceSchema = z.object({
  addresses: z.array(z.string()).transform(orderAddresses).refine((addresses) => addresses.length > 0),
  port: z.int().min(1).max(65535),
  txt: z.object({
    id: idSchema,
    name: z.string().transform(sanitizeDeviceName),
    files: createCountSchema(MAX_FILE_COUNT),
    bytes: createCountSchema(MAX_FILE_COUNT * MAX_FILE_BYTES),
    password: z.enum(['0', '1'])
  })
})

export function encodeTxtRecord ({ sessionId, senderName, fileCount, totalBytes, passwordRequired }) {
  return {
    id: sessionId,
    name: senderName,
    files: String(fileCount),
    bytes: String(totalBytes),
    password: passwordRequired ? '1' : '0'
  }
}

/** Returns the DiscoveredSession of an MdnsService, or null when the record is malformed. */
export function parseService (service) {
  const { success, data } = serviceSchema.safeParse(service)
  if (!success) return null
  const { addresses, port, txt } = data
  return {
    sessionId: txt.id,
    senderName: txt.name,
    fileCount: txt.files,
    totalBytes: txt.bytes,
    passwordRequired: txt.password === '1',
    endpoint: { addresses, port }
  }
}
