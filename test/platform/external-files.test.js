import { existsSync, readFileSync, writeFileSync } from 'node:fs'

import { resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

const CONTENT_URI = 'content://com.example.mail/attachments/1'

function loadAdapters ({ platform, initialUrl = null }) {
  const native = resetNativeModules({ platform })
  const initialUrlPromise = Promise.resolve(initialUrl)
  native.Linking.getInitialURL.mockReturnValue(initialUrlPromise)
  const fileSystem = require('#platform/file-system.js').createFileSystem()
  return {
    ...native,
    externalFiles: require('#platform/external-files.js').createExternalFiles({ fileSystem }),
    links: require('#platform/links.js').createLinks(),
    openUrl: (url) => native.Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })),
    async collectValues (source) {
      await initialUrlPromise
      const values = []
      source.subscribe((value) => values.push(value))
      return values
    }
  }
}

function createImportUrl (files) {
  const parameters = files.map(({ uri, name }) => `uri=${encodeURIComponent(uri)}&name=${encodeURIComponent(name)}`)
  return `handout://import?${parameters.join('&')}`
}

describe('links', () => {
  const JOIN_URL = 'handout://join?host=127.0.0.1'

  test('keeps the launch URL until there is a subscriber', async () => {
    const { links, collectValues } = loadAdapters({ platform: 'ios', initialUrl: JOIN_URL })
    expect(await collectValues(links)).toEqual([JOIN_URL])
  })

  test('reports a URL once when it is both an event and the launch URL', async () => {
    const { links, openUrl, collectValues } = loadAdapters({ platform: 'android', initialUrl: JOIN_URL })
    openUrl(JOIN_URL)
    expect(await collectValues(links)).toEqual([JOIN_URL])
  })

  test('does not report files as a link', async () => {
    const { links, openUrl, collectValues } = loadAdapters({ platform: 'android' })
    openUrl(createImportUrl([{ uri: CONTENT_URI, name: 'a.pdf' }]))
    expect(await collectValues(links)).toEqual([])
  })
})

describe('files from other apps on Android', () => {
  const FILES = [
    { uri: CONTENT_URI, name: 'A+B & 100%.pdf' },
    { uri: 'content://10@media/external/file/2', name: '議事録.txt' }
  ]

  test('reports the files that launched the app', async () => {
    const { externalFiles, collectValues } = loadAdapters({ platform: 'android', initialUrl: createImportUrl(FILES) })
    expect(await collectValues(externalFiles)).toEqual([FILES])
  })

  test('reports files that arrive while the app runs', async () => {
    const { externalFiles, openUrl, collectValues } = loadAdapters({ platform: 'android' })
    const values = await collectValues(externalFiles)
    openUrl(createImportUrl(FILES))
    expect(values).toEqual([FILES])
  })

  test.each([
    'file:///data/user/0/app.handout.mobile/files/content/1',
    '/data/user/0/app.handout.mobile/files/content/1',
    'content://app.handout.mobile.provider/files-path/content/1',
    'content://0@app.handout.mobile.provider/files-path/content/1',
    'content://app%2Ehandout.mobile.provider/files-path/content/1'
  ])('ignores the URI %s', async (uri) => {
    const initialUrl = createImportUrl([{ uri, name: 'a' }])
    const { externalFiles, collectValues } = loadAdapters({ platform: 'android', initialUrl })
    expect(await collectValues(externalFiles)).toEqual([])
  })

  test('copies from a content URI', async () => {
    const { externalFiles, rootDirectory, contentPaths } = loadAdapters({ platform: 'android' })
    contentPaths[CONTENT_URI] = `${rootDirectory}/attachment`
    writeFileSync(contentPaths[CONTENT_URI], 'text')
    await externalFiles.copyFile(CONTENT_URI, `${rootDirectory}/copy`)
    expect(readFileSync(`${rootDirectory}/copy`, 'utf8')).toBe('text')
  })
})

describe('files from other apps on iOS', () => {
  test.each(['Documents/Inbox', 'tmp/app.handout.mobile-Inbox'])('reports a file in %s', async (directory) => {
    const { externalFiles, rootDirectory, openUrl, collectValues } = loadAdapters({ platform: 'ios' })
    const uri = `file:///private${rootDirectory}/${directory}/Plan%20A.pdf`
    openUrl(uri)
    expect(await collectValues(externalFiles)).toEqual([[{ uri, name: 'Plan A.pdf' }]])
  })

  test.each([
    'Library/Handout/content/1',
    'Documents/Inbox/../../Library/Handout/content/1',
    'Documents/Inbox/..%2F..%2FLibrary%2FHandout%2Fcontent%2F1',
    'Documents/Inbox/..',
    'Documents/Inbox/%E0'
  ])('ignores the path %s', async (relativePath) => {
    const { externalFiles, rootDirectory, openUrl, collectValues } = loadAdapters({ platform: 'ios' })
    openUrl(`file://${rootDirectory}/${relativePath}`)
    expect(await collectValues(externalFiles)).toEqual([])
  })

  test('copies from a percent-encoded file URI', async () => {
    const { externalFiles, rootDirectory } = loadAdapters({ platform: 'ios' })
    writeFileSync(`${rootDirectory}/100% A`, 'text')
    await externalFiles.copyFile(`file://${rootDirectory}/100%25%20A`, `${rootDirectory}/copy`)
    expect(readFileSync(`${rootDirectory}/copy`, 'utf8')).toBe('text')
  })

  test("removes the system's copy on release", async () => {
    const { externalFiles, rootDirectory } = loadAdapters({ platform: 'ios' })
    writeFileSync(`${rootDirectory}/Plan A`, 'text')
    await externalFiles.releaseFile(`file://${rootDirectory}/Plan%20A`)
    expect(existsSync(`${rootDirectory}/Plan A`)).toBe(false)
  })
})
