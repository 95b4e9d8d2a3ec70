import { format } from 'date-fns'

import { AppError, ErrorCode } from '#shared/errors.js'
import { expectConsistentLibrary, readLibraryTree } from '#test/support/library.js'
import { renderLibrary } from '#test/support/render-library.js'
import { createExternalFiles } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'

let app

async function pickFiles (files) {
  app.device.services.picker.queueSelection(files)
  await app.press('Import')
}

async function expectEmptyLibrary () {
  expect(readLibraryTree(app.device)).toEqual({})
  await expectConsistentLibrary(app.device)
}

/** Imports two files, and blocks the copy of the second until the returned function is called. */
async function startStalledImport () {
  const { externalFiles } = app.device.services
  const { copyFile } = externalFiles
  let resumeCopy
  jest.spyOn(externalFiles, 'copyFile').mockImplementationOnce(copyFile).mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => { resumeCopy = resolve })
    await copyFile(...parameters)
  })
  await pickFiles(createExternalFiles({ 'a.txt': 'first', 'b.txt': 'second' }))
  return waitUntil(() => resumeCopy)
}

beforeEach(async () => {
  ({ app } = await renderLibrary({}))
})

test('acceptance 2: a PDF imported into the new directory "Minutes" is listed with its size and date', async () => {
  await app.press('New folder')
  await app.typeText('Folder name', 'Minutes')
  await app.press('Create')
  await app.press(/^Minutes/)

  await pickFiles(createExternalFiles({ 'January.pdf': Buffer.alloc(412_000) }))

  const row = await app.findByRole('button', { name: /^January\.pdf/ })
  expect(row).toHaveTextContent(`412 KB · ${format(Date.now(), 'MMM d')}`, { exact: false })
  expect(Object.keys(readLibraryTree(app.device).Minutes)).toEqual(['January.pdf'])
})

test('says that nothing was added when the picker is cancelled', async () => {
  await pickFiles([])

  expect(await app.findByText('Import cancelled. Nothing was added.')).toBeOnTheScreen()
})

test('an unreadable file is named, and no file of its import is stored', async () => {
  const [readableFile] = createExternalFiles({ 'a.txt': 'first' })

  await pickFiles([readableFile, { uri: `${readableFile.uri}.missing`, name: 'b.txt' }])

  expect(await app.findByText('Couldn’t import “b.txt”. The file is no longer there. Nothing was added.')).toBeOnTheScreen()
  await expectEmptyLibrary()
})

test.each([
  ['externalFiles', 'copyFile'],
  ['fileSystem', 'moveFile'],
  ['storage', 'setMany']
])('a full disk at %s.%s is reported and leaves no file', async (serviceName, methodName) => {
  jest.spyOn(app.device.services[serviceName], methodName).mockRejectedValueOnce(new AppError(ErrorCode.DISK_FULL, 'ENOSPC'))

  await pickFiles(createExternalFiles({ 'a.txt': 'first', 'b.txt': 'second' }))

  expect(await app.findByText(/There isn’t enough space on this device/)).toBeOnTheScreen()
  await expectEmptyLibrary()
})

test('shows the progress of an import', async () => {
  await startStalledImport()

  expect(await app.findByRole('progressbar', { name: 'Importing 2 of 2' })).toHaveAccessibilityValue({ now: 50 })
})

test('an import that is cancelled during a copy leaves no file', async () => {
  const { fileSystem } = app.device.services
  const resumeCopy = await startStalledImport()

  await app.press('Cancel')
  await app.findByText('Import cancelled. Nothing was added.')
  resumeCopy()

  await waitUntil(async () => (await fileSystem.listDirectory(fileSystem.temporaryDirectory)).length === 0)
  await expectEmptyLibrary()
})
