import { useCallback, useState } from 'react'
import { Keyboard } from 'react-native'
import { useNavigate } from 'react-router-native'

import { isDirectory } from '#core/library/index.js'
import { getDirectoryPath, getViewerPath } from '#views/paths.js'
import { useIsSplitLayout } from './split-layout.js'

/** A directory opens as a page. So does a file on a phone, whereas on a tablet it becomes `openFileId`, for the SplitView. */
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
