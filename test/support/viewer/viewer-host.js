// Hosts the built viewer page in Chromium as Android's WebView does: from a file: URL, with messages as evaluated scripts.
import { writeFile } from 'node:fs/promises'
import { pathToFileURL } from 'node:url'
import { attemptAsync } from 'es-toolkit'
import mime from 'mime'

import { createViewerSession, ViewerStatus } from '#core/viewer/index.js'
import { createNodeFileSystem } from '#dev/node/node-file-system.js'
import { lightTheme } from '#styles/themes.js'
import { createTemporaryDirectory } from '#test/support/cleanup.js'

const PAGE_URL = pathToFileURL('viewer/dist/viewer/index.html').href

/** Resolves to the production `session`, the `readLengths` of the ranges it has served, and `loadPage`. */
export async function createViewerHost (page, { name, content, expiresAt = null }) {
  const directory = createTemporaryDirectory()
  const path = `${directory}/content`
  await writeFile(path, content)

  const readLengths = []
  const session = createViewerSession({
    path,
    item: { name, expiresAt, mimeType: mime.getType(name), sizeBytes: Buffer.byteLength(content) },
    fileSystem: {
      readRange (range) {
        readLengths.push(range.length)
        return createNodeFileSystem(directory).readRange(range)
      }
    },
    postMessage (data) {
      const script = `document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`
      // As in a WebView, a message for a page that has unloaded is dropped.
      attemptAsync(() => page.evaluate(script))
    }
  })
  session.setAppearance({ ...lightTheme, fontScale: 1, bottomPadding: 0 })
  await page.exposeFunction('postMessageToApp', session.handleMessage)
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => window.postMessageToApp(text) }')

  /** Resolves when the page has rendered, failed or asked for a password. */
  async function loadPage () {
    session.resetStatus()
    const loadEnd = new Promise((resolve) => {
      session.subscribe(() => {
        if (session.getState().status !== ViewerStatus.LOADING) resolve()
      })
    })
    await page.goto(PAGE_URL)
    await loadEnd
  }

  return { session, readLengths, loadPage }
}
