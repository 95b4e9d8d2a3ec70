import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { AuthorizationErrorCode, Operation, selectDenialCode } from '#core/authorization/index.js'
import { downloadRequested, selectIsServerTransferRunning, uploadRequested } from '#core/remote-browser/index.js'
import { DirectoryPickerSheet } from '#views/components/library/directory-picker-sheet.jsx'
import { ItemPickerSheet } from '#views/components/library/item-picker-sheet.jsx'

/** The policy hides an operation. Being offline or busy with another transfer only disables it. */
function useAvailability (operation) {
  const denialCode = useSelector((state) => selectDenialCode(state, operation))
  const isTransferRunning = useSelector(selectIsServerTransferRunning)
  return {
    isVisible: denialCode !== AuthorizationErrorCode.FORBIDDEN_BY_POLICY,
    isEnabled: denialCode === null && !isTransferRunning
  }
}

/** `openPicker(entries)` asks where those entries of `remotePath` should go. The caller renders `picker`. */
export function useDownloadAction ({ remotePath, onStart }) {
  const { t } = useTranslation('servers')
  const dispatch = useDispatch()
  const [entries, setEntries] = useState(null)
  const closePicker = () => setEntries(null)

  function startDownload (parentId) {
    dispatch(downloadRequested({ remotePath, entries, parentId }))
    closePicker()
    onStart()
  }

  const picker = entries && (
    <DirectoryPickerSheet title={t('download.pickerTitle')} onPick={startDownload} onClose={closePicker} />
  )
  return { ...useAvailability(Operation.DOWNLOAD), openPicker: setEntries, picker }
}

/** `openPicker()` asks which items should go to `remotePath`. The caller renders `picker`. */
export function useUploadAction ({ remotePath }) {
  const { t } = useTranslation('servers')
  const dispatch = useDispatch()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const closePicker = () => setIsPickerOpen(false)

  function startUpload (itemIds) {
    dispatch(uploadRequested({ remotePath, itemIds }))
    closePicker()
  }

  const picker = isPickerOpen && (
    <ItemPickerSheet
      title={t('upload.pickerTitle')}
      confirmLabel={t('upload.confirm')}
      onConfirm={startUpload}
      onClose={closePicker}
    />
  )
  return { ...useAvailability(Operation.UPLOAD), openPicker: () => setIsPickerOpen(true), picker }
}
