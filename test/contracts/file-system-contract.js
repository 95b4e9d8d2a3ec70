import { createHash } from 'node:crypto'
import { fileURLToPath } from 'node:url'

import { ErrorCode } from '#shared/errors.js'

const CONTENT = Uint8Array.of(0, 1, 127, 128, 255)
const READING_METHOD_NAMES = ['getFileSize', 'hashFile', 'listDirectory', 'copyFile', 'moveFile']

export function describeFileSystemContract (createFileSystem) {
  let fileSystem, directory, path

  async function readFile (filePath) {
    return [...await fileSystem.readRange({ path: filePath, offset: 0, length: await fileSystem.getFileSize(filePath) })]
  }

  beforeEach(async () => {
    fileSystem = createFileSystem()
    directory = fileSystem.contentDirectory
    path = `${directory}/file`
    await fileSystem.createDirectory(directory)
    await fileSystem.writeFile(path, CONTENT)
  })

  test('reads a range of a written file', async () => {
    expect([...await fileSystem.readRange({ path, offset: 2, length: 2 })]).toEqual([127, 128])
  })

  test('reads no bytes for a length of 0', async () => {
    expect(await fileSystem.readRange({ path, offset: 0, length: 0 })).toHaveLength(0)
  })

  test.each([3, 5])('rejects a range from offset %i that passes the end of the file', async (offset) => {
    await expect(fileSystem.readRange({ path, offset, length: 4 })).rejects.toMatchObject({ code: ErrorCode.FILE_SYSTEM_FAILED })
  })

  test('replaces a file with an empty one', async () => {
    await fileSystem.writeFile(path, new Uint8Array(0))
    expect(await fileSystem.getFileSize(path)).toBe(0)
  })

  test('appends only the bytes of a subarray', async () => {
    await fileSystem.appendFile(path, CONTENT.subarray(1, 3))
    expect(await readFile(path)).toEqual([...CONTENT, 1, 127])
  })

  test('hashes a file with SHA-256', async () => {
    expect(await fileSystem.hashFile(path)).toBe(createHash('sha256').update(CONTENT).digest('hex'))
  })

  test('moves a file', async () => {
    await fileSystem.moveFile(path, `${directory}/moved`)
    expect(await fileSystem.listDirectory(directory)).toEqual(['moved'])
  })

  test('copies a file', async () => {
    await fileSystem.copyFile(path, `${directory}/copy`)
    expect(await readFile(`${directory}/copy`)).toEqual(await readFile(path))
  })

  test('keeps the entries of a directory that is created again', async () => {
    await fileSystem.createDirectory(directory)
    expect(await fileSystem.listDirectory(directory)).toEqual(['file'])
  })

  test('removes a directory with its descendants', async () => {
    await fileSystem.createDirectory(`${directory}/parent/child`)
    await fileSystem.removePath(`${directory}/parent`)
    expect(await fileSystem.listDirectory(directory)).toEqual(['file'])
  })

  test('accepts the removal of a missing path', async () => {
    await expect(fileSystem.removePath(`${directory}/missing`)).resolves.toBeUndefined()
  })

  test.each(READING_METHOD_NAMES)('%s rejects a missing path', async (methodName) => {
    const result = fileSystem[methodName](`${directory}/missing`, `${directory}/destination`)
    await expect(result).rejects.toMatchObject({ code: ErrorCode.FILE_NOT_FOUND })
  })

  test('percent-encodes a path in its URI', async () => {
    const specialPath = `${directory}/100% #1?.png`
    expect(fileURLToPath(await fileSystem.getFileUri(specialPath))).toBe(specialPath)
  })

  test('reports the free space', async () => {
    expect(await fileSystem.getFreeBytes()).toBeGreaterThan(0)
  })
}
