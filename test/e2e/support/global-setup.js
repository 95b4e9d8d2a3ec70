import { startPreviewServer } from '#dev/preview-server.js'
import { createTemporaryDirectory, registerCleanup, runCleanups } from '#test/support/cleanup.js'
import { findFreePort } from '#test/support/server-process.js'

/** Starts a preview of its own for this run. Workers find it through the environment. */
export default async function startTestPreview () {
  const dataDirectory = createTemporaryDirectory()
  const preview = await startPreviewServer({ port: await findFreePort(), dataDirectory })
  registerCleanup(preview.close)
  process.env.PREVIEW_URL = preview.url
  process.env.PREVIEW_DATA_DIRECTORY = dataDirectory
  return runCleanups
}
