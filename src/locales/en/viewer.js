export default {
  rename: 'Rename',
  fullScreen: 'Full screen',
  exportMenu: 'Pass on',
  reload: 'Reload',
  openIn: 'Open in',
  openInOtherApp: 'Open in another app',
  expired: 'The viewing time is up, so “{{name}}” was closed and deleted.',
  pages: {
    indicator: '{{pageNumber}} / {{pageCount}}',
    indicatorLabel: 'Page {{pageNumber}} of {{pageCount}}',
    goTo: 'Go to page',
    field: 'Page number',
    range: 'From 1 to {{pageCount}}.',
    invalid: 'Enter a number from 1 to {{pageCount}}.',
    confirm: 'Go'
  },
  password: {
    title: 'Protected PDF',
    message: 'Its author set a password. Enter it to read the file.',
    enter: 'Enter password',
    dialogTitle: 'Password needed',
    dialogMessage: 'This PDF has a password of its own. Ask the person who made it.',
    field: 'PDF password',
    wrong: 'Wrong password. Try again.',
    confirm: 'Open'
  },
  encoding: {
    title: 'Encoding',
    button: 'Encoding: {{name}}',
    option: '{{language}} ({{name}})',
    invalidBytes: 'Some characters can’t be shown. Tap “{{name}}” below and choose the file’s language.',
    options: {
      'utf-8': { name: 'UTF-8', language: 'Unicode' },
      shift_jis: { name: 'Shift_JIS', language: 'Japanese' },
      'euc-jp': { name: 'EUC-JP', language: 'Japanese' },
      'iso-2022-jp': { name: 'ISO-2022-JP', language: 'Japanese' },
      'windows-1252': { name: 'Windows-1252', language: 'Western' },
      'windows-1250': { name: 'Windows-1250', language: 'Central European' },
      'windows-1251': { name: 'Windows-1251', language: 'Cyrillic' },
      gb18030: { name: 'GB18030', language: 'Simplified Chinese' },
      big5: { name: 'Big5', language: 'Traditional Chinese' },
      'euc-kr': { name: 'EUC-KR', language: 'Korean' },
      'utf-16le': { name: 'UTF-16 LE', language: 'Unicode' },
      'utf-16be': { name: 'UTF-16 BE', language: 'Unicode' }
    }
  },
  details: {
    title: 'File details',
    name: 'Name',
    size: 'Size',
    directory: 'Folder',
    source: 'From',
    thisDevice: 'This device',
    added: 'Added',
    modified: 'Changed',
    expires: 'Deletes',
    exportBanned: 'This file has a viewing limit, so it can’t be sent, e-mailed, copied or opened in another app.',
    restricted: 'Your office’s rules hide some actions. See Office rules on the Server tab.'
  },
  failures: {
    'unsupported-type': { title: 'No preview', message: 'Handout shows PDFs, images and text, but not this kind of file.' },
    'file-too-large': { title: 'Too large to show', message: 'This file is {{size}}. Handout shows files of this kind up to {{maxSize}}.' },
    'empty-file': { title: 'Empty file', message: 'There is nothing in this file. If there should be, get a new copy.' },
    'damaged-file': { title: 'File is damaged', message: 'It is incomplete, or isn’t the kind of file that its name says. Try to get a new copy.' },
    'read-failed': { title: 'Can’t read the file', message: 'This device’s storage isn’t responding. Reload to try again.' },
    'renderer-terminated': {
      title: 'Preview stopped',
      message: 'The system closed it, most likely to free memory. Reload to continue where you were.'
    },
    'outdated-web-view': {
      title: 'Update needed',
      message_ios: 'Update iOS to read PDFs in Handout.',
      message_android: 'Update “Android System WebView” in the Play Store to read PDFs in Handout.',
      message: 'Update this device’s system to read PDFs in Handout.'
    }
  },
  openInDenials: {
    'export-banned': 'It has a viewing limit, so it can’t be opened in another app.',
    'forbidden-by-policy': 'Your office’s rules don’t allow opening it in another app.'
  },
  exchange: {
    preparing_one: 'Preparing the file…',
    preparing_other: 'Preparing {{count}} files…',
    excluded_one: '{{count}} file with a viewing limit was left out.',
    excluded_other: '{{count}} files with a viewing limit were left out.',
    shareFailed: 'Couldn’t share. {{reason}}',
    emailFailed: 'Couldn’t start the e-mail. {{reason}}',
    openInFailed: 'Couldn’t open it in another app. {{reason}}'
  },
  errors: {
    'no-files': 'There are no files in what you selected.',
    'not-a-file': 'Choose a file, not a folder.'
  }
}
