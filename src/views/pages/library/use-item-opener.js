import { useCallback, useState } from 'react'
import { Keyboard } from 'react-native'
import { useNavigate } from 'react-router-native'

import { isDirectory } from '#core/library/index.js'
import { getDirectoryPath, getViewerPath } from '#views/paths.js'
import { useIsSplitLayout } from './split-layout.js'

/** `openItem` navigates to the item's page, except that in the split layout a file becomes the SplitView's `openFileId`. */
export function useItemOpener () {
  const navigate = useNavigate()
  const isSplitLayout = useIsSplitLayout()
  const [openFileId, setOpenFileId] = useState(null)

  const openItem = useCallback((item) => {
    Keyboard.dismiss()
    if (isDirectory(item)) navigate(getDirectoryPath(item.id))
    else if (isSplitLayout) setOpenFileId(item.id)
    else navigate(getViewerPath(item.id))
  }, [navigate, isSplitLayout])

  const closeFile = useCallback(() => setOpenFileId(null), [])
  return { openFileId, openItem, closeFile }
}
