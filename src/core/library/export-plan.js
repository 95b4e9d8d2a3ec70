// Sending, uploading and sharing take their files from an export plan, which never contains an expiring file.
import { sumBy } from 'es-toolkit'

import { isDirectory, isExpiring } from './item.js'
import { createNameAllocator } from './names.js'
import { getChildren, getOutermostItems } from './tree.js'

/**
 * @typedef {object} ExportPlan
 * @property {{ item: import('./item.js').Item, directoryPath: string[] }[]} files
 * @property {string[][]} emptyDirectories Each path ends in the directory's own name.
 * @property {number} totalBytes
 * @property {number} excludedCount How many expiring files were left out.
 */

/** @returns {ExportPlan} */
export function createExportPlan (tree, itemIds) {
  const files = []
  const emptyDirectories = []
  let excludedCount = 0

  function addItems (items, directoryPath) {
    const exportableItems = items.filter((item) => !isExpiring(item))
    excludedCount += items.length - exportableItems.length
    if (exportableItems.length === 0 && directoryPath.length > 0) emptyDirectories.push(directoryPath)

    // Directories chosen from different parents may share a name, and must not merge at the destination.
    const allocateName = createNameAllocator([])
    for (const item of exportableItems) {
      if (isDirectory(item)) {
        const directoryName = allocateName(item.name, { isDirectory: true })
        addItems(getChildren(tree, item.id), [...directoryPath, directoryName])
      } else {
        files.push({ item, directoryPath })
      }
    }
  }

  addItems(getOutermostItems(tree, itemIds), [])
  return { files, emptyDirectories, totalBytes: sumBy(files, ({ item }) => item.sizeBytes), excludedCount }
}
