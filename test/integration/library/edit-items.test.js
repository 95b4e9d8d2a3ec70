import { race, take } from 'redux-saga/effects'

import {
  callWithItemsInUse, deleteRequested, LibraryErrorCode, moveRequested, newDirectoryRequested, renameRequested, selectItem
} from '#core/library/index.js'
import { WIFI_OFF } from '#dev/stand-ins/device-state.js'
import { ErrorCode } from '#shared/errors.js'
import { dispatchChange, expectConsistentLibrary, readLibraryTree, storeItems } from '#test/support/library.js'
import { STORAGE_ERROR } from '#test/support/service-errors.js'
import { startDevice } from '#test/support/test-device.js'

const INITIAL_TREE = { Minutes: { 2026: { 'a.txt': 'nested' } }, Old: {}, 'a.txt': 'top' }

let device
let items

const getIds = (paths) => paths.map((path) => items[path].id)
const deleteItems = (paths) => dispatchChange(device, deleteRequested({ itemIds: getIds(paths) }))

function moveItems (paths, destinationPath) {
  return dispatchChange(device, moveRequested({ itemIds: getIds(paths), parentId: items[destinationPath].id }))
}

async function renameItem (path, name) {
  await dispatchChange(device, renameRequested({ itemId: items[path].id, name }))
  return device.select(selectItem, items[path].id)
}

beforeEach(async () => {
  device = await startDevice()
  items = await storeItems(device, INITIAL_TREE)
})

test('a new directory gets a suffix when its name is taken', async () => {
  await dispatchChange(device, newDirectoryRequested({ parentId: null, name: 'old' }))

  expect(readLibraryTree(device)).toEqual({ ...INITIAL_TREE, 'old (2)': {} })
})

describe('move', () => {
  test.each(['Minutes', 'Minutes/2026'])('refuses to move Minutes into %s', async (destinationPath) => {
    const toast = await moveItems(['a.txt', 'Minutes'], destinationPath)

    expect(toast.errorCode).toBe(LibraryErrorCode.MOVE_INTO_ITSELF)
    expect(readLibraryTree(device)).toEqual(INITIAL_TREE)
  })

  test('refuses a destination that was deleted', async () => {
    await deleteItems(['Old'])

    expect((await moveItems(['a.txt'], 'Old')).errorCode).toBe(LibraryErrorCode.DIRECTORY_NOT_FOUND)
  })

  test('adds a suffix to a name that is taken in the destination', async () => {
    await moveItems(['a.txt'], 'Minutes/2026')

    expect(readLibraryTree(device).Minutes[2026]).toEqual({ 'a.txt': 'nested', 'a (2).txt': 'top' })
  })

  test('Undo restores the directory and the name', async () => {
    const toast = await moveItems(['a.txt'], 'Minutes/2026')

    await dispatchChange(device, toast.button.action)

    expect(readLibraryTree(device)).toEqual(INITIAL_TREE)
  })

  test('Undo after a rename restores the mimeType together with the name', async () => {
    const toast = await moveItems(['a.txt'], 'Old')
    await renameItem('a.txt', 'a.pdf')

    await dispatchChange(device, toast.button.action)

    expect(device.select(selectItem, items['a.txt'].id)).toEqual(items['a.txt'])
  })

  test('refuses an Undo that a later move has turned into a cycle', async () => {
    const toast = await moveItems(['Minutes/2026'], 'Old')
    await moveItems(['Minutes'], 'Minutes/2026')

    expect((await dispatchChange(device, toast.button.action)).errorCode).toBe(LibraryErrorCode.MOVE_INTO_ITSELF)
  })

  test('changes nothing when storage fails', async () => {
    jest.spyOn(device.services.storage, 'setMany').mockRejectedValue(STORAGE_ERROR)

    const toast = await moveItems(['a.txt'], 'Old')

    expect(toast.errorCode).toBe(ErrorCode.STORAGE_FAILED)
    expect(readLibraryTree(device)).toEqual(INITIAL_TREE)
  })
})

describe('rename', () => {
  test('adds a suffix to the name of a sibling', async () => {
    expect((await renameItem('Old', 'minutes')).name).toBe('minutes (2)')
  })

  test('adds no suffix when only the case changes', async () => {
    expect((await renameItem('Old', 'OLD')).name).toBe('OLD')
  })

  test('takes mimeType from a new extension', async () => {
    expect((await renameItem('a.txt', 'a.csv')).mimeType).toBe('text/csv')
  })

  test('keeps mimeType when the extension is removed', async () => {
    expect((await renameItem('a.txt', 'Notes')).mimeType).toBe('text/plain')
  })
})

describe('delete', () => {
  const END_USAGE = { type: 'test/endUsage' }

  function startUsage (paths) {
    device.store.runSaga(function * () {
      yield race([callWithItemsInUse(getIds(paths), () => new Promise(() => {})), take(END_USAGE.type)])
    })
  }

  test('removes the rows and content of all descendants', async () => {
    await deleteItems(['Minutes'])

    expect(readLibraryTree(device)).toEqual({ Old: {}, 'a.txt': 'top' })
    await expectConsistentLibrary(device)
  })

  test('removes the rows of children before their parents', async () => {
    const removeMany = jest.spyOn(device.services.storage, 'removeMany')

    await deleteItems(['Minutes'])

    expect(removeMany).toHaveBeenCalledWith(getIds(['Minutes/2026/a.txt', 'Minutes/2026', 'Minutes']).map((id) => `item:${id}`))
  })

  test('keeps the content when its row cannot be removed', async () => {
    jest.spyOn(device.services.storage, 'removeMany').mockRejectedValue(STORAGE_ERROR)

    await deleteItems(['Minutes'])

    expect(readLibraryTree(device)).toEqual(INITIAL_TREE)
  })

  test('works offline', async () => {
    device.services.network.setState(WIFI_OFF)

    await deleteItems(['Minutes', 'Old'])

    expect(readLibraryTree(device)).toEqual({ 'a.txt': 'top' })
  })

  test.each([
    ['an item in use', 'Minutes/2026'],
    ['the parent of an item in use', 'Minutes'],
    ['a file inside a directory in use', 'Minutes/2026/a.txt']
  ])('refuses %s', async (description, path) => {
    startUsage(['Minutes/2026'])

    const toast = await deleteItems([path])

    expect(toast.errorCode).toBe(LibraryErrorCode.ITEM_IN_USE)
    expect(readLibraryTree(device)).toEqual(INITIAL_TREE)
  })

  test('removes an item once the saga that used it is cancelled', async () => {
    startUsage(['a.txt'])
    device.dispatch(END_USAGE)

    await deleteItems(['a.txt'])

    expect(device.select(selectItem, items['a.txt'].id)).toBeUndefined()
  })
})
