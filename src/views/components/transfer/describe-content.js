import { i18n } from '#locales/index.js'
import { formatBytes, joinDetails } from '#views/format.js'

/** "3 files · 1.5 MB". Content without files consists of empty directories. */
export function describeContent ({ fileCount, totalBytes }) {
  if (fileCount === 0) return i18n.t('send:emptyDirectory')
  return joinDetails(i18n.t('fileCount', { count: fileCount }), formatBytes(totalBytes))
}
