// The Library as an immutable tree. A change replaces only the child lists of the directories that it touches,
// so a directory on screen is not sorted again when files arrive in another.
import { groupBy } from 'es-toolkit'

import { isDirectory } from './item.js'
import { createNameAllocator } from './names.js'

/**
 * @typedef {object} Tree
 * @property {Record<string, import('./item.js').Item>} itemsById
 * @property {Record<string, import('./item.js').Item[]>} childrenByParentId Unsorted. The top level is under "null".
 */
export const EMPTY_TREE = Object.freeze({ itemsById: {}, childrenByParentId: {} })

const NO_ITEMS = Object.freeze([])

export function getChildren (tree, parentId) {
  return tree.childrenByParentId[parentId] ?? NO_ITEMS
}

/** Leaves out unknown ids. */
function getItems (tree, itemIds) {
  return itemIds.map((id) => tree.itemsById[id]).filter(Boolean)
}

export function hasDirectory (tree, directoryId) {
  return directoryId === null || (directoryId in tree.itemsById && isDirectory(tree.itemsById[directoryId]))
}

/** Returns the items from the top level down to `itemId` itself. */
export function getPathItems (tree, itemId) {
  const item = tree.itemsById[itemId]
  return item ? [...getPathItems(tree, item.parentId), item] : []
}

/** Leaves out repeated ids, and each item that lies inside another of `itemIds`. */
export function getOutermostItems (tree, itemIds) {
  const ids = new Set(itemIds)
  const isNested = ({ parentId }) => parentId !== null && (ids.has(parentId) || isNested(tree.itemsById[parentId]))
  return getItems(tree, [...ids]).filter((item) => !isNested(item))
}

/** Returns the items and all their descendants, each once, parents before children. */
export function getSubtreeItems (tree, itemIds) {
  const items = getOutermostItems(tree, itemIds)
  for (let index = 0; index < items.length; index += 1) {
    if (isDirectory(items[index])) getChildren(tree, items[index].id).forEach((child) => items.push(child))
  }
  return items
}

/** Returns each item that matches `predicate` and whose descendants all match it too. */
export function findMatchingSubtrees (tree, predicate) {
  return Object.values(tree.itemsById).filter((item) => predicate(item) && getSubtreeItems(tree, [item.id]).every(predicate))
}

/** Returns `allocateName({ parentId, name, isDirectory })`. The names of `ignoredIds` count as unused. */
export function createTreeNameAllocator (tree, ignoredIds = new Set()) {
  const allocatorsByParentId = new Map()
  return function allocateName ({ parentId, name, isDirectory }) {
    if (!allocatorsByParentId.has(parentId)) {
      const siblings = getChildren(tree, parentId).filter(({ id }) => !ignoredIds.has(id))
      allocatorsByParentId.set(parentId, createNameAllocator(siblings.map((sibling) => sibling.name)))
    }
    return allocatorsByParentId.get(parentId)(name, { isDirectory })
  }
}

/** `savedItems` are added, or replace the items with their ids. */
export function updateTree (tree, { savedItems = [], removedIds = [] }) {
  const staleItems = new Set(getItems(tree, [...removedIds, ...savedItems.map(({ id }) => id)]))
  const savedItemsByParentId = groupBy(savedItems, ({ parentId }) => parentId)
  const changedParentIds = new Set([...staleItems, ...savedItems].map(({ parentId }) => parentId))

  const itemsById = { ...tree.itemsById }
  for (const id of removedIds) delete itemsById[id]
  for (const item of savedItems) itemsById[item.id] = item

  const childrenByParentId = { ...tree.childrenByParentId }
  for (const parentId of changedParentIds) {
    const keptItems = getChildren(tree, parentId).filter((item) => !staleItems.has(item))
    childrenByParentId[parentId] = keptItems.concat(savedItemsByParentId[parentId] ?? [])
  }
  for (const id of removedIds) delete childrenByParentId[id]

  // Immer does not descend into a frozen object, which saves a pass over every item.
  return Object.freeze({ itemsById, childrenByParentId })
}
