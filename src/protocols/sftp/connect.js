import { CONNECT_TIMEOUT_MS, RemoteErrorCode } from '#protocols/remote-fs.js'
import { openSshSubsystem } from '#protocols/ssh/index.js'
import { addAbortListener } from '#shared/abort.js'
import { AppError } from '#shared/errors.js'
import { FileType } from './packets.js'
import { fetchAttributes, fetchLimits, resolveRealPath } from './requests.js'
import { openSftpSession } from './session.js'

/** §6.2: a relative path starts in the user's default directory, which is what "~" means in a path or an sftp: URL. */
async function resolveStartDirectory (context, basePath) {
  const startDirectory = await resolveRealPath(context, basePath.replace(/^\/?~(?=\/|$)/, '.') || '.')
  // REALPATH succeeds even when the last name of the path does not exist.
  const { fileType } = await fetchAttributes(context, startDirectory, { followLinks: true })
  if (fileType === FileType.REGULAR) throw new AppError(RemoteErrorCode.PATH_NOT_FOUND, `basePath ${basePath} is not a directory`)
  return startDirectory
}

/** Opens TCP, SSH and SFTP in turn. The connection stays open until `closeSignal` aborts or the session fails. */
export async function connectSftp ({ tcp, crypto }, { host, port, basePath, username, password, hostKey, closeSignal }) {
  const connection = await tcp.openConnection({ host, port, timeoutMs: CONNECT_TIMEOUT_MS, signal: closeSignal })
  const closeConnection = () => connection.close()
  addAbortListener(closeSignal, closeConnection)

  const sshOptions = { connection, crypto, trustedHostKey: hostKey, username, password }
  const channel = await openSshSubsystem({ ...sshOptions, subsystemName: 'sftp' })
  const session = await openSftpSession({ channel, closeConnection })
  const [limits, startDirectory] = await Promise.all([fetchLimits({ session }), resolveStartDirectory({ session }, basePath)])
  return { session, limits, startDirectory }
}
