import { xor } from 'es-toolkit'
import { useCallback, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { importRequested, ItemSource, selectChildItems, selectItemsById } from '#core/library/index.js'

/** The checked items of an ItemPickerSheet. Files that `importFiles` adds to `directoryId` are checked as they appear. */
export function usePickedIds (directoryId) {
  const dispatch = useDispatch()
  const itemsById = useSelector(selectItemsById)
  const childItems = useSelector((state) => selectChildItems(state, directoryId))
  const [pickedIds, setPickedIds] = useState([])
  const [itemsBeforeImport, setItemsBeforeImport] = useState(null)

  const isNewImport = ({ id, source }) => source === ItemSource.IMPORT && !(id in itemsBeforeImport)
  const importedItems = itemsBeforeImport ? childItems.filter(isNewImport) : []
  if (importedItems.length > 0) {
    setItemsBeforeImport(null)
    setPickedIds([...pickedIds, ...importedItems.map(({ id }) => id)])
  }

  function importFiles () {
    setItemsBeforeImport(itemsById)
    dispatch(importRequested({ parentId: directoryId }))
  }

  const toggleId = useCallback((id) => setPickedIds((currentIds) => xor(currentIds, [id])), [])
  return { pickedIds, toggleId, importFiles }
}
