import { createAction, createSlice, original } from '@reduxjs/toolkit'

import { DEFAULT_SORT } from './sort.js'
import { EMPTY_TREE, updateTree } from './tree.js'

/** The payload is `{ parentId }`. Opens the system's picker. */
export const importRequested = createAction('library/importRequested')
export const importCancelled = createAction('library/importCancelled')
/** The payload is `{ parentId, name }`. */
export const newDirectoryRequested = createAction('library/newDirectoryRequested')
/** The payload is `{ itemId, name }`. */
export const renameRequested = createAction('library/renameRequested')
/** The payload is `{ itemIds, parentId }`. */
export const moveRequested = createAction('library/moveRequested')
/** The payload lists the `{ id, parentId, name }` that the items had before the move. */
export const moveUndoRequested = createAction('library/moveUndoRequested')
/** The payload is `{ itemIds }`. */
export const deleteRequested = createAction('library/deleteRequested')

const slice = createSlice({
  name: 'library',
  initialState: { tree: EMPTY_TREE, sort: DEFAULT_SORT, receivedDirectoryId: null, itemIdsByUsageId: {}, progressByImportId: {} },
  reducers: {
    libraryLoaded (state, { payload: { items, sort, receivedDirectoryId } }) {
      state.tree = updateTree(EMPTY_TREE, { savedItems: items })
      state.sort = sort ?? DEFAULT_SORT
      state.receivedDirectoryId = receivedDirectoryId
    },
    itemsSaved (state, { payload: savedItems }) {
      state.tree = updateTree(original(state).tree, { savedItems })
    },
    itemsRemoved (state, { payload: removedIds }) {
      state.tree = updateTree(original(state).tree, { removedIds })
    },
    receivedDirectoryCreated (state, { payload: directoryId }) {
      state.receivedDirectoryId = directoryId
    },
    sortChanged (state, { payload: sort }) {
      state.sort = sort
    },
    usageStarted (state, { payload: { usageId, itemIds } }) {
      state.itemIdsByUsageId[usageId] = itemIds
    },
    usageEnded (state, { payload: usageId }) {
      delete state.itemIdsByUsageId[usageId]
    },
    importProgressed (state, { payload: { importId, copiedCount, fileCount } }) {
      state.progressByImportId[importId] = { copiedCount, fileCount }
    },
    importEnded (state, { payload: importId }) {
      delete state.progressByImportId[importId]
    }
  }
})

export const libraryReducer = slice.reducer
export const {
  importEnded,
  importProgressed,
  itemsRemoved,
  itemsSaved,
  libraryLoaded,
  receivedDirectoryCreated,
  sortChanged,
  usageEnded,
  usageStarted
} = slice.actions
