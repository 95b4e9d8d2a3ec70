import { useLayoutEffect, useMemo } from 'react'

import { useSelection } from '#views/hooks/use-selection.js'

/** `useSelection` for a directory's `items`. Edit mode ends once everything selected has been moved or deleted. */
export function useItemSelection (items) {
  const selection = useSelection()
  const { isSelecting, selectedKeys, endSelection } = selection
  const selectedIds = useMemo(
    () => selectedKeys ? items.map(({ id }) => id).filter((id) => selectedKeys.has(id)) : [],
    [items, selectedKeys]
  )

  const isSelectionStale = isSelecting && (items.length === 0 || (selectedKeys.size > 0 && selectedIds.length === 0))
  useLayoutEffect(() => {
    if (isSelectionStale) endSelection()
  }, [isSelectionStale, endSelection])

  return { ...selection, selectedIds }
}
