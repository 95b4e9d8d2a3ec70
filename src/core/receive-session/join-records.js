// A device that joins a session again, also after it was killed, is the same peer to the sender.
// The records are in the keychain because a resume token is a secret.
import { intersection, range } from 'es-toolkit'
import { z } from 'zod'

import { createId } from '#shared/create-id.js'

const CREDENTIAL_REF = 'join-records'
const MAX_RECORD_COUNT = 8

/** Returns `[start, end)` pairs. Android may encrypt the entry in a slow secure element, so it has to stay small. */
function convertToRanges (indexes) {
  const ranges = []
  for (const index of [...indexes].sort((left, right) => left - right)) {
    const lastRange = ranges.at(-1)
    if (lastRange && index <= lastRange[1]) lastRange[1] = index + 1
    else ranges.push([index, index + 1])
  }
  return ranges
}

function convertToIndexes (ranges) {
  return ranges.flatMap(([start, end]) => range(start, end))
}

const recordsSchema = z.array(z.object({
  peerId: z.string(),
  sessionId: z.string().nullable(),
  endpoint: z.object({ addresses: z.array(z.string()).default([]), port: z.number().optional() }),
  resumeToken: z.string().nullable(),
  qualifiedSessionId: z.string().optional(),
  /** The files of `qualifiedSessionId` that were stored with a viewing limit. Unlike their rows, these outlive the expiry. */
  expiringFileIndexes: z.array(z.tuple([z.int(), z.int()])).transform(convertToIndexes)
}))

// Only rejoining depends on the records, so a keychain failure does not stop a transfer.
async function readRecords (keychain) {
  try {
    return recordsSchema.parse(JSON.parse(await keychain.getSecret(CREDENTIAL_REF) ?? '[]'))
  } catch (error) {
    console.warn(`keychain entry "${CREDENTIAL_REF}" could not be read`, error)
    return []
  }
}

async function writeRecords (keychain, records) {
  const storedRecords = records
    .slice(0, MAX_RECORD_COUNT)
    .map((record) => ({ ...record, expiringFileIndexes: convertToRanges(record.expiringFileIndexes) }))
  try {
    await keychain.setSecret(CREDENTIAL_REF, JSON.stringify(storedRecords))
  } catch (error) {
    console.warn(`keychain entry "${CREDENTIAL_REF}" could not be written`, error)
  }
}

function isSameSession (record, { summary, endpoint }) {
  if (summary && record.sessionId) return record.sessionId === summary.sessionId
  return record.endpoint.port === endpoint.port && intersection(record.endpoint.addresses, endpoint.addresses ?? []).length > 0
}

/** Finds or creates the record of the session at `target`. */
export async function openJoinRecord ({ keychain, crypto }, target) {
  const records = await readRecords(keychain)
  const storedRecord = records.find((record) => isSameSession(record, target))
  const otherRecords = records.filter((record) => record !== storedRecord)
  let record = storedRecord ?? {
    peerId: createId(crypto),
    sessionId: target.summary?.sessionId ?? null,
    resumeToken: null,
    expiringFileIndexes: []
  }

  function updateRecord (changes) {
    record = { ...record, ...changes }
    return writeRecords(keychain, [record, ...otherRecords])
  }

  function getExpiringFileIndexes (qualifiedSessionId) {
    return qualifiedSessionId === record.qualifiedSessionId ? record.expiringFileIndexes : []
  }

  function addExpiringFileIndexes (qualifiedSessionId, fileIndexes) {
    const expiringFileIndexes = [...getExpiringFileIndexes(qualifiedSessionId), ...fileIndexes]
    return updateRecord({ qualifiedSessionId, expiringFileIndexes })
  }

  await updateRecord({ endpoint: target.endpoint })
  return {
    getRecord: () => record,
    getExpiringFileIndexes,
    addExpiringFileIndexes,
    saveResumeToken: ({ sessionId, resumeToken }) => updateRecord({ sessionId, resumeToken })
  }
}
