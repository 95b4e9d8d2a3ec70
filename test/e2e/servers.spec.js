import { randomUUID } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'

import { expect, test } from './support/fixtures.js'

const readOfficeFile = (path) => readFileSync(`${process.env.PREVIEW_DATA_DIRECTORY}/office/${path}`)

async function openServer (openDevice, { serverName, hasHostKey }) {
  const device = await openDevice({ hasSamples: true })
  await device.openTab('Server')
  await device.press(new RegExp(`^${serverName}`))
  if (hasHostKey) await device.press('Trust')
  return device
}

const SFTP_SERVER = { serverName: 'Head office', hasHostKey: true }
const WEBDAV_SERVER = { serverName: 'Branch NAS', hasHostKey: false }

for (const server of [SFTP_SERVER, WEBDAV_SERVER]) {
  test(`downloads a directory from ${server.serverName}`, async ({ openDevice }) => {
    const device = await openServer(openDevice, server)

    await device.press('Download Board meeting')
    await device.press('All files')
    await device.press('Show')
    await device.press(/^Board meeting/)

    await expect(device.findText('Quarterly report.pdf')).toBeVisible()
    const expectedContent = readOfficeFile('Board meeting/Quarterly report.pdf')
    const storedContents = readdirSync(device.contentDirectory).map((name) => readFileSync(`${device.contentDirectory}/${name}`))
    expect(storedContents.filter((content) => content.equals(expectedContent))).toHaveLength(1)
  })

  test(`uploads a file to ${server.serverName}`, async ({ openDevice }) => {
    const device = await openServer(openDevice, server)
    const name = `${randomUUID().slice(0, 8)}.txt`

    await device.press(/^Minutes/)
    await expect(device.findText('October.pdf')).toBeVisible()
    await device.press('Upload')
    await device.importFiles({ [name]: 'Agreed.' })
    await device.press('Upload here')

    await expect(device.page.getByRole('button', { name: `Download ${name}` })).toBeVisible()
    expect(readOfficeFile(`Minutes/${name}`).toString()).toBe('Agreed.')
  })
}
