import { symlinkSync } from 'node:fs'

import { downloadText } from '#test/support/remote-files.js'
import { connectClient } from '#test/support/ssh/sftp-client.js'

/** Resolves to the path of every file below `remotePath`, as a recursive download finds them. */
async function findFiles (remoteFs, remotePath) {
  const entries = (await remoteFs.listDirectory({ remotePath })).filter(({ isCycle }) => !isCycle)
  const paths = await Promise.all(entries.map(({ name, isDirectory }) => (
    isDirectory ? findFiles(remoteFs, [...remotePath, name]) : [...remotePath, name].join('/')
  )))
  return paths.flat().toSorted()
}

/** How the SFTP client treats symbolic links, on a server that shows them. */
export function describeSftpLinkCases (serverName, startServer) {
  async function connectWithLinks (targetsByPath) {
    const server = await startServer()
    server.tree.writeFile('Minutes/May.txt', 'minutes')
    server.tree.writeFile('Minutes 2/June.txt', '')
    for (const [path, target] of Object.entries(targetsByPath)) symlinkSync(target, `${server.directory}/${path}`)
    return connectClient(server)
  }

  describe(`symbolic links on ${serverName}`, () => {
    test('opens a link to a directory', async () => {
      const remoteFs = await connectWithLinks({ 'Minutes 2/link': '../Minutes' })
      expect(await findFiles(remoteFs, ['Minutes 2'])).toEqual(['Minutes 2/June.txt', 'Minutes 2/link/May.txt'])
    })

    test('lists a link to a file with the size of its target', async () => {
      const remoteFs = await connectWithLinks({ link: 'Minutes/May.txt' })
      const entries = await remoteFs.listDirectory({ remotePath: [] })
      expect(entries).toContainEqual(expect.objectContaining({ name: 'link', sizeBytes: 7 }))
    })

    test('downloads the target of a link', async () => {
      const remoteFs = await connectWithLinks({ link: 'Minutes/May.txt' })
      expect(await downloadText(remoteFs, { remotePath: ['link'] })).toBe('minutes')
    })

    test.each([
      ['a dangling link', 'missing'],
      ['a link to itself', 'link'],
      ['a link to its own directory', '.'],
      ['a link to a parent directory', '..']
    ])('skips %s', async (_description, target) => {
      const remoteFs = await connectWithLinks({ 'Minutes/link': target })
      expect(await findFiles(remoteFs, ['Minutes'])).toEqual(['Minutes/May.txt'])
    })

    test('ends a cycle through two directories', async () => {
      const remoteFs = await connectWithLinks({ 'Minutes/next': '../Minutes 2', 'Minutes 2/previous': '../Minutes' })
      expect(await findFiles(remoteFs, ['Minutes'])).toEqual(['Minutes/May.txt', 'Minutes/next/June.txt'])
    })
  })
}
