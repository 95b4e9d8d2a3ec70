// Content is moved to `contentDirectory` before its row is written, so no row ever lacks its content.
import { call, select } from 'redux-saga/effects'

import { getServices } from '#core/effects.js'
import { discardFiles, getContentPath, moveFiles } from '#core/library/content.js'
import { createFileItem } from '#core/library/item.js'
import { sanitizeName } from '#core/library/names.js'
import { selectTree } from '#core/library/selectors.js'
import { createTreeNameAllocator, hasDirectory } from '#core/library/tree.js'
import { createSequentialIds } from '#shared/create-id.js'
import { callExclusively, saveRows } from './persistence.js'

function createFileItems ({ services, tree, files }) {
  const allocateName = createTreeNameAllocator(tree)
  const ids = createSequentialIds(services.crypto, files.length)
  return files.map((file, index) => {
    const parentId = hasDirectory(tree, file.parentId) ? file.parentId : null
    const name = allocateName({ parentId, name: sanitizeName(file.name) })
    return createFileItem(services, { ...file, id: ids[index], parentId, name })
  })
}

function * addFiles (files) {
  const services = yield getServices()
  const { fileSystem } = services
  const items = createFileItems({ services, tree: yield select(selectTree), files })
  const moves = items.map((item, index) => ({
    sourcePath: files[index].temporaryPath,
    destinationPath: getContentPath(fileSystem, item)
  }))
  try {
    yield call(moveFiles, fileSystem, moves)
    yield call(saveRows, items)
    return items
  } catch (error) {
    yield call(discardFiles, fileSystem, moves.flatMap((move) => [move.sourcePath, move.destinationPath]))
    throw error
  }
}

/**
 * Stores all of `files` or none, and returns their Items. Either way the temporary files are gone afterwards.
 * A file whose parent was deleted meanwhile goes to the top level. Each call copies the Library's index, so pass batches.
 * @param {({ temporaryPath: string } & Partial<import('#core/library/item.js').Item>)[]} files
 *   Each needs `parentId`, `name`, `sizeBytes` and `source`. `name` is untrusted.
 */
export function * storeFiles (files) {
  return yield callExclusively(addFiles, files)
}
