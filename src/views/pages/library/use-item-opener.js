import { useCallback, useState } from 'react'
import { Keyboard } from 'react-native'
import { generatePath, useNavigate } from 'react-router-native'

import { isDirectory } from '#core/library/index.js'
import { useLayout } from '#views/hooks/use-layout.js'
import { getDirectoryPath, Path } from '#views/paths.js'

/** A directory opens as a page. So does a file on a phone, whereas on a tablet it becomes `openFileId`, for the SplitView. */
export function useItemOpener () {
  const navigate = useNavigate()
  const { isTablet } = useLayout()
  const [openFileId, setOpenFileId] = useState(null)

  const openItem = useCallback((item) => {
    Keyboard.dismiss()
    if (isDirectory(item)) navigate(getDirectoryPath(item.id))
    else if (isTablet) setOpenFileId(item.id)
    else navigate(generatePath(Path.VIEWER, { itemId: item.id }))
  }, [navigate, isTablet])

  const closeFile = useCallback(() => setOpenFileId(null), [])
  return { openFileId: isTablet ? openFileId : null, openItem, closeFile }
}
