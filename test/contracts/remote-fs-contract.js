import { randomBytes } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { range, sortBy } from 'es-toolkit'

import { MAX_POLICY_BYTES, POLICY_FILE_NAME, RemoteErrorCode } from '#protocols/remote-fs.js'
import { ErrorCode } from '#shared/errors.js'
import { registerCleanup } from '#test/support/cleanup.js'
import { createCancellation, createLocalPath, downloadText, listEntryNames, uploadContent } from '#test/support/remote-files.js'
import { waitUntil } from '#test/support/wait-until.js'

const LARGE_CONTENT = randomBytes(3_000_001)
const SPECIAL_NAMES = [
  'file#1234.txt', 'Job 100% CD', 'Plus+file.txt', '007', 'a:b<c>.txt', "R&D; Q1's %41?.txt", '議事録 📎.txt'
]
const PATH_NOT_FOUND = { code: RemoteErrorCode.PATH_NOT_FOUND }
const ALREADY_EXISTS = { code: RemoteErrorCode.ALREADY_EXISTS }

/**
 * The behaviour that every RemoteFs has on every server.
 * @param {string} serverName
 * @param {() => Promise<{ remoteFs: object, connectOptions: object, tree: object }>} startServer Runs before each test.
 *   `remoteFs` is not connected yet. `tree` is the empty start directory, with the functions of `createDiskTree`.
 */
export function describeRemoteFsContract (serverName, startServer) {
  describe(`RemoteFs contract on ${serverName}`, () => {
    async function connectClient (files = {}) {
      const { remoteFs, connectOptions, tree } = await startServer()
      for (const [path, content] of Object.entries(files)) tree.writeFile(path, content)
      registerCleanup(remoteFs.closeConnection)
      await remoteFs.connectServer(connectOptions)
      return { remoteFs, tree }
    }

    describe('connection', () => defineConnectionTests({ startServer, connectClient }))
    describe('fetchPolicy', () => definePolicyTests(connectClient))
    describe('listDirectory', () => defineListingTests(connectClient))
    describe('createDirectory', () => defineCreateDirectoryTests(connectClient))
    describe('downloadFile', () => defineDownloadTests(connectClient))
    describe('uploadFile', () => defineUploadTests(connectClient))
  })
}

function defineConnectionTests ({ startServer, connectClient }) {
  test('rejects a wrong password', async () => {
    const { remoteFs, connectOptions } = await startServer()
    await expect(remoteFs.connectServer({ ...connectOptions, password: 'wrong' }))
      .rejects.toMatchObject({ code: RemoteErrorCode.AUTHENTICATION_FAILED })
  })

  test('rejects a basePath that does not exist', async () => {
    const { remoteFs, connectOptions } = await startServer()
    await expect(remoteFs.connectServer({ ...connectOptions, basePath: `${connectOptions.basePath}/missing` }))
      .rejects.toMatchObject(PATH_NOT_FOUND)
  })

  test('rejects a pending call when it closes', async () => {
    const { remoteFs } = await connectClient()
    const listing = remoteFs.listDirectory({ remotePath: [] })
    remoteFs.closeConnection()
    await expect(listing).rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST })
  })

  test('stays usable after a cancelled transfer', async () => {
    const { remoteFs } = await connectClient({ 'large.bin': LARGE_CONTENT, 'a.txt': 'small' })
    await Promise.allSettled([downloadText(remoteFs, { remotePath: ['large.bin'], ...createCancellation() })])
    expect(await downloadText(remoteFs, { remotePath: ['a.txt'] })).toBe('small')
  })

  test('does not mix the content of concurrent transfers', async () => {
    const { remoteFs } = await connectClient()
    const names = range(12).map((index) => `${index}.txt`)
    await Promise.all(names.map((name) => uploadContent(remoteFs, { remotePath: [name], content: name })))
    expect(await Promise.all(names.map((name) => downloadText(remoteFs, { remotePath: [name] })))).toEqual(names)
  })
}

function definePolicyTests (connectClient) {
  test('resolves to null without a policy file', async () => {
    const { remoteFs } = await connectClient()
    expect(await remoteFs.fetchPolicy()).toBeNull()
  })

  test('returns the bytes of the policy file unchanged', async () => {
    const content = Buffer.from('\uFEFF{}\r\n', 'utf16le')
    const { remoteFs } = await connectClient({ [POLICY_FILE_NAME]: content })
    expect(Buffer.from((await remoteFs.fetchPolicy()).bytes)).toEqual(content)
  })

  test('rejects a policy file over MAX_POLICY_BYTES', async () => {
    const { remoteFs } = await connectClient({ [POLICY_FILE_NAME]: ' '.repeat(MAX_POLICY_BYTES + 1) })
    await expect(remoteFs.fetchPolicy()).rejects.toMatchObject({ code: RemoteErrorCode.POLICY_TOO_LARGE })
  })
}

function defineListingTests (connectClient) {
  test('lists an empty directory', async () => {
    const { remoteFs } = await connectClient()
    expect(await remoteFs.listDirectory({ remotePath: [] })).toEqual([])
  })

  test('describes the direct children of a directory', async () => {
    const { remoteFs } = await connectClient({ 'Team A/a.txt': 'hello', 'Team A/Team A/b.txt': '' })
    const modifiedAt = expect.stringMatching(/^20\d\d-\d\d-\d\dT[\d:.]+Z$/)
    expect(sortBy(await remoteFs.listDirectory({ remotePath: ['Team A'] }), ['name'])).toMatchObject([
      { name: 'Team A', isDirectory: true },
      { name: 'a.txt', isDirectory: false, sizeBytes: 5, modifiedAt }
    ])
  })

  test('lists names with reserved characters unchanged', async () => {
    const { remoteFs } = await connectClient(Object.fromEntries(SPECIAL_NAMES.map((name) => [`50% #1/${name}`, ''])))
    expect((await listEntryNames(remoteFs, ['50% #1'])).toSorted()).toEqual(SPECIAL_NAMES.toSorted())
  })

  test('rejects a missing directory', async () => {
    const { remoteFs } = await connectClient()
    await expect(remoteFs.listDirectory({ remotePath: ['missing'] })).rejects.toMatchObject(PATH_NOT_FOUND)
  })
}

function defineCreateDirectoryTests (connectClient) {
  test('creates a directory inside another', async () => {
    const { remoteFs, tree } = await connectClient({ 'Minutes/a.txt': '' })
    await remoteFs.createDirectory({ remotePath: ['Minutes', 'May #2'] })
    expect(tree.listNames('Minutes/May #2')).toEqual([])
  })

  test.each([['directory', 'Minutes/a.txt'], ['file', 'Minutes']])('rejects the name of an existing %s', async (_kind, path) => {
    const { remoteFs } = await connectClient({ [path]: '' })
    await expect(remoteFs.createDirectory({ remotePath: ['Minutes'] })).rejects.toMatchObject(ALREADY_EXISTS)
  })

  test('rejects a missing parent directory', async () => {
    const { remoteFs } = await connectClient()
    await expect(remoteFs.createDirectory({ remotePath: ['missing', 'May'] })).rejects.toMatchObject(PATH_NOT_FOUND)
  })
}

function defineDownloadTests (connectClient) {
  test.each([0, 1, LARGE_CONTENT.length])('stores identical content of %i bytes', async (sizeBytes) => {
    const content = LARGE_CONTENT.subarray(0, sizeBytes)
    const { remoteFs } = await connectClient({ 'Minutes/a.bin': content })
    const localPath = createLocalPath()
    await remoteFs.downloadFile({ remotePath: ['Minutes', 'a.bin'], localPath, sizeBytes })
    expect(content.equals(readFileSync(localPath))).toBe(true)
  })

  test.each([2, 9])('resolves to the real size when the listed size is %i', async (sizeBytes) => {
    const { remoteFs } = await connectClient({ 'a.txt': 'hello' })
    const result = await remoteFs.downloadFile({ remotePath: ['a.txt'], localPath: createLocalPath(), sizeBytes })
    expect(result).toEqual({ sizeBytes: 5 })
  })

  test('reads names with reserved characters', async () => {
    const { remoteFs } = await connectClient(Object.fromEntries(SPECIAL_NAMES.map((name) => [name, name])))
    expect(await Promise.all(SPECIAL_NAMES.map((name) => downloadText(remoteFs, { remotePath: [name] })))).toEqual(SPECIAL_NAMES)
  })

  test('reports progress up to the file size', async () => {
    const { remoteFs } = await connectClient({ 'a.bin': LARGE_CONTENT })
    const onProgress = jest.fn()
    const sizeBytes = LARGE_CONTENT.length
    await remoteFs.downloadFile({ remotePath: ['a.bin'], localPath: createLocalPath(), sizeBytes, onProgress })
    expect(onProgress).toHaveBeenLastCalledWith(sizeBytes)
  })

  test('rejects a missing file', async () => {
    const { remoteFs } = await connectClient()
    await expect(downloadText(remoteFs, { remotePath: ['a.txt'] })).rejects.toMatchObject(PATH_NOT_FOUND)
  })

  test('rejects with the reason of an abort', async () => {
    const { remoteFs } = await connectClient({ 'a.bin': LARGE_CONTENT })
    await expect(downloadText(remoteFs, { remotePath: ['a.bin'], sizeBytes: LARGE_CONTENT.length, ...createCancellation() }))
      .rejects.toMatchObject({ code: ErrorCode.CANCELLED })
  })
}

function defineUploadTests (connectClient) {
  test.each([0, 1, LARGE_CONTENT.length])('stores identical content of %i bytes', async (sizeBytes) => {
    const content = LARGE_CONTENT.subarray(0, sizeBytes)
    const { remoteFs, tree } = await connectClient({ 'Minutes/other.txt': '' })
    await uploadContent(remoteFs, { remotePath: ['Minutes', 'a.bin'], content })
    expect(content.equals(tree.readFile('Minutes/a.bin'))).toBe(true)
  })

  test('leaves exactly the given names, reserved characters included', async () => {
    const { remoteFs, tree } = await connectClient()
    for (const name of SPECIAL_NAMES) await uploadContent(remoteFs, { remotePath: [name], content: name })
    expect(tree.listNames('').toSorted()).toEqual(SPECIAL_NAMES.toSorted())
  })

  test('reports progress up to the file size', async () => {
    const { remoteFs } = await connectClient()
    const onProgress = jest.fn()
    await uploadContent(remoteFs, { remotePath: ['a.bin'], content: LARGE_CONTENT, onProgress })
    expect(onProgress).toHaveBeenLastCalledWith(LARGE_CONTENT.length)
  })

  test.each([['file', 'May'], ['directory', 'May/a.txt']])('refuses to overwrite a %s', async (_kind, path) => {
    const { remoteFs, tree } = await connectClient({ [path]: 'original' })
    await expect(uploadContent(remoteFs, { remotePath: ['May'], content: 'new' })).rejects.toMatchObject(ALREADY_EXISTS)
    expect(Buffer.from(tree.readFile(path)).toString()).toBe('original')
  })

  test('removes its temporary file after a name collision', async () => {
    const { remoteFs, tree } = await connectClient({ 'a.txt': 'original' })
    await Promise.allSettled([uploadContent(remoteFs, { remotePath: ['a.txt'], content: 'new' })])
    await waitUntil(() => tree.listNames('').length === 1)
    expect(tree.listNames('')).toEqual(['a.txt'])
  })

  test('rejects a missing parent directory', async () => {
    const { remoteFs } = await connectClient()
    const pendingUpload = uploadContent(remoteFs, { remotePath: ['missing', 'a.txt'], content: 'new' })
    await expect(pendingUpload).rejects.toMatchObject(PATH_NOT_FOUND)
  })

  test('leaves no file under the final name after an abort', async () => {
    const { remoteFs, tree } = await connectClient()
    await expect(uploadContent(remoteFs, { remotePath: ['a.bin'], content: LARGE_CONTENT, ...createCancellation() }))
      .rejects.toMatchObject({ code: ErrorCode.CANCELLED })
    expect(tree.listNames('')).not.toContain('a.bin')
  })
}
