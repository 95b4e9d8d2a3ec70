import { useCallback, useState } from 'react'

import { useBackButton } from './use-back-button.js'

/** The selection of a list's Edit mode. `selectedKeys` is a Set while selecting, and null otherwise. Back ends it. */
export function useSelection () {
  const [selectedKeys, setSelectedKeys] = useState(null)

  const selectKeys = useCallback((keys) => setSelectedKeys(new Set(keys)), [])
  const endSelection = useCallback(() => setSelectedKeys(null), [])
  const toggleKey = useCallback((key) => setSelectedKeys((currentKeys) => {
    const nextKeys = new Set(currentKeys)
    if (!nextKeys.delete(key)) nextKeys.add(key)
    return nextKeys
  }), [])

  useBackButton(selectedKeys && endSelection)
  return { isSelecting: selectedKeys !== null, selectedKeys, selectKeys, toggleKey, endSelection }
}
