export { createTemporaryPath, discardFiles, getContentPath } from './content.js'
export { createExportNameAllocator } from './export-names.js'
export { isDirectory, ItemKind, ItemSource, LibraryErrorCode } from './item.js'
export { createNameAllocator, sanitizeName, splitName, typedNameSchema } from './names.js'
export { createDirectories, ensureReceivedDirectory } from './sagas/create-directories.js'
export { importExternalFiles } from './sagas/import-files.js'
export { librarySagas } from './sagas/index.js'
export { assertItemsNotInUse, callWithItemsInUse } from './sagas/item-usage.js'
export { loadLibrary, removeOrphanedContent } from './sagas/persistence.js'
export { removeItems, removeMatchingItems } from './sagas/remove-items.js'
export { storeFiles } from './sagas/store-files.js'
export {
  selectChildCount,
  selectChildItems,
  selectDirectoryOutline,
  selectExpiringItems,
  selectExportPlan,
  selectHasDirectory,
  selectHasItemsInUse,
  selectImportProgress,
  selectItem,
  selectItemsById,
  selectPathItems,
  selectReceivedDirectory,
  selectSearchResults,
  selectSort,
  selectSubtreeItems
} from './selectors.js'
export {
  deleteRequested,
  importCancelled,
  importRequested,
  itemsRemoved,
  itemsSaved,
  libraryReducer,
  moveRequested,
  newDirectoryRequested,
  renameRequested,
  sortChanged
} from './slice.js'
export { DEFAULT_SORT, sortEntries } from './sort.js'
