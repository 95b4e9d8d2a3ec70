import { renameSync } from 'node:fs'

import { selectStartupErrorCode } from '#core/startup/index.js'
import { ErrorCode } from '#shared/errors.js'
import { readLibraryTree, storeItems } from '#test/support/library.js'
import { startDevice } from '#test/support/test-device.js'

test('refuses an unreadable row and keeps its content', async () => {
  const device = await startDevice()
  const { fileSystem, storage } = device.services
  const { 'a.txt': item } = await storeItems(device, { 'a.txt': 'first' })
  storage.values.set(`item:${item.id}`, '{')

  await device.startApp()

  expect(device.select(selectStartupErrorCode)).toBe(ErrorCode.STORAGE_UNREADABLE)
  expect(await fileSystem.listDirectory(fileSystem.contentDirectory)).toEqual([item.id])
})

test('finds the content after the system has moved contentDirectory', async () => {
  const device = await startDevice()
  const { fileSystem } = device.services
  await storeItems(device, { 'a.txt': 'first' })
  const movedDirectory = `${fileSystem.contentDirectory}-moved`
  renameSync(fileSystem.contentDirectory, movedDirectory)
  fileSystem.contentDirectory = movedDirectory

  await device.startApp()

  expect(readLibraryTree(device)).toEqual({ 'a.txt': 'first' })
})

test('lists an item at the top level when the row of its parent is missing', async () => {
  const device = await startDevice()
  const items = await storeItems(device, { Old: { 'a.txt': 'first' } })
  device.services.storage.values.delete(`item:${items.Old.id}`)

  await device.startApp()

  expect(readLibraryTree(device)).toEqual({ 'a.txt': 'first' })
})
