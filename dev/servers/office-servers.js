// The preview's office: one sample directory, served over SFTP and over HTTPS WebDAV.
import { existsSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'

import { createLibrarySamples, writeOfficeSamples } from '#dev/samples/sample-files.js'
import { generateHostKey, startSftpServer } from './sftp-server.js'
import { generateCertificate, startWebDavServer } from './webdav-server.js'

const TEST_LOGIN = Object.freeze({ username: 'demo', password: 'handout-demo' })

/** The first start also writes the sample files. */
async function loadOrCreateIdentity ({ identityPath, rootDirectory }) {
  if (existsSync(identityPath)) return JSON.parse(await readFile(identityPath, 'utf8'))
  await writeOfficeSamples(rootDirectory)
  return { hostKey: generateHostKey(), ...await generateCertificate(), sftpPort: 0, webDavPort: 0 }
}

/** Keys and ports are chosen at the first start and kept, because the preview's devices have them saved. */
export async function startOfficeServers (dataDirectory) {
  const rootDirectory = `${dataDirectory}/office`
  const identityPath = `${dataDirectory}/office.json`
  const identity = await loadOrCreateIdentity({ identityPath, rootDirectory })
  const { hostKey, certificate, privateKey } = identity

  const commonOptions = { rootDirectory, ...TEST_LOGIN }
  const sftpServer = await startSftpServer({ ...commonOptions, hostKey, port: identity.sftpPort })
  const webDavServer = await startWebDavServer({ ...commonOptions, certificate, privateKey, port: identity.webDavPort })
  await writeFile(identityPath, JSON.stringify({ ...identity, sftpPort: sftpServer.port, webDavPort: webDavServer.port }))

  return {
    certificate,
    samples: {
      files: await createLibrarySamples(),
      servers: [
        { name: 'Head office', protocol: 'ssh', host: 'localhost', port: sftpServer.port, basePath: '', ...TEST_LOGIN },
        { name: 'Branch NAS', protocol: 'webdav', host: 'localhost', port: webDavServer.port, basePath: '', ...TEST_LOGIN }
      ]
    },
    close: () => Promise.all([sftpServer.close(), webDavServer.close()])
  }
}
