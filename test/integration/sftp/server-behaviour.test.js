import { randomBytes } from 'node:crypto'

import { POLICY_FILE_NAME, PolicyLocation, RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { createCancellation, downloadText, listEntryNames, uploadContent } from '#test/support/remote-files.js'
import { startDevelopmentSftpServer } from '#test/support/ssh/development-server.js'
import { connectClient } from '#test/support/ssh/sftp-client.js'

const HOME_DIRECTORY = '/home/alice'
const CONTENT = randomBytes(700_000).toString('hex')

async function connectWithFiles (files, { serverOptions, ...clientOptions } = {}) {
  const server = await startDevelopmentSftpServer(serverOptions)
  for (const [path, content] of Object.entries(files)) server.tree.writeFile(path, content)
  return { tree: server.tree, remoteFs: await connectClient(server, clientOptions) }
}

function throwSystemError (code, message = code) {
  throw Object.assign(new Error(message), { code })
}

function denyPathsOutsideHome (handlers) {
  return Object.fromEntries(['OPEN', 'OPENDIR', 'STAT', 'LSTAT'].map((name) => [
    name,
    (path, flags) => path.startsWith(HOME_DIRECTORY) ? handlers[name](path, flags) : throwSystemError('EACCES')
  ]))
}

describe('start directory', () => {
  test('opens in a chroot whose home is "/"', async () => {
    const { remoteFs } = await connectWithFiles({ 'a.txt': '' })
    expect(await listEntryNames(remoteFs)).toEqual(['a.txt'])
  })

  test('opens when "/" is unreadable', async () => {
    const serverOptions = { homeDirectory: HOME_DIRECTORY, overrideHandlers: denyPathsOutsideHome }
    const { remoteFs } = await connectWithFiles({ 'home/alice/a.txt': '' }, { serverOptions })
    expect(await listEntryNames(remoteFs)).toEqual(['a.txt'])
  })

  test.each(['/home/alice/Team/', 'Team', '~/Team', '/~/Team'])('follows the basePath %s', async (basePath) => {
    const serverOptions = { homeDirectory: HOME_DIRECTORY }
    const { remoteFs } = await connectWithFiles({ 'home/alice/Team/a.txt': '' }, { serverOptions, basePath })
    expect(await listEntryNames(remoteFs)).toEqual(['a.txt'])
  })

  test('cannot be a file', async () => {
    const pendingConnection = connectWithFiles({ 'a.txt': '' }, { basePath: '/a.txt' })
    await expect(pendingConnection).rejects.toMatchObject({ code: RemoteErrorCode.PATH_NOT_FOUND })
  })
})

describe('policy', () => {
  const files = { [POLICY_FILE_NAME]: '{}', [`${HOME_DIRECTORY}/${POLICY_FILE_NAME}`]: '{}' }

  test('comes from the root before the start directory', async () => {
    const { remoteFs } = await connectWithFiles(files, { serverOptions: { homeDirectory: HOME_DIRECTORY } })
    expect((await remoteFs.fetchPolicy()).location).toBe(PolicyLocation.ROOT)
  })

  test('comes from the start directory when "/" is unreadable', async () => {
    const serverOptions = { homeDirectory: HOME_DIRECTORY, overrideHandlers: denyPathsOutsideHome }
    const { remoteFs } = await connectWithFiles(files, { serverOptions })
    expect((await remoteFs.fetchPolicy()).location).toBe(PolicyLocation.START_DIRECTORY)
  })
})

describe('downloadFile', () => {
  test('requests the rest of a READ that was answered with fewer bytes', async () => {
    const overrideHandlers = ({ READ }) => ({ READ: (handle, offset, length) => READ(handle, offset, Math.min(length, 9999)) })
    const { remoteFs } = await connectWithFiles({ 'a.txt': CONTENT }, { serverOptions: { overrideHandlers } })
    expect(await downloadText(remoteFs, { remotePath: ['a.txt'], sizeBytes: CONTENT.length })).toBe(CONTENT)
  })

  test.each([0, Number.MAX_SAFE_INTEGER])('stores the whole file when its listed size is %d', async (sizeBytes) => {
    const { remoteFs } = await connectWithFiles({ 'a.txt': CONTENT })
    expect(await downloadText(remoteFs, { remotePath: ['a.txt'], sizeBytes })).toBe(CONTENT)
  })

  test("reports that the device's disk is full", async () => {
    const appendFile = () => Promise.reject(new AppError(ErrorCode.DISK_FULL, 'no space'))
    const overrideServices = ({ fileSystem }) => ({ fileSystem: { ...fileSystem, appendFile } })
    const { remoteFs } = await connectWithFiles({ 'a.txt': CONTENT }, { overrideServices })
    await expect(downloadText(remoteFs, { remotePath: ['a.txt'] })).rejects.toMatchObject({ code: ErrorCode.DISK_FULL })
  })
})

describe('uploadFile', () => {
  function connectWithFullDisk (requestName) {
    const overrideHandlers = () => ({ [requestName]: () => throwSystemError('ENOSPC', 'no space left on device') })
    return connectWithFiles({}, { serverOptions: { overrideHandlers } })
  }

  test.each(['WRITE', 'CLOSE'])('reports a full server that fails %s', async (requestName) => {
    const { remoteFs } = await connectWithFullDisk(requestName)
    await expect(uploadContent(remoteFs, { remotePath: ['a.txt'], content: 'text' }))
      .rejects.toMatchObject({ code: RemoteErrorCode.SERVER_FULL })
  })

  test('removes its temporary file from a full server', async () => {
    const { remoteFs } = await connectWithFullDisk('WRITE')
    await Promise.allSettled([uploadContent(remoteFs, { remotePath: ['a.txt'], content: 'text' })])
    expect(await listEntryNames(remoteFs)).toEqual([])
  })

  test('removes its temporary file after an abort', async () => {
    const { remoteFs } = await connectWithFiles({})
    await Promise.allSettled([uploadContent(remoteFs, { remotePath: ['a.txt'], content: CONTENT, ...createCancellation() })])
    expect(await listEntryNames(remoteFs)).toEqual([])
  })

  test('reports a file that another client creates just before the rename', async () => {
    const overrideHandlers = ({ RENAME }) => ({
      RENAME (sourcePath, destinationPath) {
        tree.writeFile('a.txt', 'theirs')
        return RENAME(sourcePath, destinationPath)
      }
    })
    const { remoteFs, tree } = await connectWithFiles({}, { serverOptions: { overrideHandlers } })
    await expect(uploadContent(remoteFs, { remotePath: ['a.txt'], content: 'ours' }))
      .rejects.toMatchObject({ code: RemoteErrorCode.ALREADY_EXISTS })
  })
})
