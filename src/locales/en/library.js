export default {
  allFiles: 'All files',
  received: 'Received',
  untitled: 'Untitled',

  import: 'Import',
  newDirectory: 'New folder',
  edit: 'Edit',
  search: 'Search',
  more: 'More',
  send: 'Send',
  receive: 'Receive',
  email: 'E-mail',
  openIn: 'Open in another app',
  share: 'Share',
  rename: 'Rename',
  move: 'Move',
  delete: 'Delete',
  create: 'Create',
  undo: 'Undo',
  showInDirectory: 'Show in folder',
  openDirectory: 'Open {{name}}',
  name: 'Name',
  directoryName: 'Folder name',
  newDirectoryLocation: 'In “{{name}}”',

  receivedFrom: 'From {{name}}',
  exportBanned: 'This file has a viewing limit, so it can’t be passed on.',
  excluded_one: '{{count}} file has a viewing limit and can’t be sent or shared.',
  excluded_other: '{{count}} files have a viewing limit and can’t be sent or shared.',

  empty: {
    title: 'Nothing here',
    message: 'No files yet — import or receive one.',
    importOnlyMessage: 'No files yet — import one.'
  },
  missingDirectory: {
    title: 'Folder deleted',
    message: 'This folder is no longer in your Library.',
    action: 'Show all files'
  },
  noOpenFile: {
    title: 'No file open',
    message: 'Choose a file from the list to read it here.'
  },
  searchPage: {
    field: 'Search all files',
    clear: 'Clear search',
    promptTitle: 'Find a file',
    promptMessage: 'Type part of a name. Handout looks in every folder.',
    emptyTitle: 'No matches',
    emptyMessage: 'No file or folder has “{{query}}” in its name. Try fewer letters.',
    resultCount_one: '{{count}} match',
    resultCount_other: '{{count}} matches',
    location: 'In {{path}}'
  },
  directoryPicker: {
    moveTitle_one: 'Move {{count}} item to',
    moveTitle_other: 'Move {{count}} items to',
    current: 'Current folder',
    moved: 'Being moved'
  },
  itemPicker: {
    hint: 'Nothing selected yet',
    expiring: 'Can’t be passed on',
    excluded: '{{count}} with a viewing limit left out'
  },
  deleteDialog: {
    title_one: 'Delete {{count}} item?',
    title_other: 'Delete {{count}} items?',
    subject_one: '“{{name}}”',
    subject_other: 'The {{count}} selected items',
    message_zero: '{{subject}} will be deleted from this device. This can’t be undone.',
    message_one: '{{subject}} and {{count}} item inside will be deleted from this device. This can’t be undone.',
    message_other: '{{subject}} and {{count}} items inside will be deleted from this device. This can’t be undone.',
    inUseTitle: 'Can’t delete yet'
  },

  importing_one: 'Importing {{count}} file',
  importing_other: 'Importing {{number}} of {{count}}',
  imported_one: 'Imported “{{name}}”.',
  imported_other: 'Imported {{count}} files.',
  importCancelled: 'Import cancelled. Nothing was added.',
  importFailed: 'Couldn’t import. {{reason}} Nothing was added.',
  importFileFailed: 'Couldn’t import “{{name}}”. {{reason}} Nothing was added.',
  moved_one: 'Moved “{{name}}” to “{{destination}}”.',
  moved_other: 'Moved {{count}} items to “{{destination}}”.',
  deleted_one: 'Deleted “{{name}}”.',
  deleted_other: 'Deleted {{count}} items.',
  newDirectoryFailed: 'Couldn’t create the folder. {{reason}}',
  renameFailed: 'Couldn’t rename it. {{reason}}',
  moveFailed: 'Nothing was moved. {{reason}}',
  undoFailed: 'Couldn’t undo the move. {{reason}}',
  deleteFailed: 'Nothing was deleted. {{reason}}',
  sortFailed: 'Couldn’t remember the sort order. {{reason}}',

  errors: {
    'directory-not-found': 'That folder is no longer there.',
    'move-into-itself': 'A folder can’t be moved into itself.',
    'name-empty': 'Enter a name.',
    'name-forbidden-character': 'A name can’t contain “/” or invisible characters.',
    'name-reserved': 'A name can’t be just “.” or “..”.',
    'name-too-long': 'Use 255 characters or fewer.'
  }
}
