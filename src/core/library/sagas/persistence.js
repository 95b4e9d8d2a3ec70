// Storage holds one key per item. The store is updated only after the write to storage has succeeded.
import { all, call, put, select } from 'redux-saga/effects'
import { z } from 'zod'

import { createMutex, getServices } from '#core/effects.js'
import { discardFiles } from '#core/library/content.js'
import { itemSchema } from '#core/library/item.js'
import { selectItemsById } from '#core/library/selectors.js'
import { itemsRemoved, itemsSaved, libraryLoaded, receivedDirectoryCreated } from '#core/library/slice.js'
import { sortSchema } from '#core/library/sort.js'
import { parseRecord, readRecord, writeRecord } from '#core/storage/index.js'

const ITEM_KEY_PREFIX = 'item:'
const SORT_KEY = 'sort'
const RECEIVED_DIRECTORY_ID_KEY = 'receivedDirectoryId'

/** Every change to the Library runs through this, so the tree that it reads stays current. */
export const callExclusively = createMutex()

export function * saveRows (items) {
  if (items.length === 0) return
  const { storage } = yield getServices()
  yield call(storage.setMany, Object.fromEntries(items.map((item) => [ITEM_KEY_PREFIX + item.id, JSON.stringify(item)])))
  yield put(itemsSaved(items))
}

export function * removeRows (itemIds) {
  if (itemIds.length === 0) return
  const { storage } = yield getServices()
  yield call(storage.removeMany, itemIds.map((id) => ITEM_KEY_PREFIX + id))
  yield put(itemsRemoved(itemIds))
}

export function * saveReceivedDirectoryId (directoryId) {
  yield call(writeRecord, { key: RECEIVED_DIRECTORY_ID_KEY, value: directoryId })
  yield put(receivedDirectoryCreated(directoryId))
}

export function * saveSort ({ payload: sort }) {
  yield callExclusively(writeRecord, { key: SORT_KEY, value: sort })
}

function * readRows () {
  const { storage } = yield getServices()
  const keys = (yield call(storage.getAllKeys)).filter((key) => key.startsWith(ITEM_KEY_PREFIX))
  const jsonByKey = yield call(storage.getMany, keys)
  return keys.map((key) => {
    const item = parseRecord({ key, json: jsonByKey[key], schema: itemSchema })
    // After a partly failed `removeMany`, a directory stays in the store without its row, and can still gain children.
    const hasParent = item.parentId === null || (ITEM_KEY_PREFIX + item.parentId) in jsonByKey
    return hasParent ? item : { ...item, parentId: null }
  })
}

export function * loadLibrary () {
  yield put(libraryLoaded(yield all({
    items: call(readRows),
    sort: call(readRecord, { key: SORT_KEY, schema: sortSchema }),
    receivedDirectoryId: call(readRecord, { key: RECEIVED_DIRECTORY_ID_KEY, schema: z.string() })
  })))
}

/** Content has no row when the app was killed before the row was written, or after it was removed. */
export function * removeOrphanedContent () {
  const { fileSystem } = yield getServices()
  const itemsById = yield select(selectItemsById)
  const fileNames = yield call(fileSystem.listDirectory, fileSystem.contentDirectory)
  const orphanNames = fileNames.filter((fileName) => !Object.hasOwn(itemsById, fileName))
  yield call(discardFiles, fileSystem, orphanNames.map((fileName) => `${fileSystem.contentDirectory}/${fileName}`))
}
