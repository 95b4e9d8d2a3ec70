import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { importCancelled, selectImportProgress } from '#core/library/index.js'
import { useMovePicker } from '#views/components/library/use-move-picker.js'
import { CompactStatusPanel } from '#views/components/status/compact-status-panel.jsx'
import { MovePicker } from './move-picker.jsx'

function ImportPanel () {
  const { t } = useTranslation('library')
  const dispatch = useDispatch()
  const progress = useSelector(selectImportProgress, shallowEqual)
  if (progress === null) return null

  const { copiedCount, fileCount } = progress
  // The system reports no progress within a file, so a single file gets no bar.
  return (
    <CompactStatusPanel
      text={t('importing', { number: Math.min(copiedCount + 1, fileCount), count: fileCount })}
      fraction={fileCount > 1 ? copiedCount / fileCount : undefined}
      onCancel={() => dispatch(importCancelled())}
    />
  )
}

/** What the Library shows above any page: a running import, and the Move picker. */
export function LibraryActivity () {
  const { movedItemIds, closeMovePicker } = useMovePicker()
  return (
    <>
      <ImportPanel />
      {movedItemIds && <MovePicker itemIds={movedItemIds} onClose={closeMovePicker} />}
    </>
  )
}
