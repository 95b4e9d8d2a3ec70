import mime from 'mime'
import { z } from 'zod'

import { createId } from '#shared/create-id.js'
import { createTimestamp } from '#shared/create-timestamp.js'
import { splitName } from './names.js'

export const ItemKind = Object.freeze({ FILE: 'file', DIRECTORY: 'folder' })
export const ItemSource = Object.freeze({ IMPORT: 'import', RECEIVED: 'received', SERVER: 'server' })

export const LibraryErrorCode = Object.freeze({
  DIRECTORY_NOT_FOUND: 'directory-not-found',
  ITEM_IN_USE: 'item-in-use',
  MOVE_INTO_ITSELF: 'move-into-itself'
})

const DIRECTORY_FIELDS = { kind: ItemKind.DIRECTORY, localPath: '', sizeBytes: 0, mimeType: 'inode/directory', expiresAt: null }
const UNKNOWN_MIME_TYPE = 'application/octet-stream'

const optionalString = z.string().nullable().default(null)

/** @typedef {z.infer<typeof itemSchema>} Item */
export const itemSchema = z.object({
  id: z.string(),
  // Null at the top of the Library.
  parentId: z.string().nullable(),
  kind: z.enum(ItemKind),
  name: z.string().min(1),
  // Relative to `contentDirectory`, because iOS moves the container on update. Empty for a directory.
  localPath: z.string(),
  sizeBytes: z.int().nonnegative(),
  mimeType: z.string(),
  createdAt: z.iso.datetime(),
  modifiedAt: z.iso.datetime(),
  source: z.enum(ItemSource),
  expiresAt: z.iso.datetime().nullable().default(null),
  senderName: optionalString,
  serverAddress: optionalString,
  // A resumed session finds its files by `fileIndex` and its directories by `sourcePath`, wherever they are by then.
  sessionId: optionalString,
  fileIndex: z.int().nullable().default(null),
  sourcePath: optionalString
})

export function isDirectory (item) {
  return item.kind === ItemKind.DIRECTORY
}

export function isExpiring (item) {
  return item.expiresAt !== null
}

export function getMimeType (name, fallbackMimeType = UNKNOWN_MIME_TYPE) {
  return mime.getType(splitName(name).extension) ?? fallbackMimeType
}

/** The schema drops unknown fields, and refuses a row that the next start-up could not read. */
function createItem ({ clock }, fields) {
  const createdAt = createTimestamp(clock)
  return itemSchema.parse({ source: ItemSource.IMPORT, ...fields, createdAt, modifiedAt: fields.modifiedAt ?? createdAt })
}

export function createFileItem (services, fields) {
  return createItem(services, { ...fields, kind: ItemKind.FILE, localPath: fields.id, mimeType: getMimeType(fields.name) })
}

export function createDirectoryItem (services, fields) {
  return createItem(services, { ...fields, ...DIRECTORY_FIELDS, id: createId(services.crypto) })
}
