import Maximize2 from 'lucide-react-native/icons/maximize-2'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router-native'

import { IconButton } from '#views/components/button.jsx'
import { usePage } from '#views/hooks/use-page.js'
import { getViewerPath } from '#views/paths.js'
import { FileViewer } from './file-viewer.jsx'

/**
 * The viewer beside a tablet's list. It calls `onClose` when the file expires or is deleted.
 * With `needsFullScreen`, as after a rotation, it reopens the file as a page at the same position and closes.
 */
export function ViewerPane ({ itemId, needsFullScreen, onClose }) {
  const { t } = useTranslation('viewer')
  const navigate = useNavigate()
  const { isFocused } = usePage()
  const sessionRef = useRef(null)

  function openFullScreen () {
    navigate(getViewerPath(itemId), { state: { position: sessionRef.current?.getPosition() } })
  }

  const replacePaneWithPage = useEffectEvent(() => {
    openFullScreen()
    onClose()
  })
  useEffect(() => {
    if (needsFullScreen && isFocused) replacePaneWithPage()
  }, [needsFullScreen, isFocused])

  return (
    <FileViewer
      itemId={itemId}
      sessionRef={sessionRef}
      leading={null}
      extraAction={<IconButton label={t('fullScreen')} icon={Maximize2} onPress={openFullScreen} />}
      onClose={onClose}
    />
  )
}
