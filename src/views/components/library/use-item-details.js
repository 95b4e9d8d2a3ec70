import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { isDirectory, selectChildCount } from '#core/library/index.js'
import { formatBytes, formatDate, joinDetails } from '#views/format.js'

/** "412 KB · Jan 8" for a file, and "12 items · Jan 8" for a directory. */
export function useItemDetails (item) {
  const { t } = useTranslation()
  const childCount = useSelector((state) => selectChildCount(state, item.id))
  const sizeText = isDirectory(item) ? t('itemCount', { count: childCount }) : formatBytes(item.sizeBytes)
  return joinDetails(sizeText, formatDate(item.modifiedAt))
}
