// The authorization rules import this file, so it must not import a saga.
import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { createExportPlan } from './export-plan.js'
import { isDirectory, isExpiring } from './item.js'
import { getNameKey } from './names.js'
import { DEFAULT_SORT, sortEntries } from './sort.js'
import { getChildren, getPathItems, getSubtreeItems, hasDirectory } from './tree.js'

const selectParameter = (state, parameter) => parameter

export const selectTree = (state) => state.library.tree
export const selectSort = (state) => state.library.sort
export const selectItemsById = (state) => selectTree(state).itemsById
export const selectItem = (state, itemId) => selectItemsById(state)[itemId]
export const selectHasDirectory = (state, directoryId) => hasDirectory(selectTree(state), directoryId)
export const selectReceivedDirectory = (state) => selectItem(state, state.library.receivedDirectoryId)

/** Returns `{ copiedCount, fileCount }` of the oldest running import, or null. */
export const selectImportProgress = (state) => Object.values(state.library.progressByImportId)[0] ?? null

const selectAllItems = createSelector([selectItemsById], (itemsById) => Object.values(itemsById))
const selectUnsortedChildItems = (state, parentId) => getChildren(selectTree(state), parentId)

export const selectChildCount = (state, parentId) => selectUnsortedChildItems(state, parentId).length

/** `(state, parentId)` */
export const selectChildItems = createSelector([selectUnsortedChildItems, selectSort], sortEntries)

export const selectExpiringItems = createSelector([selectAllItems], (items) => items.filter(isExpiring))

/** `(state, itemId)`: the items from the top level down to that item. */
export const selectPathItems = createSelector([selectTree, selectParameter], getPathItems)

/** `(state, itemIds)`: those items and their descendants. */
export const selectSubtreeItems = createSelector([selectTree, selectParameter], getSubtreeItems)

/** `(state, itemIds)`: an ExportPlan, memoized on the identity of `itemIds`. */
export const selectExportPlan = createSelector([selectTree, selectParameter], createExportPlan)

const selectIdsInUse = createSelector(
  [(state) => state.library.itemIdsByUsageId],
  (itemIdsByUsageId) => new Set(Object.values(itemIdsByUsageId).flat())
)

/** `(state, itemIds)`: whether one of those items or their descendants is being sent or uploaded. */
export const selectHasItemsInUse = createSelector(
  [selectSubtreeItems, selectIdsInUse],
  (items, idsInUse) => items.some(({ id }) => idsInUse.has(id))
)

/** Every directory as `{ directory, depth }`, each followed by its subdirectories. The top-level ones have depth 1. */
export const selectDirectoryOutline = createSelector([selectTree], (tree) => {
  function listDirectories (parentId, depth) {
    const directories = sortEntries(getChildren(tree, parentId).filter(isDirectory), DEFAULT_SORT)
    return directories.flatMap((directory) => [{ directory, depth }, ...listDirectories(directory.id, depth + 1)])
  }
  return listDirectories(null, 1)
})

const selectAllNameKeys = createSelector([selectAllItems], (items) => items.map(({ name }) => getNameKey(name)))

const selectMatchingItems = createSelector([selectAllItems, selectAllNameKeys, selectParameter], (items, nameKeys, query) => {
  const words = getNameKey(query).split(/\s+/)
  return items.filter((_, index) => words.every((word) => nameKeys[index].includes(word)))
}, { memoize: lruMemoize })

/** `(state, query)`: the items of the whole Library whose name contains every word of `query`. */
export const selectSearchResults = createSelector([selectMatchingItems, selectSort], sortEntries)
