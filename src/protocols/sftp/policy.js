import { MAX_POLICY_BYTES, POLICY_FILE_NAME, PolicyLocation, RemoteErrorCode } from '#protocols/remote-fs.js'
import { joinChunks } from '#protocols/ssh/wire.js'
import { AppError } from '#shared/errors.js'
import { OpenFlag } from './packets.js'
import { joinPath } from './paths.js'
import { readRange } from './ranges.js'
import { consumeHandle } from './read-handle.js'
import { openFile } from './requests.js'

const { ACCESS_DENIED, PATH_NOT_FOUND } = RemoteErrorCode

async function readPolicyFile (context, directory) {
  const path = joinPath(directory, POLICY_FILE_NAME)
  const handle = await openFile(context, path, OpenFlag.READ)
  const policyRange = { handle, offset: 0, length: MAX_POLICY_BYTES + 1 }
  const { chunks, isEndOfFile } = await consumeHandle(context, handle, (handleContext) => readRange(handleContext, policyRange))
  if (!isEndOfFile) throw new AppError(RemoteErrorCode.POLICY_TOO_LARGE, `${path} exceeds MAX_POLICY_BYTES ${MAX_POLICY_BYTES}`)
  return joinChunks(chunks)
}

export async function fetchPolicy (context) {
  const candidates = [
    // Some servers let a user read nothing outside the start directory.
    { location: PolicyLocation.ROOT, directory: '/', absenceCodes: [PATH_NOT_FOUND, ACCESS_DENIED] },
    { location: PolicyLocation.START_DIRECTORY, directory: context.startDirectory, absenceCodes: [PATH_NOT_FOUND] }
  ]
  for (const { location, directory, absenceCodes } of candidates) {
    try {
      return { bytes: await readPolicyFile(context, directory), location }
    } catch (error) {
      if (!absenceCodes.includes(error.code)) throw error
    }
  }
  return null
}
