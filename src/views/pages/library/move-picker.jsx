import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { moveRequested, selectSubtreeItems } from '#core/library/index.js'
import { DirectoryPickerSheet } from '#views/components/library/directory-picker-sheet.jsx'

/** `itemIds` are siblings. The picker closes by itself when the last of them expires. */
export function MovePicker ({ itemIds, onClose }) {
  const { t } = useTranslation('library')
  const dispatch = useDispatch()
  const items = useSelector((state) => selectSubtreeItems(state, itemIds))
  const movedIds = useMemo(() => new Set(items.map(({ id }) => id)), [items])

  useEffect(() => {
    if (items.length === 0) onClose()
  }, [items, onClose])

  function moveItems (parentId) {
    dispatch(moveRequested({ itemIds, parentId }))
    onClose()
  }

  return (
    <DirectoryPickerSheet
      title={t('directoryPicker.moveTitle', { count: itemIds.length })}
      currentId={items[0]?.parentId}
      movedIds={movedIds}
      onPick={moveItems}
      onClose={onClose}
    />
  )
}
